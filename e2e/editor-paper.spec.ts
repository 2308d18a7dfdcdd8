import { PAGE_SIZE } from '@junk-journal/records';
import { expectColour, openWith, PLAIN_PAPER, takeBrush } from './support/editor';
import { button, expect, test } from './support/fixtures';
import { tiles } from './support/library';
import { radio, tapAll } from './support/panels';

const tag = '@editor';
const [BLACK, CREAM, MIDNIGHT, CRIMSON] = ['#2f2a26', '#fdfaf3', '#1d2233', '#b3303b'];
const DARK_PAGE = { background: { ...PLAIN_PAPER, colour: MIDNIGHT } };
const ink = (payload) => ({ kind: 'stroke', payload });

test(
  'new ink shows on dark paper, and a brush keeps a colour for each kind of paper',
  { tag },
  async ({ account, device }) => {
    await account.makePremium();
    const { page, saved, at, fingers } = await openWith({ account, device }, [], DARK_PAGE);
    const drawAt = (y) => fingers.place(at(200, y), at(880, y));
    async function choosePaper(name) {
      await button(page, 'Background').tap();
      await radio(page, name).tap();
      await takeBrush(page, 'Pen');
    }

    await takeBrush(page, 'Highlighter');
    await drawAt(200);
    await expectColour(page, 540, 200, '#7e763c');
    await takeBrush(page, 'Pen');
    await drawAt(400);
    await radio(page, 'Crimson').tap();
    await choosePaper('White');
    await drawAt(500);
    await choosePaper('Slate');
    await drawAt(600);
    await choosePaper('White');
    await takeBrush(page, 'Highlighter');
    await drawAt(700);
    await saved().toMatchObject([
      ink({ size: 44 }),
      ...[CREAM, BLACK, CRIMSON].map((colour) => ink({ brush: 'pen', colour })),
      ink({ brush: 'highlighter', opacity: 1 }),
    ]);
  },
);

test(
  'Background lays a picture over the paper, and new words show on that',
  { tag },
  async ({ account, device }) => {
    const { page, saved } = await openWith({ account, device }, [], DARK_PAGE);
    await tapAll(page, 'Background', 'Picture');
    await tiles(page).first().tap();
    await expect(button(page, 'Change picture')).toBeVisible();
    await takeBrush(page, 'Pen');
    await expect(radio(page, 'Black ink')).toBeChecked();
    await button(page, 'Text').tap();
    await page.getByTestId('text-entry').pressSequentially('On old paper');
    await button(page, 'Finish').tap();
    await saved().toMatchObject([
      { kind: 'image', locked: true, payload: PAGE_SIZE },
      { kind: 'text', payload: { colour: BLACK } },
    ]);

    await tapAll(page, 'Background', 'Back to plain paper');
    await expect(radio(page, 'Midnight')).toBeChecked();
    await saved().toMatchObject([{ kind: 'text' }]);
  },
);
