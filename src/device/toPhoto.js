import {Buffer} from 'buffer';
import {Images} from 'react-native-nitro-image';
import {BEST_LONG_SIDE} from '../../common/rhythm/analyze.js';

const JPEG_QUALITY = 90;
// Stretched to make a page. The library's own fill colour needs Android 8.
const WHITE_DOT = {buffer: new Uint8Array(4).fill(255).buffer, width: 1, height: 1, pixelFormat: 'RGBA'};

// Only pixels survive a redraw, so metadata goes. It is also when iOS applies a photo's rotation.
async function redraw(source) {
  const scale = Math.min(1, BEST_LONG_SIDE / Math.max(source.width, source.height));
  const [width, height] = [Math.round(source.width * scale), Math.round(source.height * scale)];
  // Without a white page behind it, a transparent picture would come out black.
  const page = await Images.loadFromRawPixelData(WHITE_DOT).resizeAsync(width, height);
  return page.renderIntoAsync(await source.resizeAsync(width, height), 0, 0, width, height);
}

/**
 * Makes the app's photo from a nitro-image. It is upright, has no metadata, and is held in memory alone.
 * `jpeg` is an ArrayBuffer, `crop` takes edges in pixels, and `toImage` gives what the analyser reads.
 */
export async function toPhoto(source) {
  const image = await redraw(source);
  const {buffer: jpeg} = await image.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
  return {
    width: image.width,
    height: image.height,
    jpeg,
    uri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`,
    crop: async ({left, top, right, bottom}) => toPhoto(await image.cropAsync(left, top, right, bottom)),
    async toImage() {
      const {buffer, width, height, pixelFormat} = await image.toRawPixelDataAsync();
      return {pixels: new Uint8Array(buffer), width, height, pixelFormat};
    },
  };
}
