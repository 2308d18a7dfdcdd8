/** Stated bounds on input. Each sits above real use; past one, the input is refused. */
export const LIMITS = {
  freeJournals: 3,
  freePagesPerJournal: 30,
  pagesPerJournal: 20_000,
  elementsPerPage: 300,
  /** Twice the editor's limit, so that two devices' full pages still merge. */
  mergedElementsPerPage: 600,
  strokePoints: 5_000,
  textLength: 5_000,
  titleLength: 60,
  tagLength: 30,
  tagsPerItem: 30,
  folders: 200,
  minScale: 0.1,
  maxScale: 10,
  minBrushSize: 1,
  maxBrushSize: 60,
  imageLongEdge: 2048,
  changesPerPush: 500,
  pushBytes: 2_000_000,
  daysInBin: 30,
} as const;

export const PAGE_SIZE = { width: 1080, height: 1440 } as const;
