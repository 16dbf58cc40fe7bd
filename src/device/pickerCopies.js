// The picker hands over a copy of her photo in temporary storage, and a strip often has the patient's name on it.
import {Platform} from 'react-native';
import {Dirs, FileSystem, Util} from 'react-native-file-access';

function whereCopiesGo() {
  return Platform.OS === 'ios'
    ? {folder: `${Util.dirname(Dirs.DocumentDir)}/tmp`, pattern: /\/[\dA-F-]{36}\.(gif|jpg|png)$/}
    : {folder: Dirs.CacheDir, pattern: /\/rn_image_picker_lib_temp_[^/]+$/};
}

/** On Android a file manager can hand over her own file, which isn't ours to delete. */
export async function deleteIfCopy(path) {
  if (whereCopiesGo().pattern.test(path)) {
    await FileSystem.unlink(path);
  }
}

export async function deleteAllCopies() {
  const {folder} = whereCopiesGo();
  const names = await FileSystem.ls(folder);
  await Promise.all(names.map((name) => deleteIfCopy(`${folder}/${name}`)));
}
