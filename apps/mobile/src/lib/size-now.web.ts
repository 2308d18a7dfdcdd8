import type { readSizeNow as onPhones } from './size-now';

/** A browser's `measure` answers only after a timeout. */
export const readSizeNow: typeof onPhones = (view, take) => {
  const { offsetWidth, offsetHeight } = view as unknown as HTMLElement;
  take({ width: offsetWidth, height: offsetHeight });
};
