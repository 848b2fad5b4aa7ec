import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { useCachedVenue, useVenue, type VenueLocation } from '../../api/venueDetail';
import { useWalkingRoute } from '../../api/walkingRoute';
import { Button } from '../../components/controls/Button';
import { showToast } from '../../components/feedback/toast';
import { ActionBar } from '../../components/layout/ActionBar';
import { AppBar } from '../../components/layout/AppBar';
import { DetailFallback } from '../../components/layout/DetailFallback';
import { Screen } from '../../components/layout/Screen';
import { CATEGORY_ICONS } from '../../components/listings/categoryIcons';
import { Text } from '../../components/primitives/Text';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useLondonNow } from '../../components/useLondonNow';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useSearchStore } from '../../stores/searchState';
import { createThemedStyles, radii, spacing, useTheme } from '../../styles/theme';
import { formatAddressLabel } from '../../utils/address';
import { getHoursStatus } from '../../utils/openingHours';
import { joinDetails } from '../../utils/text';

import { LocationNotice } from './LocationNotice';
import { RouteMap } from './RouteMap';
import { RouteSummary } from './RouteSummary';
import { useCurrentLocation } from './useCurrentLocation';

function Directions({ venue, updatedAt }: { venue: VenueLocation; updatedAt: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { linking } = useServices();
  const now = useLondonNow();
  const { data: location, isFetching, refetch } = useCurrentLocation();
  const origin = location?.status === 'located' ? location.position : undefined;
  const route = useWalkingRoute(venue, origin);
  const isLocating = isFetching && !origin;
  const { address = '', postcode = '', hours } = venue;
  const hoursStatus = hours?.date === now.date ? getHoursStatus(hours, now) : undefined;

  function openMapsApp() {
    return linking
      .openWalkingDirections(venue)
      .catch(() => showToast({ tone: 'error', message: t('directions.mapsFailed') }));
  }

  return (
    <Screen
      header={<AppBar title={t('directions.title')} />}
      updatedAt={updatedAt}
      footer={
        <ActionBar>
          <Button icon="navigate" label={t('directions.openInMaps')} onPress={openMapsApp} />
        </ActionBar>
      }
    >
      <View style={styles.map}>
        <RouteMap venue={venue} path={route?.path} />
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        {isLocating && (
          <View style={styles.locating}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text color="textSecondary">{t('directions.locating')}</Text>
          </View>
        )}
        {route && <RouteSummary route={route} hours={hours} />}
        {location && !isLocating && <LocationNotice location={location} onRetry={refetch} />}
        <RowGroup>
          <Row
            icon={CATEGORY_ICONS[venue.category]}
            tone={venue.category}
            title={venue.name}
            subtitle={joinDetails([formatAddressLabel({ address, postcode }), hoursStatus?.label])}
          />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

export function DirectionsScreen({ route }: ScreenProps<'Directions'>) {
  const { t } = useTranslation();
  const { venueId } = route.params;
  const searchDate = useSearchStore((state) => state.date);
  const query = useVenue(venueId, searchDate);
  const cachedVenue = useCachedVenue(venueId);
  const venue = query.data ?? cachedVenue;
  if (!venue) return <DetailFallback title={t('directions.title')} query={query} />;
  return <Directions venue={venue} updatedAt={query.dataUpdatedAt} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  map: { flex: 1, marginBottom: -radii.sheet },
  panel: {
    flexGrow: 0,
    maxHeight: '62%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg },
  locating: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
}));
