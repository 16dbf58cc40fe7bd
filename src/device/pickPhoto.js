import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import {BEST_LONG_SIDE} from '../../common/rhythm/analyze.js';
import {exifTurn} from './exifTurn.js';
import {deleteIfCopy} from './pickerCopies.js';
import {toPhoto} from './toPhoto.js';

// Both limits and a quality under 1 make the picker encode the picture again, which turns HEIC into JPEG.
const ONE_PHOTO = {mediaType: 'photo', maxWidth: BEST_LONG_SIDE, maxHeight: BEST_LONG_SIDE, quality: 0.9};
const HEADER_BYTES = 128 * 1024;

// Android's decoder ignores EXIF.
async function standUpright(image, path) {
  const fileStart = await FileSystem.readFileChunk(path, 0, HEADER_BYTES, 'base64');
  const {isMirrored, degrees} = exifTurn(Buffer.from(fileStart, 'base64'));
  const unmirrored = isMirrored ? await image.mirrorHorizontallyAsync() : image;
  return degrees === 0 ? unmirrored : unmirrored.rotateAsync(degrees);
}

export async function pickPhoto() {
  const {didCancel, errorCode, assets} = await launchImageLibrary(ONE_PHOTO);
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new Error(`The gallery failed: ${errorCode}`);
  }
  const path = decodeURIComponent(assets[0].uri.replace('file://', ''));
  try {
    const image = await Images.loadFromFileAsync(path);
    return await toPhoto(Platform.OS === 'android' ? await standUpright(image, path) : image);
  } finally {
    await deleteIfCopy(path);
  }
}
