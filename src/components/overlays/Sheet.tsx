import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalPortal } from '../../services/ModalPortal';
import { createThemedStyles, radii, spacing } from '../../styles/theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Rendered in a portal, outside the navigator's context. */
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. */
export function Sheet({ visible, title, message, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <ModalPortal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </ScrollView>
      </Modal>
    </ModalPortal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  title: { flex: 1 },
}));
