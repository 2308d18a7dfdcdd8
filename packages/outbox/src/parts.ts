import type { Backend, UploadFile } from '@junk-journal/backend-client';
import type { DeviceStore } from '@junk-journal/device-store';
import type { User } from '@junk-journal/records';

export interface OutboxParts {
  store: DeviceStore;
  /** It must speak for the store's account and never for another, whoever signs in meanwhile. */
  backend: Pick<Backend, 'push' | 'pull' | 'pullDay' | 'uploadMedia'>;
  /** A shelved picture as it goes into a form; undefined if the shelf lacks it. */
  fileOf(key: string): Promise<UploadFile | undefined>;
  /** Runs a pass while no other tab of the account runs one. */
  exclusively?(pass: () => Promise<void>): Promise<void>;
  timezone?(): string | undefined;
  /** Hears the account as each pull shows it. */
  onUser?(user: User): void;
  /** Hears of the holders where a conflict left two versions of an element, once both are on the device. */
  onKeptBoth?(holderIds: string[]): void;
  /** Hears that something deleted here has come back, because another device had worked on it. */
  onSpared?(): void;
}
