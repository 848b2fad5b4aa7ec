import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../styles/theme';
import type { IconName } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';

const WIDTH = 264;
const HEIGHT = 140;

// Left to right: the clock tower, terraces, St Paul's dome and the Shard.
const SKYLINE =
  'M4 124v-18h12V58h-2V44h3l7-22 7 22h3v14h-2v40h12V88l9-8 9 8v10h16v26z' +
  'M182 124V96h8V84h3a16 16 0 0 1 13-20v-8l2-7 2 7v8a16 16 0 0 1 13 20h3v12h6l12-74 3 10 2-4 11 96z';
const WINDOWS = 'M24 68v8m0 6v8M50 96v5m6-5v5m10 5v5m6-5v5M199 89v9m6-9v9m6-9v9m6-9v9M245 58v56';
const RIVER = 'M2 124h260M30 132h44m12 0h18m66 0h52M62 138h30m96 0h22';

/** An icon on a gradient disc in front of London's skyline. */
export function Illustration({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={styles.skyline}>
        <Circle cx={62} cy={34} r={11} fill={colors.sun} />
        <Path d={SKYLINE} fill={colors.skyline} />
        <Circle cx={24} cy={52} r={5} fill={colors.sun} />
        <G strokeWidth={2} strokeLinecap="round">
          <Path d={WINDOWS} stroke={colors.background} />
          <Path d={RIVER} stroke={colors.skyline} />
        </G>
      </Svg>
      <IconDisc icon={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', justifyContent: 'center', width: WIDTH, height: HEIGHT },
  skyline: { position: 'absolute' },
});
