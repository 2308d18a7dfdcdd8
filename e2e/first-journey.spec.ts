import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { newEmail, PASSWORD } from './support/account';
import {
  editorReady,
  expectColour,
  pagePixels,
  pagePoints,
  scaleByHandle,
  shareDiffering,
  takeBrush,
  tapPage,
  turnByHandle,
} from './support/editor';
import { button, expect, openTab, test } from './support/fixtures';
import { choosePhotos } from './support/panels';
import { centreOf, fingersOn } from './support/touch';

const SERVER_FOLDER = fileURLToPath(new URL('../apps/server', import.meta.url));
// `npm run check-install` names an installed command.
const ENTRY = process.env.INSTALLED_COMMAND
  ? [process.env.INSTALLED_COMMAND]
  : ['--import', 'tsx', 'src/main.ts'];

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The server as `npm start` runs it, on a folder of its own. Gives the function that stops it. */
async function startServer(port, dataDir) {
  const env = {
    ...process.env,
    PORT: port,
    HOST: '127.0.0.1',
    DATA_DIR: dataDir,
    DATABASE_URL: undefined,
    DRAW_AHEAD: 'false',
  };
  const server = spawn(process.execPath, ENTRY, {
    cwd: SERVER_FOLDER,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (words) => String(words).includes('is ready') && resolve());
    exited.then(() => reject(new Error('The server stopped before it was ready')));
  });
  return () => (server.kill(), exited);
}

/** As a phone stores it: lying on its side, with a note of which way is up. Upright, blue is above green. */
const phonePhoto = async () => ({
  name: 'IMG_0001.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp(
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="4032" height="3024"><rect width="2016" height="3024" fill="#3366cc"/><rect x="2016" width="2016" height="3024" fill="#44aa55"/></svg>',
    ),
  )
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer(),
});

async function openToday(page) {
  await openTab(page, 'Daily');
  await expect(page.getByTestId('streak-current')).toHaveText('1');
  await page.getByTestId('today-page').tap();
  await editorReady(page);
}

async function decorate(page) {
  const [at, fingers] = [await pagePoints(page), await fingersOn(page)];
  async function arrange(x, y, degrees, factor) {
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByTestId('handle-turn')).toBeVisible();
    await turnByHandle(page, fingers, degrees);
    await scaleByHandle(page, fingers, factor);
    await fingers.drag(await centreOf(page.getByTestId('selection-frame')), at(x, y));
    await tapPage(page, 1060, 1420);
    await expect(page.getByTestId('selection-frame')).toBeHidden();
  }

  await choosePhotos(page, [await phonePhoto()]);
  await expectColour(page, 540, 600, '#3366cc');
  await expectColour(page, 540, 840, '#44aa55');
  await arrange(320, 380, -8, 0.8);

  await button(page, 'Text').tap();
  await page.getByTestId('text-entry').fill('First day');
  await button(page, 'Finish').tap();
  await arrange(760, 200, 10, 1.5);

  await button(page, 'Sticker').tap();
  await page.getByTestId('tile').first().tap();
  await arrange(780, 900, 45, 1.2);

  await takeBrush(page, 'Pen');
  await fingers.drag(at(120, 1100), at(520, 1200));
  await button(page, 'Draw').tap();
  await tapPage(page, 320, 1150);
  await arrange(320, 1150, -30, 1.1);
}

test(
  'a new user decorates today, and finds it after a restart and on a second device',
  { tag: '@editor' },
  async ({ browser, launchOptions }, testInfo) => {
    test.slow();
    const port = await freePort();
    const { viewport, hasTouch, isMobile, serviceWorkers } = testInfo.project.use;
    // Wherever it is about noon, so that the day does not change under the test.
    const offset = new Date().getUTCHours() - 12;
    const timezoneId = `Etc/GMT${offset < 0 ? '' : '+'}${offset}`;
    const profile = {
      viewport,
      hasTouch,
      isMobile,
      serviceWorkers,
      timezoneId,
      baseURL: `http://127.0.0.1:${port}`,
    };
    const launch = () =>
      chromium.launchPersistentContext(testInfo.outputPath('profile'), { ...launchOptions, ...profile });
    const email = newEmail();
    async function enter(page, action) {
      await page.goto('/');
      await page.getByLabel('E-mail').fill(email);
      await page.getByLabel('Password').fill(PASSWORD);
      await button(page, action).tap();
    }

    let stopServer = await startServer(port, testInfo.outputPath('data'));
    let phone = await launch();
    try {
      let page = await phone.newPage();
      await enter(page, 'Create account');
      await openToday(page);
      await decorate(page);
      await expect(button(page, 'Sync: Saved')).toBeVisible();
      const made = await pagePixels(page);
      const expectTheSame = async (other) => {
        await openToday(other);
        await expect
          .poll(async () => shareDiffering(made.data, (await pagePixels(other)).data))
          .toBeLessThan(0.0005);
        await button(other, 'Layers').tap();
        await expect(other.getByTestId('layer-row')).toHaveCount(4);
      };

      await phone.close();
      await stopServer();
      stopServer = await startServer(port, testInfo.outputPath('data'));
      phone = await launch();
      page = await phone.newPage();
      await page.goto('/');
      await expectTheSame(page);

      const tablet = await browser.newPage(profile);
      await enter(tablet, 'Sign in');
      await expectTheSame(tablet);
      await tablet.close();
    } finally {
      await phone.close();
      await stopServer();
    }
  },
);
