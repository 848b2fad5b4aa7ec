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

export function IdentityCard({ user: { displayName, email } }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // Destructuring iterates by code point, so an emoji stays whole.
  const [initial] = (displayName || email).toUpperCase();
  return (
    <Card style={styles.card}>
      <BrandGradient aria-hidden style={styles.avatar}>
        <Text variant="display" numberOfLines={1} allowFontScaling={false}>
          {initial}
        </Text>
      </BrandGradient>
      <View>
        <Text variant="title" centered>
          {displayName || t('profile.addName')}
        </Text>
        <Text color="textSecondary" centered>
          {email}
        </Text>
      </View>
      <View style={styles.edit}>
        <IconButton
          icon="create-outline"
          color="primary"
          label={t('profile.editName')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  avatar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
  },
  edit: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
