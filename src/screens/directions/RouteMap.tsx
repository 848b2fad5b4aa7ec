import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VenueLocation } from '../../api/venueDetail';
import { CATEGORY_ICONS } from '../../components/listings/categoryIcons';
import { Icon } from '../../components/primitives/Icon';
import { useServices } from '../../services/ServicesContext';
import type { MapHandle, MapMarker } from '../../services/mapTypes';
import { createThemedStyles, radii, sizes, useTheme } from '../../styles/theme';
import type { Coordinates } from '../../utils/distance';
import { getRegionContaining } from '../../utils/mapRegion';

/** The summary panel overlaps the map's lower edge. */
const MAP_PADDING = { top: 0, bottom: radii.sheet };

/** The venue on a map, with the route to it once `path` is known. */
export function RouteMap({ venue, path }: { venue: VenueLocation; path?: Coordinates[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark, tones } = useTheme();
  const { MapView } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const region = getRegionContaining(path ?? [venue]);
  const { lat, lon, latDelta, lonDelta } = region;

  useEffect(() => {
    mapRef.current?.animateToRegion({ lat, lon, latDelta, lonDelta });
  }, [lat, lon, latDelta, lonDelta]);

  const markers: MapMarker[] = [
    {
      key: `venue-${isDark}`,
      position: venue,
      accessibilityLabel: venue.name,
      content: (
        <View style={[styles.marker, { backgroundColor: tones[venue.category].foreground }]}>
          <Icon name={CATEGORY_ICONS[venue.category]} color="surface" />
        </View>
      ),
    },
  ];
  if (path?.[0]) {
    markers.push({
      key: `start-${isDark}`,
      position: path[0],
      accessibilityLabel: t('directions.start'),
      content: (
        <View style={styles.marker}>
          <Icon name="walk" color="onInverseSurface" />
        </View>
      ),
    });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('directions.mapLabel', { name: venue.name })}
      initialRegion={region}
      padding={MAP_PADDING}
      markers={markers}
      polyline={path}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.surface,
    backgroundColor: colors.inverseSurface,
  },
}));
