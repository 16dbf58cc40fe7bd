import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {decodeImage, MAX_IMAGE_BYTES} from './decodeImage.js';

function picture(background = 'red', width = 300, height = 200) {
  return sharp({create: {width, height, channels: 4, background}});
}

async function firstPixel(file) {
  const {pixels, width, height} = await decodeImage(await file.toBuffer());
  assert.equal(pixels.length, 4 * width * height);
  return [...pixels.subarray(0, 4)];
}

test('a picture is turned as its EXIF tag says', async () => {
  const {width, height} = await decodeImage(await picture().withMetadata({orientation: 6}).jpeg().toBuffer());
  assert.deepEqual([width, height], [200, 300]);
});

test('a transparent background becomes white paper', async () => {
  assert.deepEqual(await firstPixel(picture('#00000000').png()), [255, 255, 255, 255]);
});

test('a 16-bit grey picture gives four bytes a pixel', async () => {
  assert.deepEqual(await firstPixel(picture('black').toColourspace('grey16').png()), [0, 0, 0, 255]);
});

for (const format of ['jpeg', 'png']) {
  test(`a ${format} file that is cut short is refused`, async () => {
    const bytes = await picture().toFormat(format).toBuffer();
    assert.equal((await decodeImage(bytes.subarray(0, Math.floor(0.8 * bytes.length)))).error, 'damagedImage');
  });
}

test('a file that is neither JPEG nor PNG is refused', async () => {
  assert.equal((await decodeImage(Buffer.from('<svg width="9" height="9"/>'))).error, 'notAnImage');
});

test('a file of too many bytes is refused', async () => {
  assert.equal((await decodeImage(Buffer.alloc(MAX_IMAGE_BYTES + 1))).error, 'imageTooLarge');
});

test('too many pixels are refused from the header alone', async () => {
  const bytes = await picture().jpeg().toBuffer();
  const frame = bytes.indexOf('ffc0', 0, 'hex');
  bytes.writeUInt16BE(9000, frame + 5);
  bytes.writeUInt16BE(9000, frame + 7);
  assert.equal((await decodeImage(bytes)).error, 'imageTooLarge');
});
