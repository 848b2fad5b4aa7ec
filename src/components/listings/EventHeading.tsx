import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Event } from '../../api/types';
import { formatEventSchedule } from '../../utils/eventLabels';
import { joinDetails } from '../../utils/text';
import { Text } from '../primitives/Text';
import { useLondonNow } from '../useLondonNow';

interface EventHeadingProps {
  event: Event;
  /** False names the event's kind instead of its venue. */
  showVenue?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An event's title above its dates and venue, as every row and card shows them. */
export function EventHeading({ event, showVenue = true, style }: EventHeadingProps) {
  const { t } = useTranslation();
  const schedule = formatEventSchedule(event, useLondonNow().date);
  const details = showVenue
    ? [schedule, event.venue.name]
    : [t(`catalog.kinds.${event.kind}`), schedule];
  return (
    <View style={style}>
      <Text variant="rowTitle">{event.title}</Text>
      <Text variant="meta" color="textSecondary">
        {joinDetails(details)}
      </Text>
    </View>
  );
}
