import type {
  AlphaType,
  BlendMode,
  BlurStyle,
  ClipOp,
  ColorType,
  FillType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

interface SkiaValues {
  modulate: BlendMode.Modulate;
  multiply: BlendMode.Multiply;
  stroke: PaintStyle.Stroke;
  roundCap: StrokeCap.Round;
  roundJoin: StrokeJoin.Round;
  move: PathVerb.Move;
  line: PathVerb.Line;
  evenOdd: FillType.EvenOdd;
  intersect: ClipOp.Intersect;
  difference: ClipOp.Difference;
  normalBlur: BlurStyle.Normal;
  repeat: TileMode.Repeat;
  nearest: FilterMode.Nearest;
  linear: FilterMode.Linear;
  noMipmap: MipmapMode.None;
  nearestMipmap: MipmapMode.Nearest;
  alphaOnly: ColorType.Alpha_8;
  rgba: ColorType.RGBA_8888;
  premultiplied: AlphaType.Premul;
  unpremultiplied: AlphaType.Unpremul;
  left: TextAlign.Left;
  right: TextAlign.Right;
  center: TextAlign.Center;
  rtl: TextDirection.RTL;
  ltr: TextDirection.LTR;
}

/** Skia's enums cannot be imported without starting it. The compiler checks each number against its member. */
export const SK: SkiaValues = {
  modulate: 13,
  multiply: 24,
  stroke: 1,
  roundCap: 1,
  roundJoin: 1,
  move: 0,
  line: 1,
  evenOdd: 1,
  intersect: 1,
  difference: 0,
  normalBlur: 0,
  repeat: 1,
  nearest: 0,
  linear: 1,
  noMipmap: 0,
  nearestMipmap: 1,
  alphaOnly: 1,
  rgba: 4,
  premultiplied: 2,
  unpremultiplied: 3,
  left: 0,
  right: 1,
  center: 2,
  rtl: 0,
  ltr: 1,
};

/** For mask filters and paragraph builders, which a browser must dispose of and a phone has no method for. */
export function disposeWherePossible(made: object | null): void {
  (made as { dispose?: () => void } | null)?.dispose?.();
}
