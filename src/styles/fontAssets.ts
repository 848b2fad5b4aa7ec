import frauncesSemiBold from '../../assets/fonts/Fraunces_600SemiBold.ttf';
import interRegular from '../../assets/fonts/Inter_400Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';

import { fonts } from './theme';

/** The bundled font files by family name, in the form that `useFonts` takes. */
export const fontAssets = {
  [fonts.display]: frauncesSemiBold,
  [fonts.regular]: interRegular,
  [fonts.semiBold]: interSemiBold,
};
