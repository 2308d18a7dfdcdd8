import type { FallbackFont } from '@junk-journal/canvas';

/** A phone's own fonts supply emoji and other scripts. */
export const FALLBACK_FONT_FILES: Partial<Record<FallbackFont, number>> = {};
