import type { ReactNode } from 'react';

interface LabelledProps {
  label: string;
  children: ReactNode;
}

export function Labelled({ label, children }: LabelledProps) {
  return (
    <label className="flex min-w-0 grow flex-col gap-1 text-sm font-semibold">
      {label}
      {children}
    </label>
  );
}
