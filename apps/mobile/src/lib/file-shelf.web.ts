import { Dexie } from 'dexie';
import type { AppShelf } from './shelf';

export function openFileShelf(accountId: string): AppShelf {
  const database = new Dexie(`files-${accountId}`);
  database.version(1).stores({ files: '' });
  const files = database.table<Blob, string>('files');
  // A stored Blob stays on disk, so an address for it costs next to no memory.
  const uris = new Map<string, string>();

  function forgetUri(name: string): void {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }

  return {
    async write(name, bytes) {
      await files.put(new Blob([bytes as Uint8Array<ArrayBuffer>]), name);
      uris.delete(name);
    },
    async read(name) {
      const blob = await files.get(name);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    has: async (name) => (await files.where(':id').equals(name).count()) > 0,
    async uriOf(name) {
      const blob = uris.has(name) ? undefined : await files.get(name);
      if (blob && !uris.has(name)) uris.set(name, URL.createObjectURL(blob));
      return uris.get(name);
    },
    names: () => files.toCollection().primaryKeys(),
    async remove(name) {
      forgetUri(name);
      await files.delete(name);
    },
    async erase() {
      for (const name of uris.keys()) forgetUri(name);
      await files.clear();
    },
  };
}
