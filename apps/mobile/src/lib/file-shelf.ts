import { Directory, File, Paths } from 'expo-file-system';
import type { AppShelf } from './shelf';

export function openFileShelf(accountId: string): AppShelf {
  const folder = new Directory(Paths.document, 'accounts', accountId);
  const existing = (name: string) => [new File(folder, name)].find((file) => file.exists);

  return {
    async write(name, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      // A crash must not leave half a picture under its final name.
      const partial = new File(folder, `${name}.partial`);
      partial.write(bytes);
      partial.moveSync(new File(folder, name), { overwrite: true });
    },
    read: async (name) => existing(name)?.bytes(),
    has: async (name) => existing(name) !== undefined,
    uriOf: async (name) => existing(name)?.uri,
    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    remove: async (name) => existing(name)?.delete(),
    async erase() {
      if (folder.exists) folder.delete();
    },
  };
}
