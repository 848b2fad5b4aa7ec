import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';

export type DraftAction = Schemas['EventBatch']['action'];

interface DraftActionDialogProps {
  action: DraftAction;
  count: number;
  /** Reports its own failure. The dialog closes when it settles. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Confirms publishing or deleting `count` drafts. */
export function DraftActionDialog({ action, count, onConfirm, onClose }: DraftActionDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      destructive={action === 'delete'}
      title={t(`editor.drafts.${action}.title`, { count })}
      message={t(`editor.drafts.${action}.message`)}
      confirmLabel={t(`editor.drafts.${action}.label`)}
      onConfirm={() => onConfirm().finally(onClose)}
      onCancel={onClose}
    />
  );
}
