import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../stores/connectivity';
import { createThemedStyles, spacing } from '../../styles/theme';
import { formatAge } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useLondonNow } from '../useLondonNow';

export interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`, shown as the data's age. 0 means that there is no data. */
  updatedAt?: number;
  /** Follows the age, for example "1 change to send". */
  offlineNote?: string;
}

function Banner({ updatedAt, offlineNote }: OfflineBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  // The minute tick keeps the age current.
  useLondonNow();
  const age = updatedAt ? formatAge(clock.now().getTime() - updatedAt) : undefined;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size="sm" color="warning" />
      <Text variant="label" color="warning">
        {t('common.offline.title')}
      </Text>
      <Text variant="meta" color="warning" style={styles.details}>
        {joinDetails([age && t('common.offline.updated', { age }), offlineNote])}
      </Text>
    </View>
  );
}

/** Renders nothing while the app is online. */
export function OfflineBanner(props: OfflineBannerProps) {
  return useIsOnline() ? null : <Banner {...props} />;
}

const useStyles = createThemedStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.tint,
  },
  details: { flexShrink: 1 },
}));
