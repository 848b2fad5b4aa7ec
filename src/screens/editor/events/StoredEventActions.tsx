import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../../api/types';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';

import { DraftActionDialog } from './DraftActionDialog';
import type { EventAction } from './useEventSaving';

const ACTIONS_BY_STATUS = {
  draft: [],
  published: ['unpublish', 'cancel'],
  cancelled: ['reinstate', 'unpublish'],
} as const;

const ACTION_ICONS = {
  reinstate: 'refresh-outline',
  unpublish: 'eye-off-outline',
  cancel: 'close-circle-outline',
} as const;

interface StoredEventActionsProps {
  event: Event;
  onAction: (action: EventAction) => unknown;
  onDelete: () => Promise<void>;
}

/** The actions that the event's status allows, below its form. */
export function StoredEventActions({ event, onAction, onDelete }: StoredEventActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="copy-outline"
          title={t('editor.events.duplicate')}
          subtitle={t('editor.events.duplicateHint')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('EditorEvent', { original: event }))
          }
        />
        {ACTIONS_BY_STATUS[event.status].map((action) => (
          <Row
            key={action}
            icon={ACTION_ICONS[action]}
            tone={action === 'cancel' ? 'error' : 'primary'}
            title={t(`editor.events.${action}`)}
            subtitle={t(`editor.events.${action}Hint`)}
            onPress={() => onAction(action)}
          />
        ))}
        {event.status === 'draft' && (
          <Row
            tone="error"
            icon="trash-outline"
            title={t('editor.events.deleteDraft')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </RowGroup>
      {isConfirmingDelete && (
        <DraftActionDialog
          action="delete"
          count={1}
          onConfirm={onDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
