import { BackendFailure } from '@junk-journal/backend-client';
import { backoffDelay } from './backoff';
import type { OutboxParts } from './parts';

export interface FailedUpload {
  /** Fit to show to the user. */
  message: string;
  inARow: number;
  /** When it is next tried; never, after a refusal. */
  retryAt: number;
}

/** Sends the pictures that the server lacks. Each backs off alone, so that a heavy one holds up nothing else. */
export class Uploads {
  /** By media key. Replaced whenever it changes. */
  failures: ReadonlyMap<string, FailedUpload> = new Map();

  constructor(private readonly parts: OutboxParts) {}

  due(): string[] {
    const { awaitingUpload } = this.parts.store.pictures.state.getState();
    return [...awaitingUpload].filter((key) => (this.failures.get(key)?.retryAt ?? 0) <= Date.now());
  }

  async send(key: string): Promise<void> {
    const { store, backend, fileOf } = this.parts;
    try {
      const file = await fileOf(key);
      if (file) await backend.uploadMedia(file, key);
    } catch (error) {
      if (!(error instanceof BackendFailure) || error.kind === 'unauthorized') throw error;
      const inARow = (this.failures.get(key)?.inARow ?? 0) + 1;
      const retryAt = error.kind === 'refused' ? Infinity : Date.now() + backoffDelay(inARow);
      this.failures = new Map(this.failures).set(key, { message: error.message, inARow, retryAt });
      return;
    }
    await store.pictures.setAwaitingUpload(key, false);
    this.forget(key);
  }

  /** Makes the picture due, if it still awaits upload. */
  forget(key: string): void {
    if (this.failures.has(key))
      this.failures = new Map([...this.failures].filter(([failed]) => failed !== key));
  }

  /** Ends the wait of every picture but the refused ones. */
  hurry(): void {
    for (const [key, { retryAt }] of this.failures) if (retryAt !== Infinity) this.forget(key);
  }

  /** Another tab may have sent what failed here. */
  forgetSent(): void {
    const { awaitingUpload } = this.parts.store.pictures.state.getState();
    for (const key of this.failures.keys()) if (!awaitingUpload.has(key)) this.forget(key);
  }
}
