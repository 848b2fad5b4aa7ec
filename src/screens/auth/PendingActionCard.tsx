import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/layout/Card';
import { getEventPicture, ListingImage } from '../../components/listings/ListingImage';
import { Text } from '../../components/primitives/Text';
import { usePendingActionStore } from '../../stores/pendingAction';
import { radii, sizes, spacing } from '../../styles/theme';

/** Names the action that sign-in will complete. Renders nothing when there is none. */
export function PendingActionCard() {
  const { t } = useTranslation();
  const action = usePendingActionStore((state) => state.action);
  if (!action) return null;
  return (
    <Card style={styles.card}>
      <ListingImage picture={getEventPicture(action.event)} size="thumbnail" style={styles.image} />
      <View style={styles.text}>
        <Text variant="meta" color="textSecondary">
          {t(`auth.pending.${action.type}`)}
        </Text>
        <Text variant="rowTitle">{action.event.title}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  image: { width: sizes.tile.md, height: sizes.tile.md, borderRadius: radii.tile },
  text: { flex: 1 },
});
