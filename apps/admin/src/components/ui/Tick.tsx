import type { ComponentProps } from 'react';

interface TickProps extends ComponentProps<'input'> {
  label: string;
}

export function Tick({ label, ...props }: TickProps) {
  return (
    <label className="flex min-h-11 items-center gap-2 text-sm font-semibold">
      <input type="checkbox" className="size-5 accent-primary" {...props} />
      {label}
    </label>
  );
}
