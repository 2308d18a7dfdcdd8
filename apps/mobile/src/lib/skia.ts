import type { SkiaApi } from '@junk-journal/canvas';
import { Skia } from '@shopify/react-native-skia';

export const loadSkia = (): Promise<SkiaApi> => Promise.resolve(Skia);
