import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSimilarVenues } from '../../../api/editorVenues';
import { Notice } from '../../../components/feedback/Notice';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { formatDistance } from '../../../utils/distance';

import { getPosition, MAX_NAME_LENGTH, type VenueValues } from './venueValues';

interface SimilarVenueNoticeProps {
  control: Control<VenueValues>;
  /** The venue being edited, which is no duplicate of itself. */
  venueId?: string;
}

/** Warns that the venue may already exist. It never blocks a save. */
export function SimilarVenueNotice({ control, venueId }: SimilarVenueNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [name, lat, lon] = useWatch({ control, name: ['name', 'lat', 'lon'] });
  const typedName = useDebouncedValue(name.trim().slice(0, MAX_NAME_LENGTH));
  const { data = [] } = useSimilarVenues(typedName, getPosition(lat, lon));
  const similarVenues = data.filter(({ id }) => id !== venueId);
  const [bestMatch] = similarVenues;
  if (!bestMatch) return null;

  const lines = similarVenues.map((venue) =>
    t('editor.venues.similarVenue', {
      name: venue.name,
      distance: formatDistance(venue.distanceMeters),
    }),
  );
  return (
    <Notice
      tone="warning"
      title={t('editor.venues.similarTitle')}
      message={lines.join('\n')}
      action={{
        label: t('editor.venues.openSimilar', { name: bestMatch.name }),
        onPress: () =>
          navigation.dispatch(StackActions.push('EditorVenue', { venueId: bestMatch.id })),
      }}
    />
  );
}
