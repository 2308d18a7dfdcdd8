import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { useBackKey } from '@/lib/use-back-key';

interface Overlay {
  content: ReactNode;
  path: string;
}

// Not native modals: iOS shows one of those at a time, and they hide toasts and any screen pushed behind them.
export const useOverlays = create<{ shown: ReadonlyMap<string, Overlay> }>(() => ({ shown: new Map() }));

function setOverlay(id: string, overlay?: Overlay): void {
  const shown = new Map(useOverlays.getState().shown);
  if (overlay) shown.set(id, overlay);
  else shown.delete(id);
  useOverlays.setState({ shown });
}

/** Shows `content` over the whole app while the caller is mounted. It has no navigation context: use `router`. */
export function useOverlay(content: ReactNode, onDismiss: () => void): void {
  const id = useId();
  const path = useBackKey(onDismiss);
  // A keyboard that is already up would hide it, and type into the field beneath.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setOverlay(id, { content, path }), [id, content, path]);
  useLayoutEffect(() => () => setOverlay(id), [id]);
}
