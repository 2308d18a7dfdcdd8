import { BackendFailure } from '@junk-journal/backend-client';
import type { Imported, TemplateImport } from '@junk-journal/records';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { JournalChooser } from '@/components/journals/JournalChooser';
import { Button, notify, notifyError } from '@/components/ui';
import { newId } from '@/lib/ids';
import { goOnToJournal, openPaywall, type PaywallReason } from '@/lib/navigation';
import { deviceStore } from '@/stores/account';
import { spotlightPages } from '@/stores/journal-place';
import { importFromCollection } from '@/stores/template-use';
import type { TemplateEntry } from '@/stores/templates';
import { journalFits, pagesFit } from '@/stores/within-limits';
import { PlaceSheet } from './PlaceSheet';
import { useIsLocked } from './use-lock';

interface ImportButtonProps {
  entry: TemplateEntry;
  date: string;
}

const PAYWALL_REASONS: Partial<Record<string, PaywallReason>> = {
  premium: 'template',
  'journal-limit': 'journals',
  'page-limit': 'pages',
};

function showCopy({ journalId, pageIds }: Imported): void {
  if (!deviceStore().snapshot.tables.page.has(pageIds[0] ?? '')) {
    return notify('Imported. It will be in your Library after the next sync');
  }
  spotlightPages(journalId, pageIds.slice(0, 1), pageIds.length === 1);
  goOnToJournal(journalId);
}

function showFailure(error: Error): void {
  const reason = error instanceof BackendFailure && PAYWALL_REASONS[error.code];
  if (reason) openPaywall(reason);
  else notifyError(error);
}

export function ImportButton({ entry, date }: ImportButtonProps) {
  const isLocked = useIsLocked(entry);
  const [asking, setAsking] = useState<{ journalId?: string }>();
  // An answer can be lost after the copy is made, so trying the same again names the same copy.
  const copyIds = useRef(new Map<string, string>());
  const { mutate, isPending } = useMutation({
    mutationFn(place: TemplateImport['place']) {
      const attempt = `${date} ${place?.journalId}`;
      const copyId = copyIds.current.get(attempt) ?? newId();
      copyIds.current.set(attempt, copyId);
      return importFromCollection(entry.id, { copyId, date, place });
    },
    onSuccess() {
      copyIds.current.clear();
      setAsking(undefined);
    },
    onError: showFailure,
  });
  // Given to each call, so that somebody who has left the screen meanwhile is not taken to the copy.
  const start = (place?: TemplateImport['place']) =>
    mutate(place, { onSuccess: (copy) => copy && showCopy(copy) });
  const close = () => setAsking(undefined);

  function begin() {
    if (isLocked) openPaywall('template');
    else if (entry.kind === 'page') setAsking({});
    else if (copyIds.current.size > 0 || journalFits()) start();
  }

  const journalId = asking?.journalId;
  return (
    <>
      <Button
        label="Import"
        icon={isLocked ? 'lock-closed' : 'download-outline'}
        busy={isPending}
        onPress={begin}
      />
      {asking && !journalId && (
        <JournalChooser
          title="Import into"
          onChoose={({ id }) => pagesFit(id, 1) && setAsking({ journalId: id })}
          onClose={close}
        />
      )}
      {journalId && (
        <PlaceSheet
          journalId={journalId}
          busy={isPending}
          onChoose={(anchor) => start({ journalId, anchor })}
          onClose={close}
        />
      )}
    </>
  );
}
