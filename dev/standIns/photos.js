function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A photo of a file or a video's current frame. */
export async function photoOf(source) {
  return require('./canvasPhoto.js').canvasPhoto(await createImageBitmap(source));
}

/** The browser's file chooser is the gallery. */
export function createPreviewPhotos() {
  return {
    async pick() {
      const file = await chooseFile();
      return file && photoOf(file);
    },
  };
}
