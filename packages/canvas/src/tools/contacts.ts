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
