import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import bold from '../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf';
import regular from '../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf';
import semiBold from '../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf';

const FONTS = {
  'AtkinsonHyperlegibleNext-Regular': regular,
  'AtkinsonHyperlegibleNext-SemiBold': semiBold,
  'AtkinsonHyperlegibleNext-Bold': bold,
  MaterialDesignIcons: icons,
};

export async function loadFonts() {
  const faces = Object.entries(FONTS).map(([family, url]) => new FontFace(family, `url(${url})`).load());
  for (const face of await Promise.all(faces)) {
    document.fonts.add(face);
  }
}
