import type { ViewProps } from 'react-native';

/** By a key's name, such as `Delete` or `Shift+ArrowLeft`. */
export type KeyActions = Record<string, (() => void) | undefined>;

/** Props that act on keys while a view has the focus. Phones send views no keys, and offer screen-reader actions. */
export const focusedKeys: (actions: KeyActions) => ViewProps = () => ({});
