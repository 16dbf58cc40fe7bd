export const LOOPBACK = '127.0.0.1';

/** Every port follows from the preview's, so that a second copy needs only another PREVIEW_PORT. */
export function portsFrom(previewPort) {
  const preview = Number(previewPort);
  return {preview, metro: preview + 1, api: preview + 2, smtp: preview + 4, inbox: preview + 6};
}

export const PORTS = portsFrom(process.env.PREVIEW_PORT || 8080);
