import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { opacities, radii, sizes, spacing, useTheme } from '../../styles/theme';
import { Card } from '../layout/Card';

const PULSE_DURATION_MS = 800;

/** Groups placeholder blocks into one pulsing "Loading" element. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(opacities.pressed), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A grey block. Its default size is a line of text. */
export function SkeletonBlock({
  width = '100%',
  height = spacing.lg,
  radius = radii.tag,
}: SkeletonBlockProps) {
  const backgroundColor = useTheme().colors.surfaceMuted;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

interface ListSkeletonProps {
  rowCount?: number;
  /** `thumbnail` matches event rows, and `tile` matches venue rows. */
  leading?: 'thumbnail' | 'tile';
}

/** The placeholder for a list of cards. It has no margins of its own. */
export function ListSkeleton({ rowCount = 5, leading = 'thumbnail' }: ListSkeletonProps) {
  const side = leading === 'thumbnail' ? sizes.thumbnail : sizes.tile.md;
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={side} height={side} radius={radii.tile} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '80%' : '65%'} />
            <SkeletonBlock width="45%" height={spacing.md} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
