import notoColorEmoji from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf';
import notoNaskhArabic from '@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf';
import notoSans from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import notoSansDevanagari from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import notoSansHebrew from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf';
import notoSansJp from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import notoSansKr from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf';
import notoSansSc from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import notoSansThai from '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf';
import type { FallbackFont } from '@junk-journal/canvas';

/** Skia sees no system fonts in a browser. These stay on our server until a text needs one. */
export const FALLBACK_FONT_FILES: Record<FallbackFont, number> = {
  'noto-sans': notoSans,
  'noto-naskh-arabic': notoNaskhArabic,
  'noto-sans-hebrew': notoSansHebrew,
  'noto-sans-devanagari': notoSansDevanagari,
  'noto-sans-thai': notoSansThai,
  'noto-color-emoji': notoColorEmoji,
  'noto-sans-jp': notoSansJp,
  'noto-sans-sc': notoSansSc,
  'noto-sans-kr': notoSansKr,
};
