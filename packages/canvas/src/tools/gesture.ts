import type { Background, PageElement, StrokePoint } from '@junk-journal/records';
import type { BoxedElement } from '../editing/arrange';
import type { Solidity } from '../editing/hit-test';
import type { Box, Point } from '../geometry/box';
import type { Contact } from './contacts';
import { followView, type ElementGrip, type Pose, type ViewGrip } from './grip';
import type { Handle } from './handles';
import type { Desk, PageView } from './view';

/** What a tool may look at. It stays the same from a gesture's first touch to its last. */
export interface Stage {
  elements: readonly PageElement[];
  selectedIds: readonly string[];
  background: Background;
  view: PageView;
  desk: Desk;
  solidity: Solidity;
  /** A pen has just been used, so a touch is more likely the hand that holds it. */
  prefersPen: boolean;
}

/** A gesture under way, which is also its preview. */
export type Gesture =
  | { phase: 'idle' }
  /** Over, though something still touches. */
  | { phase: 'spent' }
  | { phase: 'pressing'; from: Contact; held: readonly PageElement[]; handle?: Handle }
  | { phase: 'holding'; grip: ElementGrip; pose: Pose }
  | { phase: 'stretching'; from: Contact; side: Point; element: BoxedElement; shown: BoxedElement }
  | { phase: 'boxing'; from: Contact; box: Box }
  | { phase: 'viewing'; grip: ViewGrip; view: PageView }
  | { phase: 'tracing'; last: Contact; length: number; points: readonly StrokePoint[] };

/** What a gesture comes to. It has at most one; a cancelled gesture has none. */
export type Outcome =
  | { kind: 'tap'; point: Point }
  | { kind: 'place'; pose: Pose }
  | { kind: 'stretch'; element: BoxedElement }
  | { kind: 'box'; box: Box }
  | { kind: 'trace'; points: readonly StrokePoint[] };

export interface Turn {
  gesture: Gesture;
  outcome?: Outcome;
}

/** Takes a gesture on to the contacts as they now are. To cancel one, drop it. */
export type Tool = (gesture: Gesture, contacts: readonly Contact[], stage: Stage) => Turn;

export const IDLE: Gesture = { phase: 'idle' };
/** A finger's radius, in points. */
export const FINGER_REACH = 12;

export const ending = (contacts: readonly Contact[], outcome?: Outcome): Turn => ({
  gesture: contacts.length > 0 ? { phase: 'spent' } : IDLE,
  outcome,
});

/** Whether the first two contacts are the very ones that a grip began with. */
export function keepsGrip({ from }: ElementGrip | ViewGrip, contacts: readonly Contact[]): boolean {
  return from.length === Math.min(2, contacts.length) && from.every(({ id }, at) => id === contacts[at]?.id);
}

export const viewing = (from: readonly Contact[], view: PageView, desk: Desk): Gesture => ({
  phase: 'viewing',
  grip: { kind: 'view', from: from.slice(0, 2), view, desk },
  view,
});

/** Zooming and panning are the same in every tool. */
export function viewTurn(
  { grip, view }: Extract<Gesture, { phase: 'viewing' }>,
  contacts: readonly Contact[],
): Turn {
  if (contacts.length === 0) return ending(contacts);
  if (!keepsGrip(grip, contacts)) return { gesture: viewing(contacts, view, grip.desk) };
  return { gesture: { phase: 'viewing', grip, view: followView(grip, contacts) ?? view } };
}
