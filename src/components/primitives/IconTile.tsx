import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme, type ToneName } from '../../styles/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: keyof typeof sizes.tile;
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'primary', size = 'sm' }: IconTileProps) {
  const { tones } = useTheme();
  const side = sizes.tile[size];
  return (
    <View style={[styles.tile, { width: side, height: side, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
