import { liveRecords, type DeviceStore } from '@junk-journal/device-store';
import type { PageElement } from '@junk-journal/records';
import { livePagesOf } from '@junk-journal/rules';

/** Every text, stroke and photo of a run is unique, and its mark names it. */
export function markOf(element: PageElement): string {
  if (element.kind === 'text') return element.payload.text;
  if (element.kind === 'stroke') return `ink ${element.payload.points.at(-1)?.[0]}`;
  return element.kind === 'image' ? `photo ${element.payload.imageKey}` : element.id;
}

export async function marksIn(store: DeviceStore, holderIds: readonly string[]): Promise<Set<string>> {
  const elements = (await Promise.all(holderIds.map((id) => store.readElements(id)))).flat();
  return new Set(elements.filter(({ seeded }) => !seeded).map(markOf));
}

/** The pages and library items that are not in the bin. */
export function shownHolderIds({ snapshot: { tables } }: DeviceStore): string[] {
  const pages = liveRecords(tables.journal).flatMap((journal) => livePagesOf(journal, tables.page));
  return [...pages, ...liveRecords(tables.scrap)].map(({ id }) => id);
}

export const shownMarks = (store: DeviceStore): Promise<Set<string>> => marksIn(store, shownHolderIds(store));

/** Whether an action was on the element itself, or on the page or journal around it. */
type Reach = 'itself' | 'holder';

/** What one account's user has made and has knowingly taken away. It knows nothing of how sync works. */
export class Ledger {
  readonly made = new Set<string>();
  readonly visitedDates = new Set<string>();
  private readonly removers = new Map<string, Set<string>>();
  private readonly forgiven = new Set<string>();

  /**
   * Bringing something back cancels this device's own removal, and no other's. Restoring a page or a journal does
   * not ask for what the user replaced or deleted inside it.
   */
  add(mark: string, device: string, reach: Reach): void {
    this.made.add(mark);
    for (const undone of [reach, 'holder']) this.removers.get(mark)?.delete(`${device} ${undone}`);
  }

  remove(mark: string, device: string, reach: Reach): void {
    this.removers.set(mark, (this.removers.get(mark) ?? new Set<string>()).add(`${device} ${reach}`));
  }

  /** For work that the device said it could not save, and then crashed with. */
  forgive(mark: string): void {
    this.forgiven.add(mark);
  }

  /** What was ever deleted may have been in the bin, with its restore still queued. */
  emptyBin(): void {
    for (const mark of this.removers.keys()) this.forgive(mark);
  }

  owed(): string[] {
    return [...this.made].filter((mark) => !this.forgiven.has(mark) && !this.removers.get(mark)?.size);
  }
}
