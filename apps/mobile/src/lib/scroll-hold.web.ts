/**
 * Keeps the browser from taking a finger for scrolling or its own menu while `isHeld`, until the returned function is
 * called. It must be listening before the finger lands: a browser settles at that moment whether it will ask.
 */
export function holdScrollingWhile(isHeld: () => boolean): () => void {
  const listening = new AbortController();
  const keep = (event: Event) => {
    if (event.cancelable && isHeld()) event.preventDefault();
  };
  for (const type of ['touchmove', 'contextmenu']) {
    window.addEventListener(type, keep, { passive: false, capture: true, signal: listening.signal });
  }
  return () => listening.abort();
}
