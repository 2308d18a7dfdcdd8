import type { Template, TemplateContent, TemplatePage } from '@junk-journal/records';
import { derivedId } from '@junk-journal/rules';
import { pageOf, type Designs } from './design';
import { JOURNAL_DESIGNS } from './journals';
import { COLLAGES } from './pages/collages';
import { DAILY } from './pages/daily';
import { GRATITUDE } from './pages/gratitude';
import { LISTS } from './pages/lists';
import { LOGS } from './pages/logs';
import { MONTHLY } from './pages/monthly';
import { PHOTOS } from './pages/photos';
import { RECIPES } from './pages/recipes';
import { TRACKERS } from './pages/trackers';
import { TRAVEL } from './pages/travel';
import { WEEKLY } from './pages/weekly';

export type BuiltInTemplate = Readonly<
  Pick<Template, 'id' | 'kind' | 'title' | 'category' | 'isPremium'> & { content: TemplateContent }
>;

const DESIGNS_BY_CATEGORY: Record<string, Designs> = {
  'Daily logs': DAILY,
  Collages: COLLAGES,
  Weeks: WEEKLY,
  Months: MONTHLY,
  Trackers: TRACKERS,
  Photos: PHOTOS,
  Gratitude: GRATITUDE,
  Lists: LISTS,
  'Books and films': LOGS,
  Recipes: RECIPES,
  Travel: TRAVEL,
};

/** The categories of page templates, in the order in which they are browsed. */
export const TEMPLATE_CATEGORIES: readonly string[] = Object.keys(DESIGNS_BY_CATEGORY);

export const JOURNAL_CATEGORY = 'Journals';

export const templateIdOf = (slug: string): string => derivedId('template', slug);

/** Content is laid out on first use, so that launching the app does not pay for it. */
function lazily(listing: Omit<BuiltInTemplate, 'content'>, layOut: () => TemplateContent): BuiltInTemplate {
  let content: TemplateContent | undefined;
  // Not a getter beside a spread: Babel copies those with `Object.assign`, which would call it at once.
  const get = () => (content ??= layOut());
  return Object.defineProperty({ ...listing }, 'content', { enumerable: true, get }) as BuiltInTemplate;
}

const pageTemplates = Object.entries(DESIGNS_BY_CATEGORY).flatMap(([category, designs]) =>
  Object.entries(designs).map(([slug, design]) => {
    const id = templateIdOf(slug);
    return lazily(
      { id, kind: 'page', title: design.title, category, isPremium: design.premium ?? false },
      () => ({ pages: [pageOf(design, id)] }),
    );
  }),
);

function pageNamed(slug: string): TemplatePage {
  const page = builtInTemplate(templateIdOf(slug))?.content.pages[0];
  if (!page) throw new Error(`There is no page template ${slug}`);
  return page;
}

const journalTemplates = Object.entries(JOURNAL_DESIGNS).map(
  ([slug, { title, cover, premium = false, pages }]) =>
    lazily(
      { id: templateIdOf(slug), kind: 'journal', title, category: JOURNAL_CATEGORY, isPremium: premium },
      () => ({
        cover: {
          coverType: 'gradient',
          coverGradient: { stops: cover, angle: 150 },
          coverColour: null,
          coverImageKey: null,
        },
        pages: pages.map(([page, ahead]) => ({ ...pageNamed(page), ahead })),
      }),
    ),
);

/** Date fields and calendars are empty until `elementsFromTemplate` fills them. */
export const BUILT_IN_TEMPLATES: readonly BuiltInTemplate[] = [...pageTemplates, ...journalTemplates];

export const builtInTemplate = (id: string): BuiltInTemplate | undefined =>
  BUILT_IN_TEMPLATES.find((template) => template.id === id);
