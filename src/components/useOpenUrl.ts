import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';

import { showToast } from './feedback/toast';

/** Returns a function that opens a URL outside the app, and tells the user when it cannot. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = useServices();
  return (url: string) =>
    linking.openUrl(url).catch(() => showToast({ tone: 'error', message: t('common.linkFailed') }));
}
