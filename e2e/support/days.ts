import { randomUUID } from 'node:crypto';
import {
  addDays,
  adding,
  addingPage,
  ensuring,
  ensuringVisit,
  freshDailyJournal,
  freshDayPage,
  freshElement,
  freshPreferences,
  MILESTONES,
} from '@junk-journal/rules';

/** `length` dates in a row, ending on `last`. */
export const runOfDays = (last: string, length: number) =>
  Array.from({ length }, (_, day) => addDays(last, day + 1 - length));

/** An account's past: its visits, with no celebration left to come unless `celebrated` says otherwise. */
export const history = (userId: string, visited: string[], celebrated = MILESTONES) => [
  ensuring('journal', freshDailyJournal(userId)),
  ensuring('preferences', { ...freshPreferences(userId), celebrated: celebrated.map(String) }),
  ...visited.map((date) => ensuringVisit(userId, date)),
];

/** A day's page with a heart on it. */
export function filledDay(userId: string, date: string, { paper = '#fdfaf3', ink = '#d9577a' } = {}) {
  const blank = freshDayPage(userId, date, []);
  const page = { ...blank, background: { ...blank.background, colour: paper } };
  const payload = {
    shapeType: 'heart' as const,
    width: 600,
    height: 560,
    fill: ink,
    borderColour: ink,
    borderWidth: 0,
  };
  return [
    addingPage(page, 'date'),
    adding('element', freshElement({ kind: 'shape', payload }, { id: randomUUID(), pageId: page.id })),
  ];
}
