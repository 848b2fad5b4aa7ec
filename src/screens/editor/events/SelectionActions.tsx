import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventActions } from '../../../api/editorEvents';
import { hasStatus } from '../../../api/errors';
import { Button } from '../../../components/controls/Button';
import { showErrorToast, showToast } from '../../../components/feedback/toast';
import { ActionBar } from '../../../components/layout/ActionBar';

import { DraftActionDialog, type DraftAction } from './DraftActionDialog';
import type { DraftSelection } from './useDraftSelection';

/** Extends, publishes or deletes the selection. A failure keeps it. */
export function SelectionActions({ selection }: { selection: DraftSelection }) {
  const { t } = useTranslation();
  const { applyEventBatch } = useEventActions();
  const [unconfirmedAction, setUnconfirmedAction] = useState<DraftAction>();
  const count = selection.ids.size;

  async function applyAction(action: DraftAction) {
    try {
      await applyEventBatch({ action, eventIds: [...selection.ids] });
      showToast({ message: t(`editor.drafts.${action}.done`, { count }) });
      selection.clearSelection();
    } catch (error) {
      if (!hasStatus(error, 409) && !hasStatus(error, 404)) throw error;
      await selection.removeStaleIds();
      showToast({ tone: 'error', message: t('editor.drafts.stale') });
    }
  }

  return (
    <>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('editor.drafts.selectAll')}
          onPress={() => selection.selectAll().catch(showErrorToast)}
        />
        <Button
          variant="secondary"
          label={t('editor.drafts.delete.label')}
          onPress={() => setUnconfirmedAction('delete')}
        />
        <Button
          label={t('editor.drafts.publish.label')}
          onPress={() => setUnconfirmedAction('publish')}
        />
      </ActionBar>
      {unconfirmedAction && (
        <DraftActionDialog
          action={unconfirmedAction}
          count={count}
          onConfirm={() => applyAction(unconfirmedAction).catch(showErrorToast)}
          onClose={() => setUnconfirmedAction(undefined)}
        />
      )}
    </>
  );
}
