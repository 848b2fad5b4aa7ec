import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/feedback/Notice';
import { DetailScreen } from '../../../components/layout/DetailScreen';
import { EventDetails } from '../../../components/listings/EventDetails';
import { getEventPicture } from '../../../components/listings/ListingImage';
import type { ScreenProps } from '../../../navigation/types';

export function EventPreviewScreen({ route }: ScreenProps<'EditorEventPreview'>) {
  const { t } = useTranslation();
  const { event } = route.params;
  return (
    <DetailScreen title={t('editor.events.preview')} picture={getEventPicture(event)}>
      <Notice icon="eye-outline" message={t('editor.events.previewNotice')} />
      <EventDetails event={event} />
    </DetailScreen>
  );
}
