import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import type { Pin } from '../../api/types';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { VenueRow } from '../../components/listings/VenueRow';
import { Text } from '../../components/primitives/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../styles/theme';

/** When large text leaves the title less than this, the header's action wraps to its own line. */
const MIN_TITLE_WIDTH = '45%';

/** Fills the collapsed sheet. */
const INITIAL_ROW_COUNT = 4;
/** In list heights. The default of 21 mounts about 80 rows while the sheet slides in. */
const LIST_WINDOW_SIZE = 5;

export interface SheetLayout {
  collapsedHeight: number;
  /** The height that stays uncovered when the sheet is expanded. */
  topInset: number;
}

interface VenueSheetProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  venues: Pin[] | undefined;
  isFromUser?: boolean;
  /** Shown when `venues` is undefined or empty. */
  fallback?: ReactNode;
  layout: SheetLayout;
  onClose: () => void;
}

/** The library's own background is announced as a slider named "Bottom Sheet". */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** A list of venues over the map. Android's back button and a downward swipe both close it. */
export function VenueSheet(props: VenueSheetProps) {
  const { title, subtitle, action, venues, isFromUser, fallback, onClose } = props;
  const { collapsedHeight, topInset } = props.layout;
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      enablePanDownToClose
      // By default the sheet is one accessibility element, which hides its rows from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onChange={(index) => setIsExpanded(index > 0)}
      onClose={onClose}
    >
      <Touchable
        aria-label={t(isExpanded ? 'map.list.collapse' : 'map.list.expand')}
        hitSlop={{ bottom: spacing.xl }}
        onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Touchable>
      <View style={styles.header}>
        <View style={styles.headerContent}>
          <View style={styles.titles}>
            <Text variant="heading">{title}</Text>
            {subtitle ? (
              <Text variant="meta" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
        <IconButton icon="close" label={t('map.list.close')} onPress={onClose} />
      </View>
      <BottomSheetFlatList<Pin>
        testID="venue-list"
        data={venues}
        keyExtractor={(venue) => venue.id}
        renderItem={({ item }) => <VenueRow venue={item} isFromUser={isFromUser} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        ListEmptyComponent={<View>{fallback}</View>}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  handleBar: {
    width: sizes.tile.sm,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  headerContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
  },
  titles: {
    flexGrow: 1,
    flexBasis: MIN_TITLE_WIDTH,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
}));
