import which from 'which';

// The headless shell opens a page in half the time.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** `CHROMIUM_PATH`, else a Chromium on PATH. Undefined leaves it to Playwright's own download. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
  undefined;

export const CHROMIUM_FLAGS = ['--disable-gpu', '--disable-gpu-rasterization', '--enable-unsafe-swiftshader'];
