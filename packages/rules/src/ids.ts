import { v5 } from 'uuid';

// Stored ids depend on this value, so it never changes.
const NAMESPACE = '6f1d3c52-8a4e-4b7b-9d0c-2f5e7a91c3b8';

/** The same parts give the same id on every device, which is what makes creation safe to repeat. */
export const derivedId = (...parts: string[]): string => v5(parts.join('/'), NAMESPACE);

export const dailyJournalId = (userId: string): string => derivedId('daily-journal', userId);
export const dailyPageId = (journalId: string, date: string): string =>
  derivedId('daily-page', journalId, date);
export const visitId = (userId: string, date: string): string => derivedId('visit', userId, date);
export const preferencesId = (userId: string): string => derivedId('preferences', userId);
export const favouriteId = (userId: string, targetId: string): string =>
  derivedId('favourite', userId, targetId);
export const assetIdOf = (slug: string): string => derivedId('asset', slug);
