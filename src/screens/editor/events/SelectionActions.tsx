import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventActions } from '../../../api/editorEvents';
import { getErrorMessage, hasStatus } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/controls/Button';
import { showToast } from '../../../components/feedback/toast';
import { ActionBar } from '../../../components/layout/ActionBar';

import { DeleteDraftsDialog } from './DeleteDraftsDialog';

const DONE_KEYS = { publish: 'editor.events.published', delete: 'editor.events.deleted' } as const;

/** Publishes or deletes the selected drafts. A failure keeps the selection. */
export function SelectionActions({ eventIds, onDone }: { eventIds: string[]; onDone: () => void }) {
  const { t } = useTranslation();
  const { applyEventBatch } = useEventActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function applyAction(action: Schemas['EventBatch']['action']) {
    try {
      await applyEventBatch({ action, eventIds });
      showToast({ message: t(DONE_KEYS[action], { count: eventIds.length }) });
      onDone();
    } catch (error) {
      const isStale = hasStatus(error, 409) || hasStatus(error, 404);
      showToast({
        tone: 'error',
        message: isStale ? t('editor.events.selectionChanged') : getErrorMessage(error),
      });
    }
  }

  return (
    <>
      <ActionBar>
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('editor.events.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
        <Button label={t('editor.events.publish')} onPress={() => applyAction('publish')} />
      </ActionBar>
      {isConfirmingDelete && (
        <DeleteDraftsDialog
          count={eventIds.length}
          onDelete={() => applyAction('delete')}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
