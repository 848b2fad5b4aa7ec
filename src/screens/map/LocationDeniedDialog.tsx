import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useServices } from '../../services/ServicesContext';

interface LocationDeniedDialogProps {
  canAskAgain: boolean;
  onAskAgain: () => void;
  onClose: () => void;
}

export function LocationDeniedDialog({
  canAskAgain,
  onAskAgain,
  onClose,
}: LocationDeniedDialogProps) {
  const { t } = useTranslation();
  const { linking } = useServices();
  return (
    <ConfirmDialog
      visible
      title={t('map.nearMe.deniedTitle')}
      message={t('map.nearMe.deniedMessage')}
      confirmLabel={t(canAskAgain ? 'map.nearMe.allow' : 'common.openSettings')}
      cancelLabel={t('map.nearMe.notNow')}
      onConfirm={() => {
        onClose();
        return canAskAgain ? onAskAgain() : linking.openSettings();
      }}
      onCancel={onClose}
    />
  );
}
