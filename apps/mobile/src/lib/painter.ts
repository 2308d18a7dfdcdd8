import { fontsNeeded, Painter, type FontFamily, type Size } from '@junk-journal/canvas';
import type { ElementContent, TextPayload } from '@junk-journal/records';
import { readBundledFile } from './bundled-file';
import { FONT_FILES } from './fonts';
import { FALLBACK_FONT_FILES } from './fonts-fallback';
import { loadSkia } from './skia';

const FILES: Partial<Record<FontFamily, number>> = { ...FONT_FILES, ...FALLBACK_FONT_FILES };

let starting: Promise<Painter> | undefined;
const fontLoads = new Map<FontFamily, Promise<boolean>>();
const loadedFonts = new Set<FontFamily>();

/** The app's one painter. Skia starts at the first call; after a failure, the next call tries again. */
export function loadPainter(): Promise<Painter> {
  return (starting ??= loadSkia().then(
    (skia) => new Painter(skia),
    (error: unknown) => {
      starting = undefined;
      throw new Error('The painting tools have not loaded. Go online and try again', { cause: error });
    },
  ));
}

/** False where the font cannot be reached just now. */
export function loadFont(family: FontFamily): Promise<boolean> {
  const file = FILES[family];
  if (file === undefined) return Promise.resolve(true);
  const load =
    fontLoads.get(family) ??
    Promise.all([loadPainter(), readBundledFile(file)])
      .then(([painter, bytes]) => {
        painter.addFont(family, bytes);
        loadedFonts.add(family);
        return true;
      })
      .catch(() => {
        fontLoads.delete(family);
        return false;
      });
  fontLoads.set(family, load);
  return load;
}

/** Waits for the bundled fonts that these need, but not for a large fallback. Gives those still missing. */
export async function prepareFonts(contents: readonly ElementContent[]): Promise<FontFamily[]> {
  const needed = fontsNeeded(contents).filter((family) => family in FILES);
  await Promise.all(needed.filter((family) => family in FONT_FILES).map(loadFont));
  return needed.filter((family) => !loadedFonts.has(family));
}

/** Starts Skia and loads the ten fonts ahead of need, so that they are there if the connection goes. */
export async function warmUpPainter(): Promise<void> {
  await Promise.all((Object.keys(FONT_FILES) as FontFamily[]).map(loadFont));
}

/** The width and height to store in a text's payload, once its fonts are here. */
export async function measureText(payload: Omit<TextPayload, 'height'>): Promise<Size> {
  await Promise.all(fontsNeeded([{ kind: 'text', payload: { ...payload, height: 1 } }]).map(loadFont));
  return (await loadPainter()).measureText(payload);
}
