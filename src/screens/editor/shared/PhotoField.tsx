import { useState } from 'react';
import { useController, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_PHOTO_BYTES, usePhotoUpload } from '../../../api/editorPhotos';
import { ApiError, getErrorMessage } from '../../../api/errors';
import type { Photo, VenueCategory } from '../../../api/types';
import { Button } from '../../../components/controls/Button';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { ListingImage } from '../../../components/listings/ListingImage';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { radii, sizes, spacing } from '../../../styles/theme';

import { WrappingRow } from './WrappingRow';

function getUploadErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('editor.photo.pickFailed');
  if (error.code === 'too_large') return i18n.t('editor.photo.tooLarge');
  return error.code === 'unreadable_file' ? error.detail : getErrorMessage(error);
}

interface PhotoFieldProps<Values extends { photo: Photo | null }> {
  form: UseFormReturn<Values>;
  /** Selects the cover art that shows while the photo loads. */
  category: VenueCategory;
  hint: string;
}

/** Uploads a photo as soon as it is chosen, and edits its alt text and credit. */
export function PhotoField<Values extends { photo: Photo | null }>({
  form: { control, getValues },
  category,
  hint,
}: PhotoFieldProps<Values>) {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const upload = usePhotoUpload();
  const [uploadError, setUploadError] = useState<string>();
  const { field, fieldState } = useController({ control, name: 'photo' as FieldPath<Values> });
  const photo = field.value as Photo | null;

  async function choosePhoto() {
    setUploadError(undefined);
    try {
      const file = await filePicker.pickPhoto();
      if (!file) return;
      if (file.sizeBytes > MAX_PHOTO_BYTES) {
        setUploadError(t('editor.photo.tooLarge'));
        return;
      }
      const { id } = await upload.mutateAsync(file);
      // The alt text and credit can change during the upload.
      field.onChange({ credit: '', altText: '', ...getValues().photo, id });
    } catch (error) {
      setUploadError(getUploadErrorMessage(error));
    }
  }

  return (
    <>
      <Field
        optional
        label={t('editor.fields.photo')}
        hint={photo ? undefined : hint}
        error={uploadError ?? fieldState.error?.message}
      >
        {photo ? (
          <>
            <ListingImage
              picture={{ id: photo.id, category, photo }}
              size="cover"
              style={styles.photo}
            />
            <WrappingRow>
              <Button
                variant="secondary"
                label={t('editor.photo.replace')}
                aria-label={t('editor.photo.replaceLabel')}
                onPress={choosePhoto}
              />
              <Button
                variant="secondary"
                label={t('editor.photo.remove')}
                aria-label={t('editor.photo.removeLabel')}
                disabled={upload.isPending}
                onPress={() => field.onChange(null)}
              />
            </WrappingRow>
          </>
        ) : (
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('editor.photo.add')}
            onPress={choosePhoto}
          />
        )}
      </Field>
      {photo && (
        <>
          <TextField
            control={control}
            name={'photo.altText' as FieldPath<Values>}
            label={t('editor.photo.altText')}
            hint={t('editor.photo.altTextHint')}
          />
          <TextField
            optional
            control={control}
            name={'photo.credit' as FieldPath<Values>}
            label={t('editor.photo.credit')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: sizes.cover, marginBottom: spacing.xs, borderRadius: radii.tile },
});
