import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon-small.png';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { radii, sizes, spacing } from '../../styles/theme';

import { FeedbackForm } from './FeedbackForm';
import { SmallPrint } from './SmallPrint';

export function AboutScreen({ navigation, route }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen header={<AppBar title={t('common.about')} />}>
      <ScrollPage>
        <View style={styles.identity}>
          <Image source={appIcon} accessibilityLabel="" style={styles.appIcon} />
          <View style={styles.identityText}>
            <Text variant="title">{t('common.appName')}</Text>
            <Text color="textSecondary">{t('about.tagline')}</Text>
            <Text variant="meta" color="textSecondary">
              {t('about.version', { version: appVersion })}
            </Text>
          </View>
        </View>
        <RowGroup>
          <Row
            icon="newspaper-outline"
            title={t('news.title')}
            subtitle={t('about.newsHint')}
            onPress={() => navigation.navigate('News')}
          />
        </RowGroup>
        <SectionHeader title={t('about.feedback.title')} />
        <FeedbackForm missingVenueName={route.params?.missingVenueName} />
        <SectionHeader title={t('about.smallPrint')} />
        <SmallPrint />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  identityText: { flexShrink: 1 },
  appIcon: { width: sizes.appIcon, height: sizes.appIcon, borderRadius: radii.card },
});
