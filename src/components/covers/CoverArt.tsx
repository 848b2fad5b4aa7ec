import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { VenueCategory } from '../../api/types';

import { getCoverVariant } from './coverVariant';

interface CoverArtProps {
  category: VenueCategory;
  /** The listing's id, which selects the scene, palette and composition. */
  id: string;
}

/** The drawn picture of a listing without a photo. It fills its parent. */
export const CoverArt = memo(function CoverArt({ category, id }: CoverArtProps) {
  const gradientId = useId();
  const { Scene, palette, isMirrored, offset } = getCoverVariant(category, id);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.top} />
          <Stop offset="1" stopColor={palette.bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={260} fill={`url(#${gradientId})`} />
      <G transform={isMirrored ? 'matrix(-1 0 0 1 390 0)' : undefined}>
        <Scene palette={palette} offset={offset} />
      </G>
    </Svg>
  );
});
