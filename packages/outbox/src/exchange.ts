import { BackendFailure } from '@junk-journal/backend-client';
import type { PendingChange, PullReply, PushReply, User } from '@junk-journal/records';
import { localDate } from '@junk-journal/rules';
import { BATCH_LENGTH, firstBatch } from './batches';
import { overtaken, releasable } from './held';
import type { OutboxParts } from './parts';
import { reoffer } from './reoffer';
import { isAnySpared } from './spared';

const SHORTEST_BATCH_LENGTH = 10_000;
/** Refusals of a whole push that blame what it held, not the connection. */
const BAD_BODY_CODES = ['invalid', 'too-large', 'http-413'];

/** Pushes the queue and pulls the account's rows, in the order that makes a crash at any point safe. */
export class Exchange {
  /** Merged by the server, but queued until a whole pull has brought the result. */
  private readonly accepted = new Set<string>();
  private readonly keptBothOn = new Set<string>();
  private batchLength = BATCH_LENGTH;
  private hasToday = false;
  private lastRelease = '';
  private era: number | undefined;

  constructor(private readonly parts: OutboxParts) {}

  unsent(): PendingChange[] {
    return this.parts.store.snapshot.queue.flatMap(({ change, refusal }) =>
      refusal || this.accepted.has(change.id) ? [] : change,
    );
  }

  async run(): Promise<void> {
    const user = await this.pushAndPull();
    if (await this.releaseHeld(user)) await this.pushAndPull();
  }

  /** Pushes between the pages of a pull, so that new work never waits for old history. */
  private async pushAndPull(): Promise<User> {
    const { store, backend, onUser } = this.parts;
    let ahead: Promise<PullReply> | undefined;
    for (;;) {
      // A page asked for before a push cannot confirm it.
      if (this.unsent().length > 0) ahead = undefined;
      await this.pushUnsent();
      const page: PullReply = await (ahead ?? backend.pull(store.cursor));
      // The next page travels while this one is stored. Its failure counts only once it is awaited.
      ahead = page.more ? backend.pull(page.cursor) : undefined;
      ahead?.catch(() => undefined);
      this.enterEra(page.era);
      if (page.rewoundTo !== undefined) {
        await reoffer(this.parts, page.rewoundTo);
        continue;
      }
      await store.absorb(page);
      onUser?.(page.user);
      if (!page.more) {
        await this.dropAccepted();
        return page.user;
      }
      if (!store.hasHistory && !this.hasToday) {
        // Rows come oldest first, so on a new device today's would come last.
        await store.absorb({ ...(await backend.pullDay(localDate())), cursor: page.cursor });
        this.hasToday = true;
      }
    }
  }

  /** What a server acknowledged before it was restored has to be sent again. */
  private enterEra(era: number | undefined): void {
    if (era !== this.era) this.accepted.clear();
    this.era = era;
  }

  private async pushUnsent(): Promise<void> {
    // Only what is queued now: steady editing must not keep the pull waiting.
    const due = new Set(this.unsent().map(({ id }) => id));
    for (let unsent = this.unsent(); due.has(unsent[0]?.id ?? ''); unsent = this.unsent()) {
      const batch = firstBatch(unsent, this.batchLength);
      try {
        await this.send(batch);
        this.batchLength = Math.min(this.batchLength * 2, BATCH_LENGTH);
      } catch (error) {
        this.batchLength = Math.max(this.batchLength / 2, SHORTEST_BATCH_LENGTH);
        throw error;
      }
    }
  }

  /** A batch that is refused whole is halved until the change to blame is alone. */
  private async send(batch: PendingChange[]): Promise<void> {
    const { store, backend, timezone } = this.parts;
    try {
      await this.takeReply(batch, await backend.push(batch, timezone?.()));
    } catch (error) {
      if (!(error instanceof BackendFailure && BAD_BODY_CODES.includes(error.code))) throw error;
      if (batch.length === 1) {
        return store.hold(batch.map(({ id }) => ({ changeId: id, code: 'invalid', message: error.message })));
      }
      await this.send(batch.slice(0, batch.length / 2));
      await this.send(batch.slice(batch.length / 2));
    }
  }

  private async takeReply(batch: PendingChange[], { refused, keptBothOn, missingMedia, era }: PushReply) {
    const { store } = this.parts;
    this.enterEra(era);
    for (const key of missingMedia) {
      const isListed = store.pictures.state.getState().awaitingUpload.has(key);
      if (!isListed && (await store.pictures.has(key))) await store.pictures.setAwaitingUpload(key, true);
    }
    if (refused.length > 0) await store.hold(refused);
    for (const { id } of batch) this.accepted.add(id);
    for (const { changeId } of refused) this.accepted.delete(changeId);
    for (const holderId of keptBothOn) this.keptBothOn.add(holderId);
  }

  private async dropAccepted(): Promise<void> {
    const { store, onKeptBoth, onSpared } = this.parts;
    if (this.accepted.size === 0) return;
    const { queue } = store.snapshot;
    const merged = queue.flatMap(({ change }) => (this.accepted.has(change.id) ? change : []));
    await store.drop([...this.accepted, ...overtaken(queue, this.accepted)]);
    this.accepted.clear();
    if (await isAnySpared(store, merged)) onSpared?.();
    if (this.keptBothOn.size > 0) onKeptBoth?.([...this.keptBothOn]);
    this.keptBothOn.clear();
  }

  /** The same changes are offered once for each state of the account, in case the server counts differently. */
  private async releaseHeld({ isPremium }: User): Promise<boolean> {
    const { store } = this.parts;
    const ids = releasable(store.snapshot, isPremium);
    const release = [store.cursor, isPremium, ...ids].join();
    if (ids.size === 0 || release === this.lastRelease) return false;
    this.lastRelease = release;
    await store.release(({ changeId }) => ids.has(changeId));
    return true;
  }
}
