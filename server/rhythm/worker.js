// Runs in a worker thread. The main thread never loads sharp or the analyser.
import sharp from 'sharp';
import {analyze} from '../../common/rhythm/analyze.js';
import {decodeImage} from './decodeImage.js';

// The app sends at most 2000 by 2000. A much larger picture would take more memory than the rest of the server.
const MAX_PIXELS = 4_200_000;
const TOO_MANY_PIXELS = {error: 'imageTooLarge', message: `The picture is over ${MAX_PIXELS / 1e6} megapixels.`};

// sharp would otherwise keep recent pictures in memory, and try its other decoders on a file's header.
sharp.cache(false);
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer']});

async function hasTooManyPixels(file) {
  try {
    const {width, height} = await sharp(file).metadata();
    return width * height > MAX_PIXELS;
  } catch {
    // decodeImage says what is wrong with a file whose header can't be read.
    return false;
  }
}

/** Gives {result}, or the {error, message} of a file that can't be read. */
export async function readPicture(bytes) {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const image = (await hasTooManyPixels(file)) ? TOO_MANY_PIXELS : await decodeImage(file);
  return image.error ? image : {result: {...analyze(image), width: image.width, height: image.height}};
}
