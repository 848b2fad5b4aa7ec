import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { radii, sizes, useTheme } from '../../styles/theme';
import { BrandGradient } from '../primitives/BrandGradient';
import { Icon, type IconName } from '../primitives/Icon';

const WIDTH = 264;
const HEIGHT = 128;

// Left to right: the clock tower, terraces, St Paul's dome and the Shard.
const SKYLINE =
  'M4 124v-18h12V58h-2V44h3l7-22 7 22h3v14h-2v40h12V88l9-8 9 8v10h16v26z' +
  'M182 124V96h8V84h3a16 16 0 0 1 13-20v-8l2-7 2 7v8a16 16 0 0 1 13 20h3v12h6l12-74 3 10 2-4 11 96z';

/** An icon on a gradient disc in front of London's skyline. */
export function Illustration({ icon }: { icon: IconName }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={styles.skyline}>
        <Path d={SKYLINE} fill={colors.surfaceMuted} />
        <Circle cx={24} cy={52} r={5} fill={colors.background} />
        <Circle cx={66} cy={30} r={9} fill={tones.warning.tint} />
        <Path d="M2 124h260" stroke={colors.surfaceMuted} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <BrandGradient style={styles.disc}>
        <Icon name={icon} size="xl" />
      </BrandGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: WIDTH,
    height: HEIGHT,
  },
  skyline: { position: 'absolute' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.illustration,
    height: sizes.illustration,
    borderRadius: radii.pill,
  },
});
