import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsUploadingPhoto } from '../../../api/editor';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { QueryFallback, type QueryState } from '../../../components/feedback/QueryView';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import { ActionBar } from '../../../components/layout/ActionBar';
import { AppBar } from '../../../components/layout/AppBar';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { i18n } from '../../../i18n';
import { radii, sizes, spacing } from '../../../styles/theme';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import type { RecordForm } from './useRecordForm';

function formatFieldLabels(names: string[]): string {
  const labels: Record<string, string> = i18n.t('editor.fields', { returnObjects: true });
  return [...new Set(names.map((name) => labels[name]))].join(', ');
}

interface FormScreenProps<Stored, Values extends FieldValues> {
  title: string;
  recordForm: RecordForm<Stored, Values>;
  buttons: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>[];
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The frame of an editor's form. Why a save failed shows above the pinned buttons. */
export function FormScreen<Stored, Values extends FieldValues>({
  title,
  recordForm,
  buttons,
  headerActions,
  children,
}: FormScreenProps<Stored, Values>) {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitted, isSubmitting } = useFormState(recordForm.form);
  const isUploadingPhoto = useIsUploadingPhoto();
  const { conflictingKeys, acceptRemoteValues } = recordForm;

  function renderNotice() {
    const invalidNames = Object.keys(errors).filter((name) => name !== 'root');
    const failure = errors.root?.server?.message;
    if (failure) return <Notice tone="error" message={failure} />;
    if (isSubmitted && invalidNames.length > 0) {
      const fields = formatFieldLabels(invalidNames);
      return <Notice tone="error" message={t('editor.form.checkFields', { fields })} />;
    }
    if (!conflictingKeys) return null;
    const fields = formatFieldLabels(conflictingKeys);
    return (
      <Notice
        tone="error"
        title={t('editor.form.conflictTitle')}
        message={
          fields ? t('editor.form.conflictOverlap', { fields }) : t('editor.form.conflictMerged')
        }
        action={
          fields ? { label: t('editor.form.useTheirs'), onPress: acceptRemoteValues } : undefined
        }
      />
    );
  }

  // On a small phone, the keyboard and the notice together would leave no room for the field.
  const notice = useIsKeyboardVisible() ? null : renderNotice();
  return (
    <Screen
      header={<AppBar title={title} actions={headerActions} />}
      footer={
        <>
          {notice && <View style={styles.notice}>{notice}</View>}
          <ActionBar>
            {buttons.map((button) => (
              <Button key={button.label} disabled={isSubmitting || isUploadingPhoto} {...button} />
            ))}
          </ActionBar>
        </>
      }
    >
      <ScrollPage>{children}</ScrollPage>
      <DiscardGuard enabled={(isDirty || isUploadingPhoto) && !isSubmitting} />
    </Screen>
  );
}

/** Stands in for a form until its record has loaded. */
export function FormFallback({ title, query }: { title: string; query: QueryState<unknown> }) {
  const skeleton = (
    <Skeleton>
      {[1, 2, 3, 4].map((key) => (
        <Card key={key}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={sizes.control} radius={radii.tile} />
        </Card>
      ))}
    </Skeleton>
  );
  return (
    <Screen header={<AppBar title={title} />}>
      <ScrollPage>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollPage>
    </Screen>
  );
}

/** A card of fields under an optional heading. */
export function FormSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <>
      {title ? <SectionHeader title={title} /> : null}
      <Card style={styles.section}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  section: { gap: spacing.lg },
});
