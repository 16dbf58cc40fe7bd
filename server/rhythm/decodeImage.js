import sharp from 'sharp';

export const MAX_IMAGE_BYTES = 20_000_000;
const MAX_IMAGE_PIXELS = 50_000_000;

export const IMAGE_TOO_LARGE = {
  error: 'imageTooLarge',
  message: `The picture is over ${MAX_IMAGE_BYTES / 1e6} MB or ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
};
const NOT_AN_IMAGE = {error: 'notAnImage', message: 'The file is not a JPEG or PNG picture.'};
const DAMAGED_IMAGE = {error: 'damagedImage', message: 'The picture is cut short or damaged.'};

const LONGEST_SIDE = 4096;
// Checked here so that sharp's other decoders, such as SVG, never see a user's file.
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

/** A JPEG or PNG file as upright pixels for the analyser, or `{error, message}`. */
export async function decodeImage(bytes) {
  if (bytes.length > MAX_IMAGE_BYTES) {
    return IMAGE_TOO_LARGE;
  }
  if (!SIGNATURES.some((signature) => signature.equals(bytes.subarray(0, signature.length)))) {
    return NOT_AN_IMAGE;
  }
  try {
    // Many phones write JPEGs that draw a harmless warning, on which sharp would fail by default.
    const picture = sharp(bytes, {autoOrient: true, failOn: 'error', limitInputPixels: false});
    const {width, height} = await picture.metadata();
    if (width * height > MAX_IMAGE_PIXELS) {
      return IMAGE_TOO_LARGE;
    }
    const {data, info} = await picture
      .resize(LONGEST_SIDE, LONGEST_SIDE, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});
    return {pixels: data, width: info.width, height: info.height, pixelFormat: 'RGBA'};
  } catch {
    return DAMAGED_IMAGE;
  }
}
