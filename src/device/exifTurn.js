const JPEG_START = 0xffd8;
const EXIF_SEGMENT = 0xffe1;
const EXIF_HEADER = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

const UPRIGHT = {isMirrored: false, degrees: 0};
const TURNS = {
  2: {isMirrored: true, degrees: 0},
  3: {isMirrored: false, degrees: 180},
  4: {isMirrored: true, degrees: 180},
  5: {isMirrored: true, degrees: 270},
  6: {isMirrored: false, degrees: 90},
  7: {isMirrored: true, degrees: 90},
  8: {isMirrored: false, degrees: 270},
};

// A segment is a marker, a length that counts its own two bytes, and a body.
function findExif(jpeg) {
  for (let at = 2; at + 4 <= jpeg.length && jpeg[at] === 0xff; at += 2 + jpeg.readUInt16BE(at + 2)) {
    const start = at + 4 + EXIF_HEADER.length;
    if (jpeg.readUInt16BE(at) === EXIF_SEGMENT && jpeg.toString('latin1', at + 4, start) === EXIF_HEADER) {
      return new DataView(jpeg.buffer, jpeg.byteOffset + start, jpeg.length - start);
    }
  }
  return null;
}

function orientationIn(exif) {
  const isLittleEndian = exif.getUint8(0) === 'I'.charCodeAt(0);
  const directory = exif.getUint32(4, isLittleEndian);
  const count = exif.getUint16(directory, isLittleEndian);
  const entries = Array.from({length: count}, (_, index) => directory + 2 + index * ENTRY_BYTES);
  const entry = entries.find((at) => exif.getUint16(at, isLittleEndian) === ORIENTATION_TAG);
  return entry && exif.getUint16(entry + 8, isLittleEndian);
}

/** How to stand a picture upright, from a Buffer of its file's start: mirror it first, then turn it clockwise. */
export function exifTurn(fileStart) {
  const exif = fileStart.readUInt16BE(0) === JPEG_START && findExif(fileStart);
  return (exif && TURNS[orientationIn(exif)]) || UPRIGHT;
}
