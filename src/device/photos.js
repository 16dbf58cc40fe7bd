export function createPhotos() {
  return {
    /** A photo from the gallery (see toPhoto.js), or null if she chose none. Rejects a file that isn't a picture. */
    pick: () => require('./pickPhoto.js').pickPhoto(),
  };
}
