import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNearbyVenues } from '../../api/nearbyVenues';
import { usePins } from '../../api/pins';
import { Screen } from '../../components/layout/Screen';
import { TabAppBar } from '../../components/layout/TabAppBar';
import { useSearchStore } from '../../stores/searchState';
import { spacing } from '../../styles/theme';

import { LocationDeniedDialog } from './LocationDeniedDialog';
import { MapSummary } from './MapSummary';
import { NearMeButton } from './NearMeButton';
import { NearbySheet } from './NearbySheet';
import { SearchBar } from './SearchBar';
import { SearchDatePicker } from './SearchDatePicker';
import { INITIAL_REGION, VenueMap } from './VenueMap';
import { VenueSheet } from './VenueSheet';
import { useLayoutHeight } from './useLayoutHeight';
import { useNearMe } from './useNearMe';
import { useSharedPosition } from './useSharedPosition';

const SHEET_HEIGHT_RATIO = 0.47;
/** Fits the sheet's header with the empty state's message and actions. */
const MIN_SHEET_HEIGHT = 240;

export function MapScreen() {
  const { t } = useTranslation();
  const center = useSearchStore((state) => state.center);
  const radiusKm = useSearchStore((state) => state.radiusKm);
  const searchAround = useSearchStore((state) => state.searchAround);
  const pinsQuery = usePins();
  const nearbyQuery = useNearbyVenues(center, radiusKm);
  const nearMe = useNearMe();
  const sharedPosition = useSharedPosition(pinsQuery.data);
  const [region, setRegion] = useState(INITIAL_REGION);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [contentHeight, onContentLayout] = useLayoutHeight();
  const [searchBarHeight, onSearchBarLayout] = useLayoutHeight();
  const [summaryHeight, onSummaryLayout] = useLayoutHeight();

  const sheetHeight = Math.max(contentHeight * SHEET_HEIGHT_RATIO, MIN_SHEET_HEIGHT);
  // The date and filters stay in view over the expanded sheet, unless large text leaves no room.
  const hasRoomForBar = contentHeight - searchBarHeight > sheetHeight;
  const sheetLayout = {
    collapsedHeight: sheetHeight,
    topInset: hasRoomForBar ? searchBarHeight : 0,
  };
  const hasSharedPosition = sharedPosition.pins.length > 0;
  const isSheetOpen = center !== null || hasSharedPosition;
  const coveredHeight = isSheetOpen ? sheetHeight : summaryHeight;
  const openDatePicker = () => setIsPickingDate(true);

  return (
    <Screen
      header={<TabAppBar title={t('common.appName')} />}
      updatedAt={(center ? nearbyQuery : pinsQuery).dataUpdatedAt}
    >
      <View style={styles.content} onLayout={onContentLayout}>
        <VenueMap
          pins={pinsQuery.data}
          region={region}
          padding={{ top: searchBarHeight, bottom: coveredHeight }}
          showsUserLocation={nearMe.hasPermission}
          onRegionChange={setRegion}
          onSharedPositionPress={sharedPosition.selectPins}
        />
        <SearchBar onLayout={onSearchBarLayout} onDatePress={openDatePicker} />
        <View style={[styles.nearMe, { bottom: coveredHeight + spacing.md }]}>
          <NearMeButton
            isCompact={isSheetOpen}
            isLocating={nearMe.isLocating}
            onPress={nearMe.searchNearMe}
          />
        </View>
        {!isSheetOpen && (
          <View style={styles.summary} onLayout={onSummaryLayout}>
            <MapSummary
              query={pinsQuery}
              onSearchCenter={() => searchAround(region, 'pin')}
              onChangeDate={openDatePicker}
            />
          </View>
        )}
        {hasSharedPosition && (
          <VenueSheet
            title={t('map.list.sharedPosition', { count: sharedPosition.pins.length })}
            venues={sharedPosition.pins}
            layout={sheetLayout}
            onClose={sharedPosition.clearSelection}
          />
        )}
        {center && !hasSharedPosition && (
          <NearbySheet query={nearbyQuery} layout={sheetLayout} onChangeDate={openDatePicker} />
        )}
      </View>
      {isPickingDate && <SearchDatePicker onClose={() => setIsPickingDate(false)} />}
      {nearMe.denial && (
        <LocationDeniedDialog
          canAskAgain={nearMe.denial.canAskAgain}
          onAskAgain={nearMe.searchNearMe}
          onClose={nearMe.dismissDenial}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
  nearMe: { position: 'absolute', right: spacing.lg },
  summary: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    paddingBottom: spacing.lg,
  },
});
