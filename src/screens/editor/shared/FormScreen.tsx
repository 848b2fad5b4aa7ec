import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsUploadingPhoto } from '../../../api/editorPhotos';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import { ActionBar } from '../../../components/layout/ActionBar';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';

import { FormNotice } from './FormNotice';
import type { RecordForm } from './useRecordForm';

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
  const { isDirty, isSubmitting } = useFormState(recordForm.form);
  const isUploadingPhoto = useIsUploadingPhoto();
  return (
    <Screen
      offlineNote={t('editor.form.offlineNote')}
      header={<AppBar title={title} actions={headerActions} />}
      footer={
        <>
          <FormNotice {...recordForm} />
          <ActionBar>
            {buttons.map((button) => (
              <Button key={button.label} disabled={isSubmitting || isUploadingPhoto} {...button} />
            ))}
          </ActionBar>
        </>
      }
    >
      <ScrollPage>{children}</ScrollPage>
      <DiscardGuard enabled={(isDirty || isUploadingPhoto) && !recordForm.isClosing} />
    </Screen>
  );
}
