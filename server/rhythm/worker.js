// Reads the picture on its standard input, and prints the outcome. The server never loads sharp or the analyser.
import {buffer} from 'node:stream/consumers';
import sharp from 'sharp';
import {analyze} from '../../common/rhythm/analyze.js';
import {decodeImage} from './decodeImage.js';

// The app sends at most 2000 by 2000. A much larger picture would take more memory than the rest of the server.
const MOST_PIXELS = 4_200_000;
const TOO_MANY_PIXELS = {error: 'imageTooLarge', message: `The picture is over ${MOST_PIXELS / 1e6} megapixels.`};

// sharp would otherwise try its other decoders on a file's header.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer']});

async function hasTooManyPixels(file) {
  try {
    const {width, height} = await sharp(file).metadata();
    return width * height > MOST_PIXELS;
  } catch {
    // decodeImage says what is wrong with a file whose header can't be read.
    return false;
  }
}

/** Gives {result}, or the {error, message} of a file that can't be read. */
async function readPicture(file) {
  const image = (await hasTooManyPixels(file)) ? TOO_MANY_PIXELS : await decodeImage(file);
  return image.error ? image : {result: {...analyze(image), width: image.width, height: image.height}};
}

process.stdout.write(JSON.stringify(await readPicture(await buffer(process.stdin))));
