// Skia's phone API over its WebAssembly build, so that tests of phone code paint real pixels.
// Use: jest.mock('@shopify/react-native-skia', () => require('@/testing/phone-skia')), and beforeAll(startSkia).
const { makeSurfacesPremultiplied } = require('@junk-journal/canvas');
const {
  ImageFormat,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
} = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const { readFileSync } = require('node:fs');
const { TextDecoder } = require('node:util');

const Skia = {};

async function startSkia() {
  // Expo's own decoder knows only UTF-8, and CanvasKit asks for UTF-16.
  globalThis.TextDecoder = TextDecoder;
  const wasmBinary = readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
  const kit = await require('canvaskit-wasm/bin/full/canvaskit')({ wasmBinary });
  makeSurfacesPremultiplied(kit);
  Object.assign(Skia, JsiSkApi(kit));
}

function createPicture(paint) {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording());
  return recorder.finishRecordingAsPicture();
}

/** The size of an encoded picture or a Skia image, and its colour at a point as RGBA. */
function inspect(picture) {
  const image = picture.readPixels ? picture : Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(picture));
  const onePixel = { width: 1, height: 1, colorType: 4, alphaType: 3 };
  return {
    size: [image.width(), image.height()],
    at: (x, y) => Array.from(image.readPixels(x, y, onePixel)),
  };
}

const VIEWS = ['Canvas', 'Group', 'Image', 'Mask', 'Path', 'Picture', 'Rect'];
const views = Object.fromEntries(VIEWS.map((name) => [name, `Skia${name}`]));

module.exports = {
  Skia,
  ImageFormat,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  createPicture,
  ...views,
  startSkia,
  inspect,
};
