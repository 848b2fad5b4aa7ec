import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../styles/theme';

import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';

/** A large icon on a disc of the brand's gradient. */
export function IconDisc({ icon }: { icon: IconName }) {
  return (
    <BrandGradient style={styles.disc}>
      <Icon name={icon} size="xl" />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.illustration,
    height: sizes.illustration,
    borderRadius: radii.pill,
  },
});
