import {BEST_LONG_SIDE} from '../../common/rhythm/analyze.js';

/** The app's photo, from an ImageBitmap. */
export async function canvasPhoto(bitmap) {
  const scale = Math.min(1, BEST_LONG_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.round(bitmap.width * scale), Math.round(bitmap.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  const uri = canvas.toDataURL('image/jpeg', 0.9);

  return {
    width,
    height,
    uri,
    jpeg: await (await fetch(uri)).arrayBuffer(),
    crop: ({left, top, right, bottom}) =>
      createImageBitmap(canvas, left, top, right - left, bottom - top).then(canvasPhoto),
    toImage: async () => ({
      pixels: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
      width,
      height,
    }),
  };
}
