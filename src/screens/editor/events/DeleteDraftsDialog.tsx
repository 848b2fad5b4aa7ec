import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';

interface DeleteDraftsDialogProps {
  count: number;
  /** Reports its own failure. The dialog closes when it settles. */
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteDraftsDialog({ count, onDelete, onClose }: DeleteDraftsDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('editor.events.deleteTitle', { count })}
      message={t('editor.events.deleteMessage')}
      confirmLabel={t('editor.events.delete')}
      onConfirm={() => onDelete().finally(onClose)}
      onCancel={onClose}
    />
  );
}
