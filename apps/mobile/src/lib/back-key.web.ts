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

export function takeBackKey(onBack: () => void): () => void {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}
