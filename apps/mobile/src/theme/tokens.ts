export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { page: 4, input: 8, card: 12, dialog: 16, sheet: 24, round: 999 } as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
} as const;

export const shadow = {
  card: '0 1px 2px #0f172a0f',
  page: '0 1px 2px #0f172a24, 0 6px 16px #0f172a1a',
  /** Under each of many small pages, where a wide blur would be slow to scroll. */
  paper: '0 0 0 0.5px #0f172a26, 0 1px 2px #0f172a29',
  lifted: '0 12px 28px #0f172a47',
} as const;

export const duration = { quick: 150, calm: 240 } as const;

export const TOUCH_TARGET = 44;
/** Columns of text and forms stop growing here on tablets. */
export const READING_WIDTH = 640;
export const readingColumn = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' } as const;
export const TABLET_WIDTH = 700;
