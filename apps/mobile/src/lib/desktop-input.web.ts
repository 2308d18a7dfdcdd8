import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { DesktopInput } from './desktop-input';

const PIXELS_A_LINE = 16;
/** The wheel travel that doubles the zoom. A trackpad's pinch, which comes with Ctrl, travels far less. */
const DOUBLING = { wheel: 300, pinch: 70 };

const isField = ({ target }: Event) =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

export function watchDesktopInput(view: RefObject<View | null>, input: DesktopInput): () => void {
  const node = view.current as unknown as HTMLElement;
  const removed = new AbortController();
  const { signal } = removed;

  function onKey(event: KeyboardEvent) {
    if (isField(event) || event.altKey || !input.isInFront()) return;
    const held = `${event.ctrlKey || event.metaKey ? 'mod+' : ''}${event.shiftKey ? 'shift+' : ''}`;
    const isForButton = event.key === 'Enter' && event.target !== document.body;
    const act = isForButton ? undefined : input.shortcuts[held + event.key.toLowerCase()];
    if (!act) return;
    event.preventDefault();
    act();
  }

  function onPaste(event: ClipboardEvent) {
    if (!isField(event) && input.isInFront() && !event.clipboardData?.files.length) input.onPaste();
  }

  function onWheel(event: WheelEvent) {
    event.preventDefault();
    const { left, top } = node.getBoundingClientRect();
    const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_A_LINE;
    const [x, y] = [-event.deltaX * unit, -event.deltaY * unit];
    const at = { x: event.clientX - left, y: event.clientY - top };
    if (event.shiftKey || Math.abs(x) > Math.abs(y)) return input.onWheel(at, { x, y }, 1);
    const doublings = y / DOUBLING[event.ctrlKey ? 'pinch' : 'wheel'];
    input.onWheel(at, { x: 0, y: 0 }, 2 ** Math.max(-0.5, Math.min(0.5, doublings)));
  }

  document.addEventListener('keydown', onKey, { signal });
  document.addEventListener('paste', onPaste, { signal });
  window.addEventListener('beforeunload', () => input.onUnload(), { signal });
  node.addEventListener('wheel', onWheel, { signal, passive: false });
  return () => removed.abort();
}
