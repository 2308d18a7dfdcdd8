export const UNDO_DEPTH = 100;

/** Oldest first in both lists, so the next step to undo or redo is the last. */
export interface History<Step> {
  undo: readonly Step[];
  redo: readonly Step[];
}

export type Direction = keyof History<unknown>;

export const NO_HISTORY: History<never> = { undo: [], redo: [] };

export const withStep = <Step>({ undo }: History<Step>, step: Step): History<Step> => ({
  undo: [...undo, step].slice(-UNDO_DEPTH),
  redo: [],
});

/** After `step` was taken back by `inverse`. Without an inverse there is nothing to come back to. */
export function travelled<Step>(
  history: History<Step>,
  direction: Direction,
  step: Step,
  inverse: Step | null,
): History<Step> {
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  return {
    ...history,
    [direction]: history[direction].filter((other) => other !== step),
    [opposite]: inverse ? [...history[opposite], inverse] : history[opposite],
  };
}
