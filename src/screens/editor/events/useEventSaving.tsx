import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventActions } from '../../../api/editorEvents';
import type { Event, EventStatus, Schemas } from '../../../api/types';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { pickChanges } from '../shared/changes';
import type { RecordForm } from '../shared/useRecordForm';

import { toEventCreateOptions, toEventInput, toEventValues, type EventValues } from './eventValues';

type Scope = Schemas['SeriesScope'];

const SCOPES = ['occurrence', 'following'] as const;

/** Every action saves the form, so that none discards what was typed. Most also set the status. */
const STATUS_BY_ACTION = {
  save: undefined,
  saveDraft: undefined,
  publish: 'published',
  reinstate: 'published',
  unpublish: 'draft',
  cancel: 'cancelled',
} as const satisfies Record<string, EventStatus | undefined>;

export type EventAction = keyof typeof STATUS_BY_ACTION;

interface Withdrawal {
  action: 'cancel' | 'unpublish';
  scope: Scope;
  impact: Schemas['Impact'];
}

/**
 * Runs an action on an event's form. It first asks which dates of a series should change, and
 * confirms a cancellation or an unpublication with its impact. Render `prompts` in the screen.
 */
export function useEventSaving({
  stored,
  newId,
  submitForm,
  closeForm,
}: RecordForm<Event, EventValues>) {
  const { t } = useTranslation();
  const { createEvent, updateEvent, fetchEventImpact } = useEventActions();
  const [actionAwaitingScope, setActionAwaitingScope] = useState<EventAction>();
  const [withdrawal, setWithdrawal] = useState<Withdrawal>();

  async function saveEvent(values: EventValues, action: EventAction, scope: Scope) {
    const input = toEventInput(values);
    const status = STATUS_BY_ACTION[action];
    if (stored) {
      // Only the changed fields are sent, because later occurrences take every field in the request.
      const changes = pickChanges(toEventInput(toEventValues(stored)), input);
      await updateEvent({ ...changes, status, scope, id: stored.id, updatedAt: stored.updatedAt });
    } else {
      await createEvent({ ...input, ...toEventCreateOptions(values), status, id: newId });
    }
    closeForm({ message: t(`editor.events.done.${action}`) });
  }

  async function confirmOrSave(values: EventValues, action: EventAction, scope: Scope) {
    if (stored && (action === 'cancel' || action === 'unpublish')) {
      setWithdrawal({ action, scope, impact: await fetchEventImpact(stored.id, scope) });
    } else {
      await saveEvent(values, action, scope);
    }
  }

  function startAction(action: EventAction) {
    return submitForm((values) =>
      stored?.seriesId
        ? setActionAwaitingScope(action)
        : confirmOrSave(values, action, 'occurrence'),
    );
  }

  const prompts = (
    <>
      {actionAwaitingScope && (
        <OptionSheet
          visible
          title={t('editor.events.scopeTitle')}
          message={t('editor.events.scopeMessage')}
          options={SCOPES.map((value) => ({ value, label: t(`editor.events.scopes.${value}`) }))}
          onSelect={(scope) =>
            void submitForm((values) => confirmOrSave(values, actionAwaitingScope, scope))
          }
          onClose={() => setActionAwaitingScope(undefined)}
        />
      )}
      {withdrawal && (
        <ConfirmDialog
          visible
          destructive
          title={t(`editor.events.confirmTitles.${withdrawal.action}`, {
            count: Math.max(1, withdrawal.impact.eventCount),
          })}
          message={t('editor.impact.members', { count: withdrawal.impact.memberCount })}
          confirmLabel={t(`editor.events.${withdrawal.action}`)}
          cancelLabel={t('editor.events.keep')}
          onConfirm={() =>
            submitForm((values) => saveEvent(values, withdrawal.action, withdrawal.scope)).finally(
              () => setWithdrawal(undefined),
            )
          }
          onCancel={() => setWithdrawal(undefined)}
        />
      )}
    </>
  );

  return { startAction, prompts };
}
