import { DeviceStore, type Snapshot } from '@junk-journal/device-store';
import type { PageElement } from '@junk-journal/records';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { reportError } from '@/lib/crash-reports';
import { openFileShelf } from '@/lib/file-shelf';
import { newId } from '@/lib/ids';
import { openKeyValue } from '@/lib/key-value';
import { joinOtherTabs, type OtherTabs } from '@/lib/other-tabs';
import { sha256 } from '@/lib/sha256';
import type { AppShelf } from '@/lib/shelf';

interface Account {
  id: string;
  store: DeviceStore;
  shelf: AppShelf;
  otherTabs: OtherTabs;
}

// It outlasts a sign-out, since screens still read from it while they leave.
let account: Account | undefined;

export async function openAccount(id: string): Promise<void> {
  const shelf = openFileShelf(id);
  const otherTabs = joinOtherTabs(id, () => void account?.store.catchUp().catch(reportError));
  const store = await DeviceStore.open({
    storage: openKeyValue(id),
    shelf,
    newId,
    sha256,
    onStored: otherTabs.announce,
  });
  account?.otherTabs.close();
  account = { id, store, shelf, otherTabs };
}

function current(): Account {
  if (!account) throw new Error('No account is open');
  return account;
}

export const accountId = (): string => current().id;
export const deviceStore = (): DeviceStore => current().store;
export const fileShelf = (): AppShelf => current().shelf;

/** The selector must give the same object while nothing has changed: derive lists with `useMemo`. */
export const useJournals = <Selected>(select: (snapshot: Snapshot) => Selected): Selected =>
  useStore(deviceStore().state, select);

/** A holder's elements, bottom first; undefined until they are read. A failed read goes to the error boundary. */
export function useElements(holderId: string): readonly PageElement[] | undefined {
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    const opening = deviceStore().openElements(holderId).catch(setFailure);
    return () => void opening.then((close) => close?.());
  }, [holderId]);
  const elements = useJournals((snapshot) => snapshot.elements.get(holderId));
  if (failure) throw failure;
  return elements;
}

/** A small value that this device remembers for the account, such as where a journal was left. */
export const useNote = <Value>(key: string): Value | undefined =>
  useJournals((snapshot) => snapshot.notes.get(key) as Value | undefined);
export const readNote = <Value>(key: string): Value | undefined =>
  deviceStore().snapshot.notes.get(key) as Value | undefined;
export const writeNote = (key: string, value: unknown): void =>
  void deviceStore().setNote(key, value).catch(reportError);
