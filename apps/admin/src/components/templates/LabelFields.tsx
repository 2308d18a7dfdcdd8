import { JOURNAL_CATEGORY, TEMPLATE_CATEGORIES } from '@junk-journal/catalogue';
import { LIMITS, type Template } from '@junk-journal/records';
import { Labelled } from '../ui/Labelled';
import { Tick } from '../ui/Tick';

type LabelFieldsProps = Pick<Template, 'kind'> & Partial<Template>;

export const labelsIn = (form: FormData) => ({
  title: String(form.get('title')),
  category: String(form.get('category') ?? JOURNAL_CATEGORY),
  isPremium: form.has('premium'),
});

export function LabelFields({ kind, title, category, isPremium }: LabelFieldsProps) {
  return (
    <>
      <Labelled label="Title">
        <input
          name="title"
          defaultValue={title}
          required
          maxLength={LIMITS.titleLength}
          className="control"
        />
      </Labelled>
      {kind === 'page' && (
        <Labelled label="Category">
          <select name="category" defaultValue={category} className="control">
            {TEMPLATE_CATEGORIES.map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </Labelled>
      )}
      <Tick label="Premium" name="premium" defaultChecked={isPremium} />
    </>
  );
}
