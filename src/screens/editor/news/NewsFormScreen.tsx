import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewsActions } from '../../../api/editorNews';
import type { NewsItem } from '../../../api/types';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { TextField } from '../../../components/form/TextField';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { Text } from '../../../components/primitives/Text';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useLondonNow } from '../../../components/useLondonNow';
import type { ScreenProps } from '../../../navigation/types';
import { FormScreen } from '../shared/FormScreen';
import { FormSection } from '../shared/FormSection';
import { RecordLoader } from '../shared/RecordLoader';
import { pickChanges } from '../shared/changes';
import { useRecordForm } from '../shared/useRecordForm';

import { createNewsSchema, createNewsValues, toNewsInput, toNewsValues } from './newsValues';

const WINDOW_FIELDS = [
  { name: 'activeFrom', mode: 'date' },
  { name: 'activeFromTime', mode: 'time' },
  { name: 'activeTo', mode: 'date' },
  { name: 'activeToTime', mode: 'time' },
] as const;

export function NewsFormScreen({ route: { params } }: ScreenProps<'EditorNewsItem'>) {
  const { t } = useTranslation();
  const { fetchNewsItem } = useNewsActions();
  const id = params?.newsItemId;
  if (!id) return <NewsForm />;
  return (
    <RecordLoader title={t('editor.news.editTitle')} fetchRecord={() => fetchNewsItem(id)}>
      {(item) => <NewsForm item={item} />}
    </RecordLoader>
  );
}

function NewsForm({ item }: { item?: NewsItem }) {
  const { t } = useTranslation();
  const { createNewsItem, updateNewsItem, fetchNewsItem } = useNewsActions();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const recordForm = useRecordForm({
    schema: useMemo(() => createNewsSchema(), []),
    record: item,
    newValues: createNewsValues(useLondonNow()),
    toValues: toNewsValues,
    fetchRecord: fetchNewsItem,
  });
  const { form, stored, newId, submitForm, closeForm } = recordForm;
  const { control } = form;

  function saveItem(endNow?: true) {
    return submitForm(async (values) => {
      if (!stored) {
        await createNewsItem({ ...toNewsInput(values), id: newId });
        return closeForm({ message: t('editor.news.created') });
      }
      const changes = pickChanges(toNewsInput(toNewsValues(stored)), toNewsInput(values));
      await updateNewsItem({ ...changes, endNow, id: stored.id, updatedAt: stored.updatedAt });
      closeForm({ message: t(endNow ? 'editor.news.ended' : 'editor.form.saved') });
    });
  }

  return (
    <FormScreen
      title={t(stored ? 'editor.news.editTitle' : 'editor.news.newTitle')}
      recordForm={recordForm}
      buttons={[
        {
          label: t(stored ? 'editor.form.saveChanges' : 'editor.news.create'),
          onPress: () => saveItem(),
        },
      ]}
    >
      <FormSection>
        <TextField control={control} name="title" label={t('editor.fields.title')} />
        <TextField
          optional
          multiline
          control={control}
          name="body"
          label={t('editor.fields.body')}
        />
      </FormSection>
      <FormSection title={t('editor.news.windowTitle')}>
        <Text variant="meta" color="textSecondary">
          {t('editor.news.windowHint')}
        </Text>
        {WINDOW_FIELDS.map((field) => (
          <DateTimeField
            key={field.name}
            control={control}
            label={t(`editor.fields.${field.name}`)}
            {...field}
          />
        ))}
      </FormSection>
      {stored && stored.state !== 'ended' && (
        <RowGroup>
          <Row
            tone="error"
            icon="stop-circle-outline"
            title={t('editor.news.end')}
            onPress={() => setIsConfirmingEnd(true)}
          />
        </RowGroup>
      )}
      <ConfirmDialog
        destructive
        visible={isConfirmingEnd}
        title={t('editor.news.endTitle')}
        message={t('editor.news.endMessage')}
        confirmLabel={t('editor.news.end')}
        onConfirm={() => saveItem(true).finally(() => setIsConfirmingEnd(false))}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </FormScreen>
  );
}
