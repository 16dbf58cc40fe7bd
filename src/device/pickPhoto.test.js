import {basename, dirname} from 'node:path';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import {createPhotos} from './photos.js';
import {pickPhoto} from './pickPhoto.js';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache', DocumentDir: '/app/Documents'},
  FileSystem: {},
  Util: require('node:path').posix,
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-nitro-image', () => ({Images: {}}));

const COPY = '/cache/rn_image_picker_lib_temp_1.jpg';
const IOS_COPY = '/app/tmp/0B7E5D1C-3F2A-4C6B-9E8D-1A2B3C4D5E6F.jpg';
const JFIF = 'ffd8' + 'ffe000104a46494600010100000100010000';
const EXIF = 'ffe10022' + '457869660000';
const BIG_ENDIAN_6 = '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000';
const LITTLE_ENDIAN_5 = '49492a0008000000' + '0100' + '120103000100000005000000' + '00000000';

/** A nitro-image whose encoded bytes list what was done to it. */
function image(width, height, done = []) {
  return {
    width,
    height,
    mirrorHorizontallyAsync: async () => image(width, height, [...done, 'mirrored']),
    rotateAsync: async (degrees) => image(height, width, [...done, `turned ${degrees}`]),
    resizeAsync: async (...size) => image(...size, [...done, 'redrawn']),
    renderIntoAsync: async (drawn) => drawn,
    toEncodedImageDataAsync: async () => ({buffer: done.join(', ')}),
  };
}

function galleryOn(os, {path = COPY, fileStart = JFIF, size = [800, 600]} = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  launchImageLibrary.mockResolvedValue({assets: [{uri: `file://${path}`}]});
  FileSystem.readFileChunk = async () => Buffer.from(fileStart, 'hex').toString('base64');
  FileSystem.unlink = jest.fn();
  Images.loadFromFileAsync = async () => image(...size);
  Images.loadFromRawPixelData = ({width, height}) => image(width, height);
}

test.each([
  ['no EXIF', JFIF, 'redrawn'],
  ['big-endian EXIF', JFIF + EXIF + BIG_ENDIAN_6, 'turned 90, redrawn'],
  ['little-endian EXIF', JFIF + EXIF + LITTLE_ENDIAN_5, 'mirrored, turned 270, redrawn'],
])('on Android, a picture with %s is stood upright', async (_name, fileStart, done) => {
  galleryOn('android', {fileStart});
  expect((await pickPhoto()).jpeg).toBe(done);
});

test('on iOS, the redraw alone stands a picture upright', async () => {
  galleryOn('ios', {fileStart: JFIF + EXIF + BIG_ENDIAN_6});
  expect((await pickPhoto()).jpeg).toBe('redrawn');
});

test('a picture that the picker failed to shrink is shrunk', async () => {
  galleryOn('android', {size: [4000, 3000]});
  expect(await pickPhoto()).toMatchObject({width: 2000, height: 1500});
});

test('the picker’s copy is deleted as soon as it is loaded', async () => {
  galleryOn('android');
  await pickPhoto();
  expect(FileSystem.unlink).toHaveBeenCalledWith(COPY);
});

test('the picker’s copy is deleted even if it can’t be loaded', async () => {
  galleryOn('ios', {path: IOS_COPY});
  Images.loadFromFileAsync = () => Promise.reject(new Error('Failed to read image'));
  await expect(pickPhoto()).rejects.toThrow('Failed to read image');
  expect(FileSystem.unlink).toHaveBeenCalledWith(IOS_COPY);
});

test('her own file is never deleted', async () => {
  galleryOn('android', {path: '/storage/emulated/0/DCIM/strip.jpg'});
  await pickPhoto();
  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test.each([
  ['android', COPY],
  ['ios', IOS_COPY],
])('on %s, launch deletes a copy that was left behind, and nothing beside it', async (os, copy) => {
  galleryOn(os);
  FileSystem.ls = async (folder) => (folder === dirname(copy) ? ['ce-log.pdf', basename(copy)] : []);
  createPhotos();
  await waitFor(() => expect(FileSystem.unlink.mock.calls).toEqual([[copy]]));
});
