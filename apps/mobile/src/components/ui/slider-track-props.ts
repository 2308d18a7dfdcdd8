export interface SliderTrackProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** The value in words, such as "40%". */
  reading: string;
  /** While the thumb moves. */
  onChange: (value: number) => void;
  /** Once, when it is let go. */
  onSettle?: (value: number) => void;
}
