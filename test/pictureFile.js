import sharp from 'sharp';

/** The bytes of a 'png' or 'jpeg' file of an RGBA image. */
export function pictureFile({pixels, width, height}, format = 'jpeg') {
  return sharp(pixels, {raw: {width, height, channels: 4}})
    .toFormat(format)
    .toBuffer();
}
