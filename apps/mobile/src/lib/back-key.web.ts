const takers: (() => void)[] = [];

// Capturing, because text fields keep their key events to themselves.
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key !== 'Escape' || takers.length === 0) return;
    event.stopPropagation();
    takers.at(-1)?.();
  },
  { capture: true },
);

// The browser's own Back. Older browsers have no such event. None lets a page refuse it twice with no touch between,
// or refuse to be left for another site.
(window.navigation as Navigation | undefined)?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, cancelable, destination } = event;
  const isBack = navigationType === 'traverse' && destination.index < (navigation.currentEntry?.index ?? 0);
  if (!isBack || !userInitiated || !cancelable || takers.length === 0) return;
  event.preventDefault();
  takers.at(-1)?.();
});

export function takeBackKey(onBack: () => void): () => void {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}
