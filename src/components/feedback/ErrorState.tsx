import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasStatus } from '../../api/errors';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

/** A failed load. It offers Retry unless the server's answer is final. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  if (hasStatus(error, 403))
    return (
      <EmptyState icon="lock-closed-outline" title={message} message={t('errors.forbiddenHint')} />
    );
  if (hasStatus(error, 404))
    return (
      <EmptyState icon="trail-sign-outline" title={message} message={t('errors.notFoundHint')} />
    );
  return (
    <EmptyState
      icon="rainy-outline"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** Replaces the words of `NotDownloadedState` in an area whose data is never stored. */
export const OfflineTextContext = createContext<{ title: string; message: string } | undefined>(
  undefined,
);

/** Data that was never downloaded and cannot be while offline. It loads by itself on reconnection. */
export function NotDownloadedState() {
  const { t } = useTranslation();
  const text = useContext(OfflineTextContext) ?? {
    title: t('common.offline.notDownloadedTitle'),
    message: t('common.offline.notDownloadedMessage'),
  };
  return <EmptyState icon="cloud-offline-outline" {...text} />;
}
