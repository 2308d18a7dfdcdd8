import type { Journal } from '@junk-journal/records';
import { anchorAt, DEFAULT_PAPER } from '@junk-journal/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, notifyError, Segments, Sheet, Stepper, type Option } from '@/components/ui';
import { usePagesOf } from '@/stores/journal-pages';
import { addPages } from '@/stores/page-actions';
import { space } from '@/theme';
import { landingIndex, type Side } from './landing';
import { LandingPreview } from './LandingPreview';
import type { Choices, PageSource } from './page-source';
import { PAGE_SOURCES, type SourceName } from './page-sources';
import { SourceTabs } from './SourceTabs';

interface AddPageSheetProps {
  journal: Journal;
  side: Side;
  /** The page that "before", "after" and a duplicate start from. */
  pageIndex: number;
  onClose: () => void;
}

const SIDES: Option<Side>[] = [
  { value: 'start', label: 'Start' },
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
  { value: 'end', label: 'End' },
];

/** Room for the longest of the tabs, so that choosing another moves nothing. */
const HEIGHT = 660;

export function AddPageSheet({ journal, onClose, ...first }: AddPageSheetProps) {
  const pages = usePagesOf(journal);
  const [side, setSide] = useState(first.side);
  const [pageIndex, setPageIndex] = useState(first.pageIndex);
  const [sourceName, setSourceName] = useState<SourceName>('blank');
  const [chosen, setChosen] = useState<Partial<Choices>>({});
  const [progress, setProgress] = useState<string>();

  const source: PageSource = PAGE_SOURCES[sourceName];
  const index = landingIndex(side, pageIndex, pages.length);
  const neighbour = pages[side === 'before' || side === 'start' ? index : index - 1];
  const choices = {
    paper: neighbour?.background ?? DEFAULT_PAPER,
    count: 1,
    original: first.pageIndex,
    ...chosen,
  };
  const setting = { pages, index, choices };
  const landing = source.landing(setting);
  const action = source.action ?? (landing.count === 1 ? 'Add page' : `Add ${landing.count} pages`);

  async function add() {
    // The anchor names a page, so a sync while photos are chosen cannot shift it.
    const anchor = side === 'end' ? 'end' : anchorAt(pages, landing.index);
    setProgress(action);
    try {
      const drafts = await source.drafts(setting, (done, total) =>
        setProgress(`Photo ${done + 1} of ${total}`),
      );
      if (addPages(journal.id, anchor, drafts).length > 0) onClose();
    } catch (error) {
      notifyError(error);
    } finally {
      setProgress(undefined);
    }
  }

  return (
    <Sheet
      title="Add pages"
      height={HEIGHT}
      onClose={onClose}
      footer={
        <Button
          label={progress ?? action}
          busy={progress !== undefined}
          disabled={source.isUndecided?.(choices)}
          onPress={() => void add()}
        />
      }
    >
      <View style={styles.form}>
        <LandingPreview pages={pages} {...landing} />
        {pages.length > 0 && <Segments label="Where" options={SIDES} value={side} onChange={setSide} />}
        {(side === 'before' || side === 'after') && (
          <Stepper
            label={side === 'before' ? 'Before page' : 'After page'}
            value={pageIndex + 1}
            max={pages.length}
            onChange={(number) => setPageIndex(number - 1)}
          />
        )}
        <SourceTabs value={sourceName} hasPages={pages.length > 0} onChange={setSourceName} />
        <source.Options
          key={neighbour?.id}
          {...setting}
          onChange={(change) => setChosen({ ...chosen, ...change })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
