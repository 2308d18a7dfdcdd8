import { createStore } from 'zustand/vanilla';
import { FOLDERS, jsonWrite, type FileShelf, type KeyValueStorage } from './storage';

interface PictureKeeperParts {
  storage: KeyValueStorage;
  shelf: FileShelf;
  sha256: (bytes: Uint8Array) => Promise<string>;
  onStored?: () => void;
}

/** The user's own pictures, shelved under their media keys, and which of them the server still lacks. */
export class PictureKeeper {
  readonly state = createStore<{ awaitingUpload: ReadonlySet<string> }>(() => ({
    awaitingUpload: new Set(),
  }));

  constructor(private readonly parts: PictureKeeperParts) {}

  /** Shelves a picture and lists it for upload. Commit an element that uses the key only after this. */
  async keep(bytes: Uint8Array): Promise<string> {
    const key = await this.parts.sha256(bytes);
    await this.parts.shelf.write(key, bytes);
    await this.setAwaitingUpload(key, true);
    return key;
  }

  read(key: string): Promise<Uint8Array | undefined> {
    return this.parts.shelf.read(key);
  }

  has(key: string): Promise<boolean> {
    return this.parts.shelf.has(key);
  }

  async setAwaitingUpload(key: string, awaiting: boolean): Promise<void> {
    await this.parts.storage.write([jsonWrite(FOLDERS.uploads, key, awaiting || undefined)]);
    const awaitingUpload = new Set(this.state.getState().awaitingUpload);
    if (awaiting) awaitingUpload.add(key);
    else awaitingUpload.delete(key);
    this.state.setState({ awaitingUpload });
    this.parts.onStored?.();
  }

  async catchUp(): Promise<void> {
    const stored = await this.parts.storage.read(FOLDERS.uploads);
    this.state.setState({ awaitingUpload: new Set(stored.keys()) });
  }
}
