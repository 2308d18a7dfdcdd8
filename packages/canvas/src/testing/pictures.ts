import type {
  ElementContent,
  PageElement,
  PicturePayload,
  ShapePayload,
  StrokePayload,
  StrokePoint,
  TextPayload,
} from '@junk-journal/records';
import { freshElement } from '@junk-journal/rules';
import type { SkCanvas } from '@shopify/react-native-skia';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scaleSize, type Box } from '../geometry';
import { loadNodePainter } from '../node';
import { canvasShowing, inkColour, SK, withSurface, type PaintOptions, type Painter } from '../painter';

export type Rgba = [red: number, green: number, blue: number, alpha: number];

let made = 0;

/** Each lies above the one made before it. */
export function place(
  content: ElementContent,
  fields: Partial<Omit<PageElement, 'kind' | 'payload'>> = {},
): PageElement {
  made += 1;
  return freshElement(content, { id: `element-${made}`, pageId: 'page', x: 0, y: 0, z: made, ...fields });
}

export const stroke = (fields: Pick<StrokePayload, 'brush' | 'points'> & Partial<StrokePayload>) =>
  ({
    kind: 'stroke',
    payload: { colour: '#204080', size: 30, opacity: 1, breaks: [], seed: 7, ...fields },
  }) as const;

export const shape = (fields: Pick<ShapePayload, 'shapeType'> & Partial<ShapePayload>) =>
  ({
    kind: 'shape',
    payload: { width: 160, height: 160, fill: '#ff0000', borderColour: '#000000', borderWidth: 0, ...fields },
  }) as const;

export const text = (fields: Pick<TextPayload, 'text'> & Partial<TextPayload>) =>
  ({
    kind: 'text',
    payload: {
      width: 180,
      height: 60,
      font: 'special-elite',
      size: 40,
      colour: '#000000',
      align: 'left',
      hugsText: false,
      backing: null,
      ...fields,
    },
  }) as const;

export const photo = (fields: Partial<PicturePayload> = {}) =>
  ({ kind: 'image', payload: { width: 160, height: 160, imageKey: 'photo', ...fields } }) as const;

/** Points along a curve given for 0 to 1. */
export const along = (count: number, curve: (share: number) => StrokePoint): StrokePoint[] =>
  Array.from({ length: count }, (_, index) => curve(index / (count - 1)));

const AROUND_ORIGIN: Box = { x: -100, y: -100, width: 200, height: 200 };

interface Setting {
  region?: Box;
  /** A colour to start from instead of clear pixels. */
  ground?: string;
  pixelScale?: number;
  /** With PICTURES_DIR set, the picture is written there under this name, to be looked at. */
  name?: string;
}

export async function capture(
  paint: (canvas: SkCanvas, painter: Painter) => void,
  { region = AROUND_ORIGIN, ground, pixelScale = 1, name }: Setting = {},
) {
  const painter = await loadNodePainter();
  const size = scaleSize(region, pixelScale);
  return withSurface(painter.skia, size, (surface) => {
    const canvas = canvasShowing(surface, region);
    if (ground) canvas.clear(inkColour(ground));
    paint(canvas, painter);
    const image = surface.makeImageSnapshot();
    const folder = process.env.PICTURES_DIR;
    if (name && folder) {
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${name}.png`), image.encodeToBytes());
    }
    const bytes = Uint8Array.from(
      image.readPixels(0, 0, { ...size, colorType: SK.rgba, alphaType: SK.unpremultiplied }) ?? [],
    );
    const at = (x: number, y: number): Rgba => {
      const start =
        (Math.floor((y - region.y) * pixelScale) * size.width + Math.floor((x - region.x) * pixelScale)) * 4;
      return Array.from(bytes.subarray(start, start + 4)) as Rgba;
    };
    const within = ({ x, y, width, height }: Box = region) =>
      Array.from({ length: width * height }, (_, index) =>
        at(x + (index % width), y + Math.floor(index / width)),
      );
    const inked = (box?: Box) => within(box).filter(([, , , alpha]) => alpha > 0).length;
    return { image, bytes, at, within, inked };
  });
}

export async function render(elements: PageElement[], setting: Setting & PaintOptions = {}) {
  await loadNodePainter(elements);
  return capture((canvas, painter) => painter.paintElements(canvas, elements, setting), setting);
}

export const largestDifference = (a: Uint8Array, b: Uint8Array): number =>
  a.reduce((largest, value, index) => Math.max(largest, Math.abs(value - (b[index] ?? 0))), 0);
