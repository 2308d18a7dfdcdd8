import type { ComponentProps } from 'react';

const VARIANTS = {
  filled: 'bg-primary text-card',
  tinted: 'bg-tint text-primary',
  plain: 'text-soft',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANTS;
}

export function Button({ variant = 'tinted', ...props }: ButtonProps) {
  return (
    <button
      type="button"
      className={`min-h-11 cursor-pointer rounded-xl px-4 font-semibold disabled:opacity-40 ${VARIANTS[variant]}`}
      {...props}
    />
  );
}
