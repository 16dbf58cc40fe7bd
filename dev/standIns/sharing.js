function download(fileName, type, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what the phone would share. A PDF comes as its page, for the browser to print. */
export function createPreviewSharing() {
  return {
    shareText: async ({name, extension, mimeType, text}) => download(`${name}.${extension}`, mimeType, text),
    sharePdf: async ({name, html}) => download(`${name}.html`, 'text/html', html),
  };
}
