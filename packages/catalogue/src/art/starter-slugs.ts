const STARTERS = {
  tape: 'gingham-rose daisies-white stars-butter sprigs-forest plain-manila measuring',
  botanicals: 'rose sunflower herb fallen-leaf tulip mushroom',
  animals: 'butterfly honeybee',
  objects: 'old-key camera',
  papers: 'tea-stained old-ledger',
  milestones: '3 7 14 30 100 365',
};

/** What ships inside the app: all free, and enough to make a collage with no connection. */
export const STARTER_SLUGS: ReadonlySet<string> = new Set(
  Object.entries(STARTERS).flatMap(([category, keys]) =>
    keys.split(/\s+/).map((key) => `${category}/${key}`),
  ),
);
