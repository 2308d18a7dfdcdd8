import { liveRecords } from '@junk-journal/device-store';
import { LIMITS, type Folder } from '@junk-journal/records';
import {
  adding,
  byFolderPosition,
  changing,
  freshTracking,
  movingFolder,
  removing,
} from '@junk-journal/rules';
import { useMemo } from 'react';
import { newId } from '@/lib/ids';
import { deviceStore, useJournals } from './account';
import { refile, type Filed } from './library';
import { commitWithUndo } from './undoable-action';

const inOrder = (table: ReadonlyMap<string, Folder>) => liveRecords(table).sort(byFolderPosition);
const currentFolders = () => inOrder(deviceStore().snapshot.tables.folder);

export function useFolders(): Folder[] {
  const table = useJournals(({ tables }) => tables.folder);
  return useMemo(() => inOrder(table), [table]);
}

/** Why a new folder, or the one being renamed, cannot take this name. */
export function folderProblem(name: string, renamed?: Folder): string | undefined {
  const others = currentFolders().filter(({ id }) => id !== renamed?.id);
  if (!renamed && others.length >= LIMITS.folders) return `You can have up to ${LIMITS.folders} folders`;
  const taken = others.some(
    (other) => other.name.localeCompare(name, undefined, { sensitivity: 'accent' }) === 0,
  );
  return taken ? 'You already have a folder with that name' : undefined;
}

export function createFolder(name: string): Folder {
  const folder = { ...freshTracking(newId()), name, position: (currentFolders().at(-1)?.position ?? -1) + 1 };
  void deviceStore().commit([adding('folder', folder)]);
  return folder;
}

export const renameFolder = (folder: Folder, name: string): void =>
  void deviceStore().commit([changing('folder', folder, { name })]);

export const moveFolder = (folder: Folder, index: number): void =>
  void deviceStore().commit(movingFolder(currentFolders(), folder, index));

/** Its items stay in the library, and keep its id so that Undo brings the folder back as it was. */
export const deleteFolder = (folder: Folder): void =>
  commitWithUndo([removing('folder', folder)], 'Folder deleted. Its items are still in Favourites');

export function setInFolder(items: readonly Filed[], folderId: string, isIn: boolean): void {
  const known = deviceStore().snapshot.tables.folder;
  refile(items, ({ folderIds }) => {
    const others = folderIds.filter((id) => id !== folderId && known.has(id));
    return { folderIds: isIn ? [...others, folderId] : others };
  });
}
