import { postRequest } from '@junk-journal/backend-client';
import { templateIdOf } from '@junk-journal/catalogue';
import { editorReady } from './support/editor';
import { button, expect, openTab, test } from './support/fixtures';
import { journalOf, numberedPages } from './support/journals';
import { clippedParts, enlargeText, seriousFindings } from './support/legibility';

const DISPLAYS = {
  'a 320 px phone': { viewport: { width: 320, height: 568 }, axe: true },
  'a dark tablet': { viewport: { width: 1024, height: 768 }, colorScheme: 'dark', axe: true },
  'large text': { viewport: { width: 390, height: 844 }, textScale: 1.5 },
};

const tap = (name) => (page) => button(page, name).first().tap();
const tab = (name) => (page) => openTab(page, name);
const close = (page) => page.keyboard.press('Escape');

/** Each screen, the steps to it from the one before, and words that show that it has arrived. */
const tourOf = (journalId) => [
  ['Daily', [(page) => page.goto('/daily')], 'Best streak'],
  ['Library', [tab('Library')], 'Lisbon'],
  ['New journal', [tap('New journal')], 'Gradient'],
  ['Collection', [close, tab('Collection')], 'Popular'],
  ['Favourites', [tab('Favourites')], 'Favourites'],
  ['Settings', [tap('Settings')], 'Appearance'],
  ['Credits', [tap('Credits')], 'Noto Emoji'],
  ['Paywall', [close, tap('See Premium')], 'Test store'],
  ['Community', [tap('Back'), tap(/^Community/)], 'Most votes'],
  ['Request', [tap('Request')], 'Details'],
  ['Recently deleted', [close, tap('Back'), tap('Recently deleted')], 'Recently deleted'],
  ['Template', [(page) => page.goto(`/template/${templateIdOf('habit-tracker')}`)], 'Import'],
  ['Not synced', [(page) => page.goto('/not-synced')], /synced|saved/i],
  ['Journal', [(page) => page.goto(`/journal/${journalId}`)], 'Lisbon'],
  ['3D', [tab('3D')], 'Lisbon'],
  ['Grid', [tab('Grid')], 'Lisbon'],
  ['Add page', [tap('Add page')], 'Blank'],
  ['Editor', [close, (page) => page.getByTestId('grid-page').first().tap(), editorReady], 'Done'],
  ['Draw', [tap('Draw')], 'Opacity'],
  ['Background', [tap('Background')], 'Spacing'],
  ['Layers', [tap('Layers')], 'Layers'],
  ['Stickers', [close, tap('Sticker')], 'Washi tape'],
  ['Export', [close, tap('Page menu'), tap('Export')], 'Share PNG'],
  [
    'Onboarding',
    [(page) => page.evaluate(() => localStorage.clear()), (page) => page.goto('/')],
    'Create account',
  ],
  ['Reset', [tap('Forgot your login?')], 'Send code'],
];

for (const [display, { axe, textScale, ...options }] of Object.entries(DISPLAYS)) {
  test(`every screen is whole and accessible with ${display}`, async ({ account, device }) => {
    test.slow();
    const journal = journalOf(account.user.id, 'Lisbon', numberedPages(3));
    await account.seed(journal.edits);
    await postRequest(account.backend.request, { title: 'Pockets that open', body: 'For tickets' });
    const page = await device({ reducedMotion: 'reduce', ...options });
    if (textScale) await enlargeText(page, textScale);

    for (const [screen, steps, arrival] of tourOf(journal.id)) {
      for (const step of steps) await step(page);
      await page.getByText(arrival).filter({ visible: true }).last().waitFor();
      const found = [...(await clippedParts(page)), ...(axe ? await seriousFindings(page) : [])];
      expect.soft(found, screen).toEqual([]);
    }
  });
}
