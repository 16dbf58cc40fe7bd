function cropImage(image, {left, top, right, bottom}) {
  const [width, height] = [right - left, bottom - top];
  const pixels = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 4 * ((top + row) * image.width + left);
    pixels.set(image.pixels.subarray(start, start + 4 * width), 4 * row * width);
  }
  return {pixels, width, height};
}

/** A photo of an RGBA image. Its `jpeg` is just its size in words, which shows what was sent. */
export function testPhoto(image) {
  const {width, height} = image;
  return {
    width,
    height,
    uri: 'data:image/jpeg;base64,',
    jpeg: `JPEG of ${width} by ${height}`,
    crop: async (edges) => testPhoto(cropImage(image, edges)),
    toImage: async () => image,
  };
}

/** She picks the image in `chosen`, or nothing while it is null. */
export function createTestPhotos() {
  const photos = {chosen: null, pick: async () => photos.chosen && testPhoto(photos.chosen)};
  return photos;
}
