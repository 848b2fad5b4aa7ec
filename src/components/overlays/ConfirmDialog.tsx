import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { ModalPortal } from '../../services/ModalPortal';
import { radii, spacing } from '../../styles/theme';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** When this returns a promise, the confirm button shows progress until it settles. */
  onConfirm: () => unknown;
  /** Also called for the backdrop and Android's back button. */
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <ModalPortal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Text variant="heading">{title}</Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.sheet },
  // Paper's dialog supplies the top margin.
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
