import type { TextPayload } from '@junk-journal/records';
import type { SkParagraph, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { inkColour } from './colour';
import { familiesFor, isRightToLeft, type FontFamily } from './fonts';
import { disposeWherePossible, SK, type SkiaApi } from './skia-values';

/** The distance between lines, as a share of the font size, in every font. */
export const TEXT_LINE_HEIGHT = 1.3;

export type Lettering = Pick<TextPayload, 'text' | 'font' | 'size' | 'colour' | 'align'> & { alpha?: number };

/** Holds the fonts, and shapes each text once. */
export class Typesetter {
  private readonly fonts: SkTypefaceFontProvider;
  private readonly paragraphs = new LRUCache<string, SkParagraph>({
    max: 600,
    maxSize: 200_000,
    sizeCalculation: (_, key) => key.length,
    dispose: (paragraph) => paragraph.dispose(),
  });

  constructor(private readonly skia: SkiaApi) {
    this.fonts = skia.TypefaceFontProvider.Make();
  }

  addFont(family: FontFamily, bytes: Uint8Array): void {
    const typeface = this.skia.Typeface.MakeFreeTypeFaceFromData(this.skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`The font ${family} could not be read`);
    this.fonts.registerFont(typeface, family);
    this.paragraphs.clear();
  }

  /** Cached, and good until the next call. */
  layOut(lettering: Lettering, width: number): SkParagraph {
    const { text, font, size, colour, align, alpha } = lettering;
    const key = [font, size, colour, align, alpha, text].join();
    const paragraph = this.paragraphs.get(key) ?? this.shape(lettering);
    this.paragraphs.set(key, paragraph);
    paragraph.layout(width);
    return paragraph;
  }

  private shape({ text, font, size, colour, align, alpha }: Lettering): SkParagraph {
    const spacing = { fontSize: size, heightMultiplier: TEXT_LINE_HEIGHT, halfLeading: true };
    const builder = this.skia.ParagraphBuilder.Make(
      {
        textAlign: SK[align],
        textDirection: isRightToLeft(text) ? SK.rtl : SK.ltr,
        replaceTabCharacters: true,
        // Keeps the lines evenly spaced when one of them holds an emoji or another script.
        strutStyle: { ...spacing, fontFamilies: [font], strutEnabled: true, forceStrutHeight: true },
      },
      this.fonts,
    );
    builder.pushStyle({ ...spacing, color: inkColour(colour, alpha), fontFamilies: familiesFor(font, text) });
    builder.addText(text.replace(/\r\n?/g, '\n') || ' ');
    const paragraph = builder.build();
    disposeWherePossible(builder);
    return paragraph;
  }
}
