import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Notice } from '../../../components/feedback/Notice';
import { i18n } from '../../../i18n';
import { createThemedStyles, sizes, spacing } from '../../../styles/theme';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import type { Conflict, RecordForm } from './useRecordForm';

function formatFieldLabels(names: string[]): string {
  const labels: Record<string, string> = i18n.t('editor.fields', { returnObjects: true });
  return [...new Set(names.map((name) => labels[name]))].join(', ');
}

function describeConflict({ cause, keys }: Conflict, acceptRemoteValues: () => void) {
  const title = i18n.t(`editor.conflicts.${cause}.title`);
  if (keys.length === 0) return { title, message: i18n.t(`editor.conflicts.${cause}.message`) };
  const fields = formatFieldLabels(keys);
  const action = { label: i18n.t('editor.conflicts.useTheirs'), onPress: acceptRemoteValues };
  return {
    title,
    message: i18n.t(`editor.conflicts.${cause}.fieldsMessage`, { fields }),
    action: cause === 'concurrentEdit' ? action : undefined,
  };
}

/** Says why the last save failed: the server's error, the invalid fields or a conflict. */
export function FormNotice<Stored, Values extends FieldValues>({
  form,
  conflict,
  acceptRemoteValues,
}: RecordForm<Stored, Values>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errors, isSubmitted } = useFormState(form);
  const isKeyboardVisible = useIsKeyboardVisible();

  function getNoticeProps() {
    const invalidNames = Object.keys(errors).filter((name) => name !== 'root');
    const serverMessage = errors.root?.server?.message;
    if (serverMessage) return { message: serverMessage };
    if (isSubmitted && invalidNames.length > 0) {
      return { message: t('editor.form.checkFields', { fields: formatFieldLabels(invalidNames) }) };
    }
    return conflict && describeConflict(conflict, acceptRemoteValues);
  }

  const noticeProps = getNoticeProps();
  // On a small phone, the keyboard and the notice together would leave no room for the field.
  if (!noticeProps || isKeyboardVisible) return null;
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <Notice tone="error" {...noticeProps} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // With large text the notice scrolls, so that the form and its buttons stay on the screen.
  container: {
    flexGrow: 0,
    maxHeight: '33%',
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
