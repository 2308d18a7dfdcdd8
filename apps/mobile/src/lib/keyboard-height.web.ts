import { useSyncExternalStore, type MouseEvent } from 'react';
import type { ViewProps } from 'react-native';

function subscribe(onChange: () => void): () => void {
  visualViewport?.addEventListener('resize', onChange);
  visualViewport?.addEventListener('scroll', onChange);
  return () => {
    visualViewport?.removeEventListener('resize', onChange);
    visualViewport?.removeEventListener('scroll', onChange);
  };
}

function coveredHeight(): number {
  if (visualViewport?.scale !== 1) return 0;
  return Math.max(0, Math.round(innerHeight - visualViewport.height - visualViewport.offsetTop));
}

export const useKeyboardHeight = (): number => useSyncExternalStore(subscribe, coveredHeight);

export const keepsKeyboardUp = {
  onMouseDown(event: MouseEvent) {
    // A slider cannot be dragged without taking the focus.
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  },
} as ViewProps;
