import type { ElementOf } from '@junk-journal/records';
import type { SkCanvas } from '@shopify/react-native-skia';
import { boxCentre, type Box } from '../geometry/box';
import { placementMatrix } from '../geometry/matrix';
import { circlePath, path, roundedBoxPath } from '../geometry/path-data';
import { pictureFrame, shownPart, type PictureFrame } from '../geometry/picture-frame';
import { alphaMaskOf } from './alpha-mask';
import type { Easel } from './easel';
import { pictureName, type PaintOptions } from './paint-options';
import { SK } from './skia-values';
import { withMatrix } from './surface';

const PHOTO_PAPER = '#fffdf8';
const GUIDE_COLOUR = '#8a7f6d';
const SHADOW = { colour: '#2b1d0e', alpha: 0.3, blur: 4, drop: 3 };

function paintShadow(easel: Easel, canvas: SkCanvas, outline: string): void {
  canvas.save();
  canvas.clipPath(easel.path(outline), SK.difference, false);
  canvas.translate(0, SHADOW.drop);
  easel.draw(canvas, outline, SHADOW);
  canvas.restore();
}

/** Hills and a sun in a frame, the common sign for a picture. */
function pictureSign(window: Box): { path: string; lineWidth: number } {
  const { x, y } = boxCentre(window);
  const unit = Math.min(44, window.width / 5, window.height / 5);
  const frame = { x: x - unit, y: y - 0.8 * unit, width: 2 * unit, height: 1.6 * unit };
  const hills = path`M${x - unit} ${y + 0.5 * unit}l${0.6 * unit} ${-0.6 * unit}l${0.55 * unit} ${0.55 * unit}l${0.3 * unit} ${-0.25 * unit}l${0.55 * unit} ${0.4 * unit}`;
  const sun = circlePath({ x: x + 0.42 * unit, y: y - 0.3 * unit }, 0.16 * unit);
  return { path: roundedBoxPath(frame, unit / 5) + hills + sun, lineWidth: unit / 11 };
}

function paintStandIn(
  easel: Easel,
  canvas: SkCanvas,
  { opening, window }: PictureFrame,
  isSlot: boolean,
): void {
  const sign = pictureSign(window);
  easel.draw(canvas, opening, { colour: GUIDE_COLOUR, alpha: 0.12 });
  if (isSlot) easel.draw(canvas, opening, { colour: GUIDE_COLOUR, alpha: 0.6, lineWidth: 3, dash: 11 });
  easel.draw(canvas, sign.path, {
    colour: GUIDE_COLOUR,
    alpha: isSlot ? 0.7 : 0.3,
    lineWidth: sign.lineWidth,
  });
}

/** The canvas is in page units. */
export function paintPicture(
  easel: Easel,
  canvas: SkCanvas,
  element: ElementOf<'sticker' | 'image'>,
  options: PaintOptions,
): void {
  const { kind, payload } = element;
  const isSlot = !pictureName(payload);
  if (isSlot && !options.guides) return;
  const image = isSlot ? undefined : options.picture?.(payload);
  const frame = pictureFrame(payload);
  const hasPaper = frame.opening !== frame.outline;

  // A cut-out has clear corners, and a square shadow behind it would look wrong.
  const isPhoto = kind === 'image' && image && alphaMaskOf(easel.skia, image).hasSolidCorners();
  const placement = placementMatrix(element);
  withMatrix(canvas, placement, () => {
    if (hasPaper || isPhoto) paintShadow(easel, canvas, frame.outline);
    if (hasPaper) easel.draw(canvas, frame.outline, { colour: PHOTO_PAPER });
    if (!image) paintStandIn(easel, canvas, frame, isSlot);
  });
  if (!image) return;

  canvas.save();
  if (payload.edge === 'torn' || payload.edge === 'circle') easel.clip(canvas, frame.opening, placement);
  image.draw(canvas, shownPart(image, frame.window, payload.crop), frame.window, placement);
  canvas.restore();
}
