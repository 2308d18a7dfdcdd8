import { useEffect, useEffectEvent, useRef } from 'react';
import { TOUCH_TARGET, usePalette, useScheme } from '@/theme';
import type { SliderTrackProps } from './slider-track-props';

/** The browser's own slider, since the phones' library gives the web one that no keyboard can move. */
export function SliderTrack({ label, reading, onChange, onSettle, ...range }: SliderTrackProps) {
  const look = { accentColor: usePalette().primaryStrong, colorScheme: useScheme() };
  const input = useRef<HTMLInputElement>(null);
  const unsettled = useRef<number>(undefined);
  const settle = useEffectEvent(() => {
    if (unsettled.current !== undefined) onSettle?.(unsettled.current);
    unsettled.current = undefined;
  });

  useEffect(() => {
    const listening = new AbortController();
    // `change` alone stays silent when the thumb is let go where it started.
    for (const ending of ['change', 'pointerup', 'touchend', 'touchcancel', 'blur']) {
      input.current?.addEventListener(ending, () => settle(), { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={reading}
      {...range}
      style={{ ...TRACK, ...look }}
      onChange={({ currentTarget: { valueAsNumber } }) => {
        unsettled.current = valueAsNumber;
        onChange(valueAsNumber);
      }}
    />
  );
}

const TRACK = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_TARGET,
  margin: 0,
  cursor: 'pointer',
  touchAction: 'pan-y',
};
