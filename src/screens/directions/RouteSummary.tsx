import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayHours, WalkingRoute } from '../../api/types';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/primitives/Text';
import { useLondonNow } from '../../components/useLondonNow';
import { formatDuration } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { getMissedClosingTime } from '../../utils/openingHours';
import { joinDetails } from '../../utils/text';

const NEARBY_LIMIT_METERS = 5000;

/** The walk's time and distance, with a warning when it is long or ends after closing. */
export function RouteSummary({ route, hours }: { route: WalkingRoute; hours?: DayHours }) {
  const { t } = useTranslation();
  const distance = formatDistance(route.distanceMeters);
  const closingTime = getMissedClosingTime(hours, useLondonNow(), route.durationMinutes);
  return (
    <>
      <View aria-live="polite">
        <Text variant="display">
          {joinDetails([formatDuration(route.durationMinutes), distance])}
        </Text>
        <Text variant="meta" color="textSecondary">
          {t('directions.estimate')}
        </Text>
      </View>
      {route.distanceMeters > NEARBY_LIMIT_METERS && (
        <Notice
          icon="subway-outline"
          title={t('directions.farTitle')}
          message={t('directions.farMessage', { distance })}
        />
      )}
      {closingTime && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('directions.closingTitle', { time: closingTime })}
          message={t('directions.closingMessage')}
        />
      )}
    </>
  );
}
