import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventActions } from '../../../api/editorEvents';
import type { Event } from '../../../api/types';
import { IconButton } from '../../../components/controls/IconButton';
import { TagList } from '../../../components/primitives/Tag';
import type { ScreenProps } from '../../../navigation/types';
import { FormScreen } from '../shared/FormScreen';
import { RecordLoader } from '../shared/RecordLoader';
import { useRecordForm } from '../shared/useRecordForm';

import { EventFields } from './EventFields';
import { StoredEventActions } from './StoredEventActions';
import { listEditorTags } from './editorTags';
import {
  createEventSchema,
  toEventCreateOptions,
  toEventValues,
  toPreviewEvent,
} from './eventValues';
import { useEventSaving } from './useEventSaving';

export function EventFormScreen({ route: { params } }: ScreenProps<'EditorEvent'>) {
  const { t } = useTranslation();
  const { fetchEvent } = useEventActions();
  const id = params?.eventId;
  if (!id) return <EventForm template={params?.original ?? { venue: params?.venue }} />;
  return (
    <RecordLoader title={t('editor.events.editTitle')} fetchRecord={() => fetchEvent(id)}>
      {(event) => <EventForm event={event} />}
    </RecordLoader>
  );
}

/** Edits `event` or, without one, creates an event that starts from `template`. */
function EventForm({ event, template = {} }: { event?: Event; template?: Partial<Event> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fetchEvent, deleteEvent } = useEventActions();
  const recordForm = useRecordForm({
    schema: useMemo(() => createEventSchema(), []),
    record: event,
    newValues: toEventValues(template),
    toValues: toEventValues,
    toCreateOptions: toEventCreateOptions,
    fetchRecord: fetchEvent,
  });
  const { form, stored, submitForm, runAction, closeForm } = recordForm;
  const { startAction, prompts } = useEventSaving(recordForm);
  const isDraft = !stored || stored.status === 'draft';

  function openPreview() {
    return submitForm((values) => {
      if (values.venue) {
        navigation.navigate('EditorEventPreview', {
          event: toPreviewEvent(values, values.venue, stored),
        });
      }
    });
  }

  function deleteDraft(id: string) {
    return runAction(async () => {
      await deleteEvent(id);
      closeForm({ message: t('editor.drafts.delete.done', { count: 1 }) });
    });
  }

  return (
    <FormScreen
      title={t(stored ? 'editor.events.editTitle' : 'editor.events.newTitle')}
      recordForm={recordForm}
      headerActions={
        <IconButton
          variant="header"
          icon="eye-outline"
          label={t('editor.events.preview')}
          onPress={openPreview}
        />
      }
      buttons={
        isDraft
          ? [
              {
                label: t('editor.events.saveDraft'),
                variant: 'secondary',
                onPress: () => startAction('saveDraft'),
              },
              { label: t('editor.events.publish'), onPress: () => startAction('publish') },
            ]
          : [{ label: t('editor.form.saveChanges'), onPress: () => startAction('save') }]
      }
    >
      {stored && <TagList tags={listEditorTags(stored)} />}
      <EventFields form={form} canRepeat={!stored} />
      {stored && (
        <StoredEventActions
          event={stored}
          onAction={startAction}
          onDelete={() => deleteDraft(stored.id)}
        />
      )}
      {prompts}
    </FormScreen>
  );
}
