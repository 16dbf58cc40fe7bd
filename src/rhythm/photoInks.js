// A photo looks the same in both themes. These stand out from pink paper, black ink and a dark monitor alike.
export const PHOTO_INKS = {
  trace: '#0a84ff',
  pr: '#12a150',
  qrs: '#a352f5',
  qt: '#d97706',
  frame: '#ffffff',
  shade: 'rgba(0, 0, 0, 0.65)',
  unlit: '#000000',
};
