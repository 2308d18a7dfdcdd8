import { Stepper } from '@/components/ui';
import type { SourceOptionsProps } from './page-source';
import { PaperOptions } from './PaperOptions';

const MOST_AT_ONCE = 100;

export function BlankOptions(props: SourceOptionsProps) {
  return (
    <>
      <Stepper
        label="How many"
        value={props.choices.count}
        max={MOST_AT_ONCE}
        onChange={(count) => props.onChange({ count })}
      />
      <PaperOptions {...props} />
    </>
  );
}
