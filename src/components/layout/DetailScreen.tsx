import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../styles/theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { ListingImage, type ListingPicture } from '../listings/ListingImage';
import { BrandGradient } from '../primitives/BrandGradient';
import { Text } from '../primitives/Text';

import { BackButton, MAX_TITLE_SCALE } from './AppBar';
import { usePageStyle } from './usePageStyle';

/** Keeps the title and the first facts in view on a short phone. */
const MAX_COVER_FRACTION = 0.32;
/** Keeps the bar's `inputRange` ascending in a split-screen window; `interpolate` throws otherwise. */
const MIN_COVER_HEIGHT = 120;

interface DetailScreenProps {
  /** Shown in the app bar once the cover has scrolled away. */
  title: string;
  picture: ListingPicture;
  /** `IconButton`s of the `header` variant. */
  actions?: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  /** The query's `dataUpdatedAt`, for the Offline banner. */
  updatedAt?: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of a venue or event: a cover, a rounded panel over it, and a bar that fades in. */
export function DetailScreen({
  title,
  picture,
  actions,
  footer,
  updatedAt,
  onRefresh,
  children,
}: DetailScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const pageStyle = usePageStyle();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const maxCoverHeight = useWindowDimensions().height * MAX_COVER_FRACTION;
  const coverHeight = Math.max(MIN_COVER_HEIGHT, Math.min(sizes.cover, maxCoverHeight));
  // The bar is opaque by the time the panel reaches it.
  const opacity = scrollOffset.interpolate({
    inputRange: [coverHeight / 3, coverHeight - sizes.touchTarget - radii.sheet],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  const credit = picture.photo?.credit;

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, { paddingTop: top + spacing.sm }]}>
        {/* Keeps the status bar legible on any cover. */}
        <LinearGradient
          colors={[colors.headerButton, colors.scrimEnd]}
          style={[styles.scrim, { height: top * 1.5 }]}
        />
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
          <BrandGradient style={styles.fill} />
        </Animated.View>
        <BackButton />
        <Animated.View aria-hidden style={[styles.fill, { opacity }]}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {title}
          </Text>
        </Animated.View>
        {actions}
      </View>
      <Animated.ScrollView
        style={styles.fill}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
          useNativeDriver: true,
        })}
        refreshControl={
          onRefresh && <PullToRefresh onRefresh={onRefresh} progressViewOffset={top} />
        }
      >
        <ListingImage picture={picture} size="cover" style={{ height: coverHeight + top }} />
        <View style={styles.panel}>
          <OfflineBanner updatedAt={updatedAt} />
          <View style={pageStyle}>
            {children}
            {credit ? (
              <Text variant="meta" color="textSecondary">
                {t('catalog.photoCredit', { credit })}
              </Text>
            ) : null}
          </View>
        </View>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  panel: {
    overflow: 'hidden',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
