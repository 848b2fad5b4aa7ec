import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/primitives/Text';
import { DisclosureRow } from '../../components/rows/DisclosureRow';
import { RowGroup } from '../../components/rows/RowGroup';

const PRIVACY_TOPICS = ['member', 'location', 'feedback', 'limits', 'crashes', 'deletion'] as const;
const CREDITS = ['os', 'royalMail', 'ons', 'fonts'] as const;

/** The privacy notice and the data credits, each behind a row. */
export function SmallPrint() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <DisclosureRow
        icon="shield-checkmark-outline"
        title={t('about.privacy.title')}
        subtitle={t('about.privacy.hint')}
      >
        {PRIVACY_TOPICS.map((topic) => (
          <View key={topic}>
            <Text variant="label">{t(`about.privacy.topics.${topic}`)}</Text>
            <Text color="textSecondary">{t(`about.privacy.${topic}`)}</Text>
          </View>
        ))}
      </DisclosureRow>
      <DisclosureRow
        icon="ribbon-outline"
        title={t('about.credits.title')}
        subtitle={t('about.credits.hint')}
      >
        {CREDITS.map((name) => (
          <Text key={name} color="textSecondary">
            {t(`about.credits.${name}`)}
          </Text>
        ))}
      </DisclosureRow>
    </RowGroup>
  );
}
