import { FONTS, type ElementContent } from '@junk-journal/records';
import type { CanvasKit } from 'canvaskit-wasm';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fontsNeeded, makeSurfacesPremultiplied, Painter, type FontFamily, type SkiaApi } from './painter';

const require = createRequire(import.meta.url);

const FILE_NAMES: Record<FontFamily, string> = {
  caveat: 'Caveat',
  'patrick-hand': 'PatrickHand',
  'la-belle-aurore': 'LaBelleAurore',
  'great-vibes': 'GreatVibes',
  'special-elite': 'SpecialElite',
  'eb-garamond': 'EBGaramond',
  'im-fell-english-sc': 'IMFellEnglishSC',
  rye: 'Rye',
  'permanent-marker': 'PermanentMarker',
  'share-tech-mono': 'ShareTechMono',
  'noto-sans': 'NotoSans',
  'noto-naskh-arabic': 'NotoNaskhArabic',
  'noto-sans-hebrew': 'NotoSansHebrew',
  'noto-sans-devanagari': 'NotoSansDevanagari',
  'noto-sans-thai': 'NotoSansThai',
  'noto-color-emoji': 'NotoColorEmoji',
  'noto-sans-jp': 'NotoSansJP',
  'noto-sans-sc': 'NotoSansSC',
  'noto-sans-kr': 'NotoSansKR',
};

const added = new Set<FontFamily>();
let starting: Promise<Painter> | undefined;

async function startPainter(): Promise<Painter> {
  // The package's root needs React Native, so only its web half is loaded.
  const { LoadSkiaWeb } = require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb') as {
    LoadSkiaWeb: () => Promise<void>;
  };
  await LoadSkiaWeb();
  makeSurfacesPremultiplied((globalThis as unknown as { CanvasKit: CanvasKit }).CanvasKit);
  const { Skia } = require('@shopify/react-native-skia/lib/commonjs/skia/Skia.web') as { Skia: SkiaApi };
  return new Painter(Skia);
}

/** The process's painter, with the ten fonts and whichever fallbacks `contents` need. */
export async function loadNodePainter(contents: readonly ElementContent[] = []): Promise<Painter> {
  const painter = await (starting ??= startPainter());
  for (const family of [...FONTS, ...fontsNeeded(contents)]) {
    if (added.has(family)) continue;
    const file = `@expo-google-fonts/${family}/400Regular/${FILE_NAMES[family]}_400Regular.ttf`;
    painter.addFont(family, readFileSync(require.resolve(file)));
    added.add(family);
  }
  return painter;
}
