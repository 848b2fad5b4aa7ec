import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NearbyVenue, VenueSummary } from '../../api/types';
import { formatDistance } from '../../utils/distance';
import { getHoursStatus } from '../../utils/openingHours';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { PressableCard } from '../layout/Card';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { useLondonNow } from '../useLondonNow';

import { WalkButton } from './WalkButton';
import { CATEGORY_ICONS } from './categoryIcons';

interface VenueRowProps {
  /** A `Pin`, `NearbyVenue` or `VenueSummary`. The row shows the fields that it has. */
  venue: Pick<VenueSummary, 'id' | 'name' | 'category'> & Partial<NearbyVenue & VenueSummary>;
  /** True when `distanceMeters` is measured from the user's position rather than from a pin. */
  isFromUser?: boolean;
  /** Called before Venue detail opens. */
  onOpen?: () => void;
}

/** A venue in a list. Pressing it opens Venue detail, and its walking figure opens directions. */
export const VenueRow = memo(function VenueRow({ venue, isFromUser, onOpen }: VenueRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hoursStatus = getHoursStatus(venue.hours, useLondonNow());
  const { category, distanceMeters, eventCount, firstStartTime } = venue;
  const details = joinDetails([
    distanceMeters === undefined
      ? t(`catalog.categories.${category}`)
      : t(isFromUser ? 'catalog.away' : 'catalog.fromPin', {
          distance: formatDistance(distanceMeters),
        }),
    venue.postcode && preventLineBreaks(venue.postcode),
    eventCount !== undefined && t('catalog.eventCount', { count: eventCount }),
    !hoursStatus && firstStartTime && t('catalog.from', { start: firstStartTime }),
  ]);

  function openVenue() {
    onOpen?.();
    navigation.navigate('Venue', { venueId: venue.id });
  }

  return (
    <PressableCard
      onPress={openVenue}
      accessory={
        <WalkButton venue={venue} metersFromUser={isFromUser ? distanceMeters : undefined} />
      }
    >
      <IconTile icon={CATEGORY_ICONS[category]} tone={category} size="md" />
      <View style={styles.text}>
        <Text variant="rowTitle">{venue.name}</Text>
        <Text variant="meta" color="textSecondary">
          {details}
        </Text>
        {hoursStatus && (
          <Text
            variant="meta"
            color={hoursStatus.tone === 'neutral' ? 'textSecondary' : hoursStatus.tone}
          >
            {hoursStatus.label}
          </Text>
        )}
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({ text: { flex: 1 } });
