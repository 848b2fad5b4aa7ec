import Ionicons from '@expo/vector-icons/Ionicons';

import frauncesSemiBold from '../../assets/fonts/Fraunces_600SemiBold.ttf';
import interRegular from '../../assets/fonts/Inter_400Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';

import { fonts } from './theme';

/** The bundled font files by family name, in the form that `useFonts` takes. */
export const fontAssets = {
  // An icon is blank until its font loads, and the map draws each marker only once.
  ...Ionicons.font,
  [fonts.display]: frauncesSemiBold,
  [fonts.regular]: interRegular,
  [fonts.semiBold]: interSemiBold,
};
