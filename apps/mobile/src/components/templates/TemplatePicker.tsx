import { TEMPLATE_CATEGORIES } from '@junk-journal/catalogue';
import { useMemo, useState, type ComponentProps } from 'react';
import { NoMatches } from '@/components/assets/NoMatches';
import { SearchRow } from '@/components/assets/SearchRow';
import { Chips, EmptyState, Sheet } from '@/components/ui';
import {
  useListedTemplates,
  useOwnTemplates,
  useRecentTemplates,
  useSavedTemplates,
  type TemplateEntry,
} from '@/stores/templates';
import { ChoiceSheet, type ChoiceTerms } from './ChoiceSheet';
import { TemplateGrid } from './TemplateGrid';
import { useMatches } from './use-matches';

interface TemplatePickerProps extends ChoiceTerms {
  title: string;
  firstShelf?: string;
  onClose: () => void;
}

const EMPTY_SHELVES: Record<string, ComponentProps<typeof EmptyState>> = {
  Mine: {
    icon: 'create-outline',
    title: 'None of your own yet',
    message: 'Open any page, and choose “Save as template” in its menu.',
  },
  Saved: { icon: 'heart-outline', title: 'Nothing saved yet', message: 'Open a template and tap its heart.' },
  Recent: {
    icon: 'time-outline',
    title: 'Nothing used yet',
    message: 'The templates that you use gather here.',
  },
};

const SHELVES = ['All', ...Object.keys(EMPTY_SHELVES), ...TEMPLATE_CATEGORIES].map((value) => ({
  value,
  label: value,
}));

/** Every page template that the device knows. A tap opens one large. */
export function TemplatePicker({ title, firstShelf = 'All', onClose, ...terms }: TemplatePickerProps) {
  const [shelf, setShelf] = useState(firstShelf);
  const [query, setQuery] = useState('');
  const [openedId, setOpenedId] = useState<string>();
  const listed = useListedTemplates();
  const own = useOwnTemplates();
  const saved = useSavedTemplates();
  const recent = useRecentTemplates();

  const all = useMemo(() => [...own, ...listed], [own, listed]);
  const matches = useMatches(all, query);
  const shelves: Record<string, TemplateEntry[]> = { All: all, Saved: saved, Recent: recent };
  const shelved = shelves[shelf] ?? all.filter(({ category }) => category === shelf);
  const isSearching = query.trim() !== '';
  const entries = (isSearching ? matches : shelved).filter(({ kind }) => kind === 'page');
  const opened = [...all, ...saved, ...recent].find(({ id }) => id === openedId);
  const emptyShelf = isSearching ? undefined : EMPTY_SHELVES[shelf];

  function show(name: string) {
    setShelf(name);
    setQuery('');
  }

  return (
    <>
      <Sheet tall title={title} onClose={onClose}>
        <SearchRow label="Search templates" value={query} onChangeText={setQuery} />
        <Chips
          label="Kind of template"
          options={SHELVES}
          value={isSearching ? 'All' : shelf}
          onChange={show}
        />
        <TemplateGrid
          key={isSearching ? query : shelf}
          entries={entries}
          date={terms.date}
          empty={emptyShelf ? <EmptyState {...emptyShelf} /> : <NoMatches onShowAll={() => show('All')} />}
          onPress={({ id }) => setOpenedId(id)}
        />
      </Sheet>
      {opened && <ChoiceSheet {...terms} entry={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
