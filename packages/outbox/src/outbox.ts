import { BackendFailure } from '@junk-journal/backend-client';
import { createStore } from 'zustand/vanilla';
import { backoffDelay } from './backoff';
import { Exchange } from './exchange';
import type { OutboxParts } from './parts';
import { Uploads, type FailedUpload } from './uploads';

export const COMMIT_DELAY_MS = 400;
export const POLL_MS = 10_000;
/** 4xx answers that mean "later" and not "no". */
const BUSY_CODES = ['too-many-attempts', 'http-408', 'http-429'];

export interface OutboxState {
  status: 'saved' | 'syncing' | 'offline';
  /** Why the last pass failed, unless it was for want of a connection. */
  trouble: string | null;
  /** False while a new device's first pull is under way. */
  hasHistory: boolean;
  /** By media key. */
  failedUploads: ReadonlyMap<string, FailedUpload>;
}

export type Outbox = ReturnType<typeof createOutbox>;

const isWorthRetrying = (error: unknown): boolean =>
  !(error instanceof BackendFailure) ||
  ['offline', 'server'].includes(error.kind) ||
  BUSY_CODES.includes(error.code);

/** Keeps one account's device store and the server level. Once stopped, it is spent. */
export function createOutbox(given: OutboxParts) {
  const { store } = given;
  let phase: 'new' | 'started' | 'stopped' = 'new';
  let isOnline = true;
  let isForeground = true;
  let hasPulled = false;
  let failure: { error: unknown; inARow: number } | undefined;
  let timer: { handle: ReturnType<typeof setTimeout>; delay: number } | undefined;
  let running: Promise<void> | undefined;
  let queued: Promise<void> | undefined;
  let unsubscribers: (() => void)[] = [];

  /** After a stop nothing is sent, and no late reply is stored: the store may have been erased. */
  const untilStopped =
    <Args extends unknown[], Reply>(call: (...args: Args) => Promise<Reply>) =>
    async (...args: Args): Promise<Reply> => {
      const reply = phase === 'stopped' ? undefined : await call(...args);
      if (phase === 'stopped') throw new BackendFailure('unauthorized');
      return reply as Reply;
    };
  const { push, pull, pullDay, uploadMedia } = given.backend;
  const backend = {
    push: untilStopped(push),
    pull: untilStopped(pull),
    pullDay: untilStopped(pullDay),
    uploadMedia: untilStopped(uploadMedia),
  };
  const exchange = new Exchange({ ...given, backend });
  const uploads = new Uploads({ ...given, backend });
  const hasWork = () => exchange.unsent().length > 0 || uploads.due().length > 0;

  function describe(): OutboxState {
    const hasHistory = hasPulled || store.hasHistory;
    const isBusy =
      !hasHistory || store.snapshot.queue.some(({ refusal }) => !refusal) || uploads.due().length > 0;
    const error = failure?.error;
    const isCutOff = error instanceof BackendFailure && error.kind === 'offline';
    return {
      status: !isOnline || error ? 'offline' : isBusy ? 'syncing' : 'saved',
      trouble: error instanceof Error && !isCutOff ? error.message : null,
      hasHistory,
      failedUploads: uploads.failures,
    };
  }

  const state = createStore<OutboxState>(describe);
  function publish(): void {
    const [before, after] = [state.getState(), describe()];
    if (Object.entries(after).some(([key, value]) => before[key as keyof OutboxState] !== value))
      state.setState(after);
  }

  function cancelTimer(): void {
    clearTimeout(timer?.handle);
    timer = undefined;
  }

  function schedule(delay: number): void {
    if (phase !== 'started' || running || (timer && timer.delay <= delay)) return;
    cancelTimer();
    timer = { handle: setTimeout(() => void syncNow(), delay), delay };
  }

  function scheduleNext(): void {
    if (!failure && hasWork()) schedule(COMMIT_DELAY_MS);
    else if (!failure && isForeground) schedule(POLL_MS);
    else if (failure && isWorthRetrying(failure.error)) schedule(backoffDelay(failure.inARow));
  }

  function onStoreChange(): void {
    uploads.forgetSent();
    publish();
    scheduleNext();
  }

  /** Records go first, and again between pictures. */
  async function exchangeAndUpload(): Promise<void> {
    if (given.exclusively) await store.catchUp();
    if (store.snapshot.saveFailure) await store.save();
    await exchange.run();
    hasPulled = isOnline = true;
    failure = undefined;
    for (const key of uploads.due()) {
      publish();
      if (exchange.unsent().length > 0) await exchange.run();
      await uploads.send(key);
    }
  }

  async function pass(): Promise<void> {
    cancelTimer();
    try {
      await (given.exclusively ? given.exclusively(exchangeAndUpload) : exchangeAndUpload());
    } catch (error) {
      failure = { error, inARow: (failure?.inARow ?? 0) + 1 };
    }
  }

  /** Resolves when a pass that began after the call has ended. It never rejects: see `state`. */
  function syncNow(): Promise<void> {
    if (phase === 'stopped') return Promise.resolve();
    if (running) {
      return (queued ??= running.then(() => {
        queued = undefined;
        return syncNow();
      }));
    }
    return (running = pass().then(() => {
      running = undefined;
      onStoreChange();
    }));
  }

  return {
    state,
    syncNow,

    /** Syncs now, soon after each commit, and at intervals while in the foreground. */
    start(): void {
      phase = 'started';
      unsubscribers = [store.state, store.pictures.state].map((source) => source.subscribe(onStoreChange));
      void syncNow();
    },

    stop(): void {
      phase = 'stopped';
      cancelTimer();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },

    /** Coming online cuts a backoff short. Passes go on while offline, since the system's word can be wrong. */
    setOnline(online: boolean): void {
      const isBack = online && (!isOnline || failure !== undefined);
      isOnline = online;
      publish();
      if (!isBack) return;
      uploads.hurry();
      void syncNow();
    },

    /** Syncs on the way in and on the way out. */
    setForeground(foreground: boolean): void {
      if (foreground === isForeground) return;
      isForeground = foreground;
      void syncNow();
    },

    retryUpload(key: string): Promise<void> {
      uploads.forget(key);
      publish();
      return syncNow();
    },

    /** Offers held changes to the server again. */
    async retryHeld(changeIds: readonly string[]): Promise<void> {
      const ids = new Set(changeIds);
      await store.release(({ changeId }) => ids.has(changeId));
      await syncNow();
    },
  };
}
