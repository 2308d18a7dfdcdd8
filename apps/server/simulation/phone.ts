import { BackendFailure } from '@junk-journal/backend-client';
import { memoryShelf, memoryStorage, type FileShelf, type KeyValueStorage } from '@junk-journal/device-store';
import type { PageElement, PushReply } from '@junk-journal/records';
import type { Edit } from '@junk-journal/rules';
import { backendOver, openTestDevice } from '../src/testing/test-device';
import type { Caller } from '../src/testing/test-server';
import type { Account, World } from './world';

export interface Step {
  action: Edit[];
  /** The marks that it made appear, which are all that its undo may take away. */
  shown: string[];
}

/** One launch of the app: what a crash or a change of account forgets. */
export type Launch = Awaited<ReturnType<typeof openTestDevice>> & {
  account: Account;
  undoSteps: Step[];
  /** As an open editor holds it, however the page changes underneath. */
  draft?: PageElement;
  unsavedMarks: string[];
};

const offline = () => new BackendFailure('offline');

/** A device whose storage, connection and clock misbehave while the world is stormy. */
export class Phone {
  launch!: Launch;
  isOnline = true;
  isFull = false;
  isSyncing = false;
  clockSkew = 0;
  /** The app dies in the write that takes this to zero. */
  writesLeft = Infinity;
  private readonly disks = new Map<Account, { storage: KeyValueStorage; shelf: FileShelf }>();

  constructor(
    readonly name: string,
    private readonly world: World,
  ) {}

  get hasCrashed(): boolean {
    return this.writesLeft <= 0;
  }

  now(): Date {
    return new Date(this.world.tick() + this.clockSkew);
  }

  async open(account: Account): Promise<void> {
    const former = this.launch as Launch | undefined;
    former?.outbox.stop();
    if (former?.store.snapshot.saveFailure)
      former.unsavedMarks.forEach((mark) => former.account.ledger.forgive(mark));
    this.writesLeft = Infinity;
    this.isFull = false;

    const disk = this.disks.get(account) ?? { storage: memoryStorage(), shelf: memoryShelf() };
    this.disks.set(account, disk);
    const device = await openTestDevice(backendOver(this.unreliable(account.call)), {
      storage: this.fragile(disk.storage),
      shelf: disk.shelf,
      newId: this.world.dice.id,
      now: () => this.now(),
    });
    this.launch = { ...device, account, undoSteps: [], unsavedMarks: [] };
  }

  async sync(): Promise<void> {
    if (this.isSyncing) return;
    this.isSyncing = true;
    await this.launch.outbox.syncNow();
    this.isSyncing = false;
  }

  private fragile(storage: KeyValueStorage): KeyValueStorage {
    return {
      ...storage,
      write: async (writes) => {
        if (this.isFull || this.hasCrashed) throw new Error('Nothing can be written');
        if (--this.writesLeft > 0) return storage.write(writes);
        // Storage promises only that each folder is written whole or not at all.
        const folders = [...new Set(writes.map(({ folder }) => folder))].filter(() =>
          this.world.dice.chance(0.5),
        );
        await storage.write(writes.filter(({ folder }) => folders.includes(folder)));
        throw new Error('The app died');
      },
    };
  }

  private unreliable(call: Caller): Caller {
    const { world } = this;
    return async (...request) => {
      if (!this.isOnline || this.hasCrashed) throw offline();
      const fate = world.fateOfRequest();
      if (fate === 'late' || fate === 'repeated') world.strayRequests.push(() => call(...request));
      if (fate === 'late' || fate === 'dropped') throw offline();
      if (fate === 'server' || fate === 'unauthorized') throw new BackendFailure(fate);
      const response = await call(...request);
      if (response.statusCode !== 200) world.faults.push(`${request[1]} answered ${response.body}`);
      const isMerged = request[1] === '/sync' && response.json<PushReply>().refused.length === 0;
      if (isMerged && fate === 'repeated') world.echoes.push(() => call(...request));
      if (fate === 'slow') await world.meanwhile();
      if (fate === 'unanswered') throw offline();
      return response;
    };
  }
}
