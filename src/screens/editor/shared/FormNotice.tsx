import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Notice } from '../../../components/feedback/Notice';
import { i18n } from '../../../i18n';
import { createThemedStyles, sizes, spacing } from '../../../styles/theme';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import type { RecordForm } from './useRecordForm';

function formatFieldLabels(names: string[]): string {
  const labels: Record<string, string> = i18n.t('editor.fields', { returnObjects: true });
  return [...new Set(names.map((name) => labels[name]))].join(', ');
}

/** Says why the last save failed: the server's error, the invalid fields or a conflict. */
export function FormNotice<Stored, Values extends FieldValues>({
  form,
  conflictingKeys,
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
    if (!conflictingKeys) return undefined;
    const title = t('editor.form.conflictTitle');
    if (conflictingKeys.length === 0) return { title, message: t('editor.form.conflictMerged') };
    return {
      title,
      message: t('editor.form.conflictOverlap', { fields: formatFieldLabels(conflictingKeys) }),
      action: { label: t('editor.form.useTheirs'), onPress: acceptRemoteValues },
    };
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
