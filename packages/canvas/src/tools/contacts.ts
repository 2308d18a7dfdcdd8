import { distance } from '../editing/frame';
import type { Point } from '../geometry/box';

/** Something that touches the canvas, in the canvas's points. */
export interface Finger extends Point {
  id: number;
}

export interface Contact extends Finger {
  kind: 'finger' | 'pen' | 'mouse' | 'palm';
  pressure: number;
}

export interface TouchReport {
  phase: 'down' | 'move' | 'up' | 'cancel';
  changed: readonly Contact[];
  /** A phone tells the kind of the first contact only, and repeats it for those that join. */
  kindIsGuessed?: boolean;
}

/** Where and when the first of the contacts that are down landed. */
export interface Landing extends Finger {
  atMs: number;
}

/** The two fingers of a pinch land within this time of each other. */
const PINCH_GAP_MS = 300;
/** In points: how far a hand rolls as it lies. */
const RESTING_DRIFT = 16;

/** For someone who writes with a pen: what joins a hand that has been lying still is that pen. */
export function withPenGuessed(
  report: TouchReport,
  held: readonly Contact[],
  landing: Landing | undefined,
  nowMs: number,
): TouchReport {
  if (report.phase !== 'down' || !report.kindIsGuessed || !landing) return report;
  // A hand that is down but not held gave way to the pen's last stroke.
  const hand = held.find(({ id }) => id === landing.id) ?? landing;
  const isResting = nowMs - landing.atMs > PINCH_GAP_MS && distance(hand, landing) < RESTING_DRIFT;
  if (!isResting || held.length > 1) return report;
  return { ...report, changed: report.changed.map((contact) => ({ ...contact, kind: 'pen' })) };
}

/** The contacts that count after a report. A palm never does, nor does a hand while a pen is down. */
export function contactsAfter(held: readonly Contact[], { phase, changed }: TouchReport): readonly Contact[] {
  const reportOf = ({ id }: Contact) => changed.find((contact) => contact.id === id);
  if (phase === 'cancel') return [];
  if (phase === 'up') return held.filter((contact) => !reportOf(contact));
  if (phase === 'move') {
    return held.flatMap((contact) => {
      const moved = reportOf(contact) ?? contact;
      return moved.kind === 'palm' ? [] : { ...moved, kind: contact.kind };
    });
  }
  const all = [
    ...held.filter((contact) => !reportOf(contact)),
    ...changed.filter(({ kind }) => kind !== 'palm'),
  ];
  const pen = all.find(({ kind }) => kind === 'pen');
  return pen ? [pen] : all;
}
