import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles/theme';
import { IconButton } from '../controls/IconButton';
import { BrandGradient } from '../primitives/BrandGradient';
import { Text } from '../primitives/Text';

/** The bar does not scroll, so its title is capped to leave the screen to the content. */
export const MAX_TITLE_SCALE = 1.3;

interface AppBarProps {
  title?: string;
  /** Replaces the title, for example with a search field. */
  children?: ReactNode;
  /** `IconButton`s of the `header` variant. */
  actions?: ReactNode;
  showBack?: boolean;
}

/** The gradient bar at the top of a screen. It covers the status bar's inset. */
export function AppBar({ title, children, actions, showBack = true }: AppBarProps) {
  const { top } = useSafeAreaInsets();
  return (
    <BrandGradient style={[styles.bar, { paddingTop: top + spacing.sm }]}>
      {showBack && <BackButton />}
      <View style={styles.title}>
        {children ?? (
          <Text
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </BrandGradient>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      variant="header"
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  actions: { flexDirection: 'row', gap: spacing.xs },
});
