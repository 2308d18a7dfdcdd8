import type { PointerDetails, PointerReader } from './pointer-details';

/** In CSS pixels. A thumb pressed flat stays under it. */
const PALM_WIDTH = 110;
const EVENTS = ['pointerdown', 'pointermove', 'pointerup'] as const;

/**
 * A press would take the focus from a text that the same tap opens, and a long one would open a menu. A quick
 * stroke would count as a fling, and the next tap anywhere would be spent on stopping it.
 */
const KEPT_FROM_BROWSER = ['mousedown', 'contextmenu', 'touchmove'];
/** React and its responder would examine every move, and nothing of theirs here takes one. */
const KEPT_FROM_REACT = ['touchmove', 'pointermove'];

function kindOf({ pointerType, width, height }: PointerEvent): PointerDetails['kind'] {
  if (pointerType === 'pen' || pointerType === 'mouse') return pointerType;
  return Math.max(width, height) >= PALM_WIDTH ? 'palm' : 'finger';
}

/** Each pointer event becomes one touch event, so the last one seen is the one in hand. */
export function createPointerReader(): PointerReader {
  let latest: PointerDetails = { kind: 'finger', pressure: 0.5, extendsSelection: false };
  const note = (event: PointerEvent) => {
    const kind = kindOf(event);
    const pressure = kind === 'pen' ? event.pressure || latest.pressure : 0.5;
    latest = { kind, pressure, extendsSelection: event.shiftKey };
  };
  return {
    gestures: [],
    namesFirstContactOnly: false,
    watch(view) {
      const node = view.current as unknown as HTMLElement;
      const removed = new AbortController();
      for (const name of EVENTS) node.addEventListener(name, note, { capture: true, signal: removed.signal });
      for (const name of KEPT_FROM_BROWSER) {
        node.addEventListener(name, (event) => event.preventDefault(), {
          passive: false,
          signal: removed.signal,
        });
      }
      for (const name of KEPT_FROM_REACT) {
        node.addEventListener(name, (event) => event.stopPropagation(), { signal: removed.signal });
      }
      node.addEventListener('pointerdown', leaveSlider, { signal: removed.signal });
      return () => removed.abort();
    },
    read: () => latest,
  };
}

/** A slider that kept the focus would take the arrow keys from the selection. */
function leaveSlider(): void {
  if (document.activeElement instanceof HTMLInputElement) document.activeElement.blur();
}
