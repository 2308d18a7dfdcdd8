import { createOutbox, type Outbox, type OutboxState } from '@junk-journal/outbox';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { notify } from '@/components/ui/notify';
import { openPage } from '@/lib/navigation';
import { syncLockFor } from '@/lib/sync-lock';
import { uploadFileOf } from '@/lib/upload-file';
import { accountId, deviceStore, fileShelf, useJournals } from './account';
import { backendWith, refreshUser } from './session';

const AT_REST: OutboxState = {
  status: 'syncing',
  trouble: null,
  hasHistory: false,
  failedUploads: new Map(),
};

export const useSync = create<OutboxState>(() => AT_REST);

let outbox: Outbox | undefined;

function tellOfKeptBoth(holderIds: string[]): void {
  const pageId = holderIds.find((id) => deviceStore().snapshot.tables.page.has(id));
  notify(
    'Two devices changed the same thing, so both versions were kept',
    pageId ? { label: 'Show', onPress: () => openPage(pageId) } : undefined,
  );
}

/** Syncs the open account until the returned function is called. */
export function startSync(token: string): () => void {
  const shelf = fileShelf();
  const started = createOutbox({
    store: deviceStore(),
    // Its own token, so that a pass which outlasts a sign-out cannot reach the next account.
    backend: backendWith(() => token),
    fileOf: (key) => uploadFileOf(shelf, key),
    exclusively: syncLockFor(accountId()),
    timezone: () => getCalendars()[0]?.timeZone ?? undefined,
    onUser: refreshUser,
    onKeptBoth: tellOfKeptBoth,
    onSpared: () => notify('Something you deleted is back, because another device had newer work in it'),
  });
  outbox = started;
  useSync.setState(started.state.getState());
  const unsubscribe = started.state.subscribe((state) => useSync.setState(state));
  const listeners = [
    addNetworkStateListener(({ isConnected }) => started.setOnline(isConnected !== false)),
    AppState.addEventListener('change', (state) => started.setForeground(state === 'active')),
  ];
  started.start();

  return () => {
    started.stop();
    unsubscribe();
    for (const listener of listeners) listener.remove();
    useSync.setState(AT_REST);
  };
}

/** Resolves after a whole push and pull, whether or not it got through: `useSync` tells which. */
export const syncNow = async (): Promise<void> => outbox?.syncNow();
export const retryUpload = async (key: string): Promise<void> => outbox?.retryUpload(key);
export const retryHeld = async (changeIds: readonly string[]): Promise<void> => outbox?.retryHeld(changeIds);

/** Whether the server has turned down the record's creation, so that it lives on this device alone. */
export const useIsOnlyOnDevice = (id: string): boolean =>
  useJournals(({ queue }) =>
    queue.some(({ change, refusal }) => refusal && change.entityId === id && change.body.type === 'add'),
  );
