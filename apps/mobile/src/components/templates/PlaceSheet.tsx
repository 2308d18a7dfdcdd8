import type { Anchor } from '@junk-journal/records';
import { anchorAt } from '@junk-journal/rules';
import { useState } from 'react';
import { LandingPreview } from '@/components/add-page/LandingPreview';
import { Button, Sheet, Stepper } from '@/components/ui';
import { useJournal, usePagesOf } from '@/stores/journal-pages';

interface PlaceSheetProps {
  journalId: string;
  busy: boolean;
  onChoose: (anchor: Anchor) => void;
  onClose: () => void;
}

/** Where in a journal an imported page goes. */
export function PlaceSheet({ journalId, busy, onChoose, onClose }: PlaceSheetProps) {
  const journal = useJournal(journalId);
  const pages = usePagesOf(journal);
  const [index, setIndex] = useState(pages.length);
  return (
    <Sheet
      title={`Where in ${journal?.title ?? 'the journal'}?`}
      onClose={onClose}
      footer={<Button label="Import here" busy={busy} onPress={() => onChoose(anchorAt(pages, index))} />}
    >
      <LandingPreview pages={pages} index={index} count={1} />
      {pages.length > 0 && (
        <Stepper
          label="As page"
          value={index + 1}
          max={pages.length + 1}
          onChange={(number) => setIndex(number - 1)}
        />
      )}
    </Sheet>
  );
}
