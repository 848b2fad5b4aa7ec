import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from 'react-native-paper';

import { createThemedStyles, radii, sizes, spacing, typography } from '../styles/theme';

import { ModalPortal } from './ModalPortal';

interface PickerDialogProps {
  title: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal frame for a picker that brings no dialog of its own. */
export function PickerDialog({
  title,
  isConfirmDisabled,
  onConfirm,
  onDismiss,
  children,
}: PickerDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ModalPortal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title style={typography.heading}>{title}</Dialog.Title>
        <Dialog.Content style={styles.content}>{children}</Dialog.Content>
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={onDismiss}>
            {t('common.cancel')}
          </Button>
          <Button contentStyle={styles.button} disabled={isConfirmDisabled} onPress={onConfirm}>
            {t('common.form.choose')}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </ModalPortal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  dialog: {
    marginHorizontal: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: theme.colors.surface,
  },
  content: { alignItems: 'center', paddingHorizontal: 0, paddingBottom: spacing.sm },
  button: { minHeight: sizes.touchTarget },
}));
