import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';
import type { KeyActions } from './focused-keys';

export function focusedKeys(actions: KeyActions): ViewProps {
  function onKeyDown(event: KeyboardEvent): void {
    const action = actions[event.shiftKey ? `Shift+${event.key}` : event.key];
    if (!action) return;
    event.preventDefault();
    action();
  }
  return { onKeyDown } as ViewProps;
}
