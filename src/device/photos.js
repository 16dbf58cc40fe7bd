import {deleteAllCopies} from './pickerCopies.js';

export function createPhotos() {
  // One is left behind if the app was killed as she chose it. Should this fail, the next launch tries again.
  deleteAllCopies().catch(() => {});

  return {
    /** A photo from the gallery (see toPhoto.js), or null if she chose none. Rejects a file that isn't a picture. */
    pick: () => require('./pickPhoto.js').pickPhoto(),
  };
}
