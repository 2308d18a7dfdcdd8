import {
  canvasShowing,
  PAGE_BOX,
  pictureFromImage,
  pictureName,
  withSurface,
  type DecodedPicture,
  type PictureSource,
  type Size,
} from '@junk-journal/canvas';
import { loadNodePainter } from '@junk-journal/canvas/node';
import type { Background, PageElement } from '@junk-journal/records';

interface PageToPaint {
  background: Background;
  elements: PageElement[];
  /** Encoded pictures, by `pictureName`. */
  files: Map<string | undefined, Uint8Array>;
  size: Size;
}

/** The page as PNG, with its guides. */
export async function paintPage({ background, elements, files, size }: PageToPaint): Promise<Uint8Array> {
  const painter = await loadNodePainter(elements);
  const { skia } = painter;
  const pictures = new Map<string | undefined, DecodedPicture>();
  try {
    for (const [name, file] of files) {
      const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(file));
      if (image) pictures.set(name, pictureFromImage(skia, image));
    }
    return await withSurface(skia, size, (surface) => {
      const options = { guides: true, picture: (source: PictureSource) => pictures.get(pictureName(source)) };
      painter.paintPage(canvasShowing(surface, PAGE_BOX), { background, elements }, options);
      const snapshot = surface.makeImageSnapshot();
      const bytes = snapshot.encodeToBytes();
      snapshot.dispose();
      return bytes;
    });
  } finally {
    for (const picture of pictures.values()) picture.dispose();
  }
}
