import { CATEGORIES } from '@junk-journal/catalogue';
import type { ComponentProps } from 'react';
import { Labelled } from '../ui/Labelled';

export function CategorySelect({ children, ...props }: ComponentProps<'select'>) {
  return (
    <Labelled label="Category">
      <select name="category" className="control" {...props}>
        {children}
        {CATEGORIES.map(({ id, label, type }) => (
          <option key={id} value={id}>
            {label} ({type}s)
          </option>
        ))}
      </select>
    </Labelled>
  );
}
