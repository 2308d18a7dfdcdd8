import { LIMITS, type Brush, type Journal, type User } from '@junk-journal/records';

/** The one rule behind every premium feature. Premium lapses at `premiumUntil`, also offline. */
export function hasPremium(user: Pick<User, 'isPremium' | 'premiumUntil'>, now = new Date()): boolean {
  return user.isPremium && (user.premiumUntil === null || new Date(user.premiumUntil) > now);
}

const FREE_BRUSHES: readonly Brush[] = ['pen', 'pencil', 'marker'];

export const isPremiumBrush = (brush: Brush): boolean => !FREE_BRUSHES.includes(brush);

/** How many live journals an account may have, besides Daily. */
export const journalAllowance = (premium: boolean): number => (premium ? Infinity : LIMITS.freeJournals);

/** How many live pages a journal may have. */
export const pageAllowance = (journal: Pick<Journal, 'isDaily'>, premium: boolean): number =>
  premium || journal.isDaily ? LIMITS.pagesPerJournal : LIMITS.freePagesPerJournal;
