import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Event } from '../../api/types';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../styles/theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { ListingImage, type ListingPicture } from '../listings/ListingImage';
import { SeriesRow } from '../listings/SeriesRow';
import { BrandGradient } from '../primitives/BrandGradient';
import { Text } from '../primitives/Text';

import { BackButton, MAX_TITLE_SCALE } from './AppBar';

/** Keeps the title and the first facts in view on a short phone. */
const MAX_COVER_FRACTION = 0.32;
/** Keeps the bar's `inputRange` ascending in a split-screen window; `interpolate` throws otherwise. */
const MIN_COVER_HEIGHT = 120;

interface EventSection {
  key: string;
  header: ReactNode;
  data: Event[];
}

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
  /** A venue's events, virtualised below `children`. */
  sections?: EventSection[];
  /** The content below `sections`. */
  listFooter?: ReactNode;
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
  sections = [],
  listFooter,
}: DetailScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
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
      <Animated.SectionList<Event, EventSection>
        style={styles.fill}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
          useNativeDriver: true,
        })}
        refreshControl={
          onRefresh && <PullToRefresh onRefresh={onRefresh} progressViewOffset={top} />
        }
        ListHeaderComponent={
          <>
            <ListingImage picture={picture} size="cover" style={{ height: coverHeight + top }} />
            <View style={styles.panel}>
              <OfflineBanner updatedAt={updatedAt} />
              <View style={[styles.block, styles.firstBlock]}>{children}</View>
            </View>
          </>
        }
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => <View style={styles.block}>{section.header}</View>}
        renderItem={({ item }) => (
          <View style={styles.block}>
            <SeriesRow event={item} showVenue={false} />
          </View>
        )}
        ListFooterComponent={
          <View style={[styles.block, { paddingBottom: spacing.md + bottom }]}>
            {listFooter}
            {credit ? (
              <Text variant="meta" color="textSecondary">
                {t('catalog.photoCredit', { credit })}
              </Text>
            ) : null}
          </View>
        }
      />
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
  block: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  firstBlock: { paddingTop: spacing.lg },
  panel: {
    overflow: 'hidden',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
