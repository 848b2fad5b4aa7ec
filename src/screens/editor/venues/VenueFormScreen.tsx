import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVenueActions } from '../../../api/editorVenues';
import type { Schemas, Venue } from '../../../api/types';
import { Notice } from '../../../components/feedback/Notice';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { ScreenProps } from '../../../navigation/types';
import { FormScreen } from '../shared/FormScreen';
import { RecordLoader } from '../shared/RecordLoader';
import { useRecordForm } from '../shared/useRecordForm';

import { VenueFields } from './VenueFields';
import {
  createVenueSchema,
  toVenueCreateOptions,
  toVenueInput,
  toVenueValues,
} from './venueValues';

export function VenueFormScreen({ route: { params } }: ScreenProps<'EditorVenue'>) {
  const { t } = useTranslation();
  const { fetchVenue } = useVenueActions();
  const id = params?.venueId;
  if (!id) return <VenueForm name={params?.name} />;
  return (
    <RecordLoader title={t('editor.venues.editTitle')} fetchRecord={() => fetchVenue(id)}>
      {(venue) => <VenueForm venue={venue} />}
    </RecordLoader>
  );
}

function VenueForm({ venue, name }: { venue?: Venue; name?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createVenue, updateVenue, fetchVenue, fetchVenueImpact } = useVenueActions();
  const [archiveImpact, setArchiveImpact] = useState<Schemas['Impact']>();
  const recordForm = useRecordForm({
    schema: useMemo(() => createVenueSchema(), []),
    record: venue,
    newValues: toVenueValues({ name }),
    toValues: toVenueValues,
    toCreateOptions: toVenueCreateOptions,
    fetchRecord: fetchVenue,
  });
  const { form, stored, newId, submitForm, closeForm } = recordForm;

  function addVenue() {
    return submitForm(async (values) => {
      const options = toVenueCreateOptions(values);
      const created = await createVenue({ ...toVenueInput(values), ...options, id: newId });
      const addEvent = {
        label: t('editor.events.add'),
        onPress: () => navigation.dispatch(StackActions.push('EditorEvent', { venue: created })),
      };
      closeForm({
        message: t('editor.venues.created'),
        action: options.publishSiteListing ? undefined : addEvent,
      });
    });
  }

  /** Archiving and restoring save the form too, so that neither discards what was typed. */
  function saveVenue({ id, updatedAt }: Venue, message: string, archived?: boolean) {
    return submitForm(async (values) => {
      await updateVenue({ ...toVenueInput(values), archived, id, updatedAt });
      closeForm({ message });
    });
  }

  if (!stored) {
    return (
      <FormScreen
        title={t('editor.venues.newTitle')}
        recordForm={recordForm}
        buttons={[{ label: t('editor.venues.create'), onPress: addVenue }]}
      >
        <VenueFields form={form} />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      title={t('editor.venues.editTitle')}
      recordForm={recordForm}
      buttons={[
        {
          label: t('editor.form.saveChanges'),
          onPress: () => saveVenue(stored, t('editor.form.saved')),
        },
      ]}
    >
      {stored.archived && (
        <Notice
          tone="warning"
          icon="archive-outline"
          message={t('editor.venues.archivedNotice')}
          action={{
            label: t('editor.venues.restore'),
            onPress: () => void saveVenue(stored, t('editor.venues.restored'), false),
          }}
        />
      )}
      <RowGroup>
        <Row
          icon="calendar-outline"
          title={t('editor.venues.events')}
          onPress={() => navigation.navigate('EditorEvents', { venue: stored })}
        />
      </RowGroup>
      <VenueFields form={form} venueId={stored.id} />
      {!stored.archived && (
        <RowGroup>
          <Row
            tone="error"
            icon="archive-outline"
            title={t('editor.venues.archive')}
            onPress={() =>
              void submitForm(() => fetchVenueImpact(stored.id).then(setArchiveImpact))
            }
          />
        </RowGroup>
      )}
      {archiveImpact && (
        <ConfirmDialog
          visible
          destructive
          title={t('editor.venues.archiveTitle')}
          message={[
            t('editor.venues.archiveEvents', { count: archiveImpact.eventCount }),
            t('editor.impact.members', { count: archiveImpact.memberCount }),
          ].join(' ')}
          confirmLabel={t('editor.venues.archive')}
          onConfirm={() =>
            saveVenue(stored, t('editor.venues.archived'), true).finally(() =>
              setArchiveImpact(undefined),
            )
          }
          onCancel={() => setArchiveImpact(undefined)}
        />
      )}
    </FormScreen>
  );
}
