import { randomUUID } from 'node:crypto';
import type { Edit } from '@junk-journal/rules';
import {
  colourCover,
  dailyJournalId,
  dailyPageId,
  ensuring,
  freshElement,
  freshJournal,
  freshPage,
  freshTracking,
  visitId,
} from '@junk-journal/rules';
import sharp from 'sharp';

export const sampleJournal = (ownerId: string, id: string = randomUUID()) =>
  freshJournal({ id, ownerId, title: 'Trips', ...colourCover('#aabbcc') });

export const samplePage = (journalId: string, id: string = randomUUID()) => freshPage({ id, journalId });

const TEXT_STYLE = {
  font: 'caveat',
  size: 40,
  colour: '#000000',
  align: 'left',
  hugsText: true,
  backing: null,
} as const;

export const sampleText = (pageId: string, text: string, id: string = randomUUID()) =>
  freshElement({ kind: 'text', payload: { ...TEXT_STYLE, width: 200, height: 50, text } }, { id, pageId });

export const samplePhoto = (pageId: string, imageKey: string, id: string = randomUUID()) =>
  freshElement({ kind: 'image', payload: { width: 200, height: 200, imageKey } }, { id, pageId });

export const sampleCanvas = (background = '#cc3366', width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 4, background } });

/** What a device adds when the app is opened on a date. */
export function sampleDay(userId: string, date: string): { pageId: string; edits: Edit[] } {
  const journalId = dailyJournalId(userId);
  const pageId = dailyPageId(journalId, date);
  const edits = [
    ensuring('journal', { ...sampleJournal(userId, journalId), isDaily: true }),
    ensuring('page', { ...samplePage(journalId, pageId), date }, 'date'),
    ensuring('visit', { ...freshTracking(visitId(userId, date)), date }),
  ];
  return { pageId, edits };
}
