import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '../../api/types';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { BrandGradient } from '../../components/primitives/BrandGradient';
import { Text } from '../../components/primitives/Text';
import { useIsOnline } from '../../stores/connectivity';
import { radii, sizes, spacing } from '../../styles/theme';

const AVATAR_SIZE = sizes.tile.md + spacing.lg;

export function IdentityCard({ user: { displayName, email } }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // Destructuring iterates by code point, so an emoji stays whole.
  const [initial] = (displayName || email).toUpperCase();
  return (
    <Card style={styles.card}>
      <BrandGradient aria-hidden style={styles.avatar}>
        <Text variant="display" allowFontScaling={false}>
          {initial}
        </Text>
      </BrandGradient>
      <View style={styles.text}>
        <Text variant="heading">{displayName || t('profile.addName')}</Text>
        <Text variant="meta" color="textSecondary">
          {email}
        </Text>
      </View>
      <IconButton
        icon="create-outline"
        color="primary"
        label={t('profile.editName')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('DisplayName')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
