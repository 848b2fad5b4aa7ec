import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { spacing } from '../../styles/theme';
import { formatAddressLabel } from '../../utils/address';
import { formatEventDates, formatEventTimes, getEventStatusLabel } from '../../utils/eventLabels';
import { joinDetails } from '../../utils/text';
import { SectionHeader } from '../layout/SectionHeader';
import { Icon } from '../primitives/Icon';
import { TagList } from '../primitives/Tag';
import { Text } from '../primitives/Text';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { useLondonNow } from '../useLondonNow';
import { useOpenUrl } from '../useOpenUrl';

import { getVisitHoursStatus } from './eventTags';

function PriceRow({ event }: { event: Event }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { priceType, priceNote, bookingUrl } = event;
  const typeLabel = priceType === 'unknown' ? t('event.tickets') : t(`catalog.${priceType}`);
  const isFree = priceType === 'free';
  const price = {
    title: isFree ? typeLabel : priceNote || typeLabel,
    subtitle: isFree && priceNote !== typeLabel ? priceNote : undefined,
  };
  if (!bookingUrl || event.status === 'cancelled')
    return <Row icon="pricetag-outline" {...price} />;
  return (
    <Row
      icon="pricetag-outline"
      {...price}
      role="link"
      onPress={() => openUrl(bookingUrl)}
      trailing={
        <View style={styles.book}>
          <Text variant="bodyStrong" color="primary">
            {t('event.book')}
          </Text>
          <Icon name="open-outline" size="sm" color="primary" />
        </View>
      }
    />
  );
}

interface EventDetailsProps {
  event: Event;
  /** Makes the venue's row a button. */
  onOpenVenue?: () => void;
  /** The last row of the facts, such as the member's reminder. */
  extraRow?: ReactNode;
}

/** An event's tags, title, facts and description, for Event detail and the editor's preview. */
export function EventDetails({ event, onOpenVenue, extraRow }: EventDetailsProps) {
  const { t } = useTranslation();
  const now = useLondonNow();
  const { venue } = event;
  const status = getEventStatusLabel(event, now);
  const isAvailable = !status || status.tone === 'warning';
  const tags = [
    { label: t(`catalog.kinds.${event.kind}`) },
    status,
    isAvailable ? getVisitHoursStatus(event, now) : undefined,
  ].filter((tag) => tag !== undefined);
  const access = joinDetails([
    venue.stepFreeEntry !== 'unknown' && t(`venue.access.${venue.stepFreeEntry}.stepFreeEntry`),
    ...event.accessFeatures.map((feature) => t(`catalog.accessFeatures.${feature}`)),
  ]);
  const hasPrice = event.priceType !== 'unknown' || Boolean(event.priceNote || event.bookingUrl);

  return (
    <View style={styles.details}>
      <TagList tags={tags} />
      <Text variant="display">{event.title}</Text>
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={formatEventDates(event)}
          subtitle={formatEventTimes(event)}
        />
        <Row
          icon="location-outline"
          title={venue.name}
          subtitle={formatAddressLabel(venue)}
          onPress={onOpenVenue}
        />
        {hasPrice && <PriceRow event={event} />}
        {access !== '' && (
          <Row icon="accessibility-outline" title={t('event.access')} subtitle={access} />
        )}
        {extraRow}
      </RowGroup>
      {event.description !== '' && (
        <View style={styles.description}>
          <SectionHeader title={t('event.about')} />
          <Text selectable color="textSecondary">
            {event.description}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  description: { gap: spacing.sm },
  book: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
