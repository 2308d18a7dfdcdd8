import type { ViewProps } from 'react-native';
import { focusedKeys } from '@/lib/focused-keys';

export type CellAction =
  'press' | 'earlier' | 'later' | 'up' | 'down' | 'first' | 'last' | 'options' | 'delete';

const WAYS: { name: CellAction; keys: string[]; label?: string }[] = [
  { name: 'earlier', keys: ['Shift+ArrowLeft'], label: 'Move earlier' },
  { name: 'later', keys: ['Shift+ArrowRight'], label: 'Move later' },
  { name: 'up', keys: ['Shift+ArrowUp'] },
  { name: 'down', keys: ['Shift+ArrowDown'] },
  { name: 'first', keys: ['Shift+Home'], label: 'Move to the start' },
  { name: 'last', keys: ['Shift+End'], label: 'Move to the end' },
  { name: 'options', keys: ['ContextMenu', 'Shift+F10'], label: 'More options' },
  { name: 'delete', keys: ['Delete', 'Backspace'], label: 'Delete' },
];

const SPOKEN = WAYS.flatMap(({ name, label }) => (label ? { name, label } : []));

/** Props that let a screen reader or a keyboard do what a drag does. */
export const withoutDragging = (act: (action: CellAction) => void): ViewProps => ({
  accessibilityActions: SPOKEN,
  onAccessibilityAction: ({ nativeEvent }) => act(nativeEvent.actionName as CellAction),
  ...focusedKeys(
    Object.fromEntries(WAYS.flatMap(({ name, keys }) => keys.map((key) => [key, () => act(name)]))),
  ),
});
