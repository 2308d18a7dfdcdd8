import {
  canvasShowing,
  imageSizeNeeded,
  isTinting,
  overlapOfBoxes,
  PAGE_BOX,
  paintedBounds,
  pictureOf,
  scaleSize,
  snapToPixels,
  withSurface,
  type Box,
  type PaintPass,
} from '@junk-journal/canvas';
import type { Background, PageElement } from '@junk-journal/records';
import { byStacking } from '@junk-journal/rules';
import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import { pause, type Errand } from './arrivals';
import { loadFont, loadPainter, prepareFonts } from './painter';
import { loadPicture } from './pictures';
import { keepPicture } from './pictures-shelf';
import { disposeOfRaster, encodeSurface, rasterOf, type Encoding, type Raster } from './raster';

/** Painting gives way to touches and scrolling this often, unless it is urgent. */
const SLICE_MS = 6;
const URGENT_SLICE_MS = 60;
const PICTURES_DECODED_AHEAD = 12;

export interface FlattenRequest {
  elements: readonly PageElement[];
  /** Without paper, the result is clear where nothing is painted. */
  background?: Background;
  /** In page units; the whole page unless given. */
  region?: Box;
  /** Pixels for each page unit. */
  pixelScale: number;
  /** Show empty photo slots and text prompts. */
  guides?: boolean;
  /** The user is waiting for this and for nothing else. */
  urgent?: boolean;
  /** Aborting it makes the call reject. */
  signal?: AbortSignal;
}

/** Flattened elements for `FlatLayer` to show. Dispose of it once it is off the screen. */
export interface Flattened {
  /** The region asked for, grown to whole pixels. */
  region: Box;
  body: Raster;
  /** A clear layer's highlighter, to be multiplied with whatever lies below. */
  tint: Raster | null;
  /** One for each font or picture that is not on the device. Placeholders stand in for them. */
  errands: Errand[];
  dispose(): void;
}

const regionOf = ({ region = PAGE_BOX, pixelScale }: FlattenRequest) => snapToPixels(region, pixelScale);

/** Paints a request on a canvas that is set to page units, and gives the errands for what was missing. */
export async function paintRequest(
  canvas: SkCanvas,
  request: FlattenRequest,
  pass: PaintPass = 'whole',
): Promise<Errand[]> {
  const { background, pixelScale, guides, urgent, signal } = request;
  const region = regionOf(request);
  const elements = request.elements
    .filter(
      (element) =>
        (pass !== 'tint' || isTinting(element)) && overlapOfBoxes(paintedBounds([element]), region),
    )
    .sort(byStacking);
  const pictureFor = (element: PageElement) => {
    const picture = pictureOf(element);
    // A damaged file gets a placeholder, like one that has not arrived.
    return (
      picture && loadPicture(picture, imageSizeNeeded(picture, element.scale * pixelScale)).catch(() => null)
    );
  };
  const upcoming = elements.filter(pictureOf);
  upcoming.splice(0, PICTURES_DECODED_AHEAD).forEach((element) => void pictureFor(element));

  const [painter, missingFonts] = await Promise.all([loadPainter(), prepareFonts(elements)]);
  const errands: Errand[] = missingFonts.map((family) => () => loadFont(family));
  let sliceStart = performance.now();
  if (background) painter.paintPaper(canvas, background);

  for (const element of elements) {
    if (performance.now() - sliceStart > (urgent ? URGENT_SLICE_MS : SLICE_MS)) {
      await pause(0);
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new Error('The painting was cancelled');
    const picture = pictureOf(element);
    if (picture) upcoming.splice(0, 1).forEach((next) => void pictureFor(next));
    const image = picture && (await pictureFor(element));
    if (picture && !image)
      errands.push(image === null ? () => Promise.resolve(false) : () => keepPicture(picture));
    painter.paintElement(canvas, element, { picture: () => image ?? undefined, guides, pass });
  }
  return errands;
}

async function paintOnSurface<Result>(
  request: FlattenRequest,
  pass: PaintPass,
  keep: (surface: SkSurface) => Promise<Result>,
): Promise<{ result: Result; errands: Errand[] }> {
  const region = regionOf(request);
  const { skia } = await loadPainter();
  return withSurface(skia, scaleSize(region, request.pixelScale), async (surface) => {
    const errands = await paintRequest(canvasShowing(surface, region), request, pass);
    return { result: await keep(surface), errands };
  });
}

/** Never waits for the network: see `errands`. */
export async function flatten(request: FlattenRequest): Promise<Flattened> {
  const needsTint = !request.background && request.elements.some(isTinting);
  const tint = needsTint ? (await paintOnSurface(request, 'tint', rasterOf)).result : null;
  try {
    const { result: body, errands } = await paintOnSurface(request, needsTint ? 'body' : 'whole', rasterOf);
    const dispose = () => [body, tint].forEach((raster) => raster && disposeOfRaster(raster));
    return { region: regionOf(request), body, tint, errands, dispose };
  } catch (error) {
    if (tint) disposeOfRaster(tint);
    throw error;
  }
}

export async function flattenToBytes(
  request: FlattenRequest,
  encoding: Encoding,
): Promise<{ bytes: Uint8Array; errands: Errand[] }> {
  const { result, errands } = await paintOnSurface(request, 'whole', (surface) =>
    encodeSurface(surface, encoding),
  );
  return { bytes: result, errands };
}
