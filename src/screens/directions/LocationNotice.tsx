import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { useServices } from '../../services/ServicesContext';
import type { LocationResult } from '../../services/types';

interface LocationNoticeProps {
  location: LocationResult;
  onRetry: () => void;
}

/** Explains a location that is missing or approximate, and offers the step that would fix it. */
export function LocationNotice({ location, onRetry }: LocationNoticeProps) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const settingsAction = { label: t('common.openSettings'), onPress: linking.openSettings };

  switch (location.status) {
    case 'denied':
      return (
        <Notice
          icon="location-outline"
          title={t('directions.deniedTitle')}
          message={t('directions.deniedMessage')}
          action={
            location.canAskAgain
              ? { label: t('directions.allowLocation'), onPress: onRetry }
              : settingsAction
          }
        />
      );
    case 'unavailable':
      return (
        <Notice
          tone="warning"
          title={t('directions.unavailableTitle')}
          message={t('directions.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    case 'located':
      return location.isApproximate ? (
        <Notice message={t('directions.approximate')} action={settingsAction} />
      ) : null;
  }
}
