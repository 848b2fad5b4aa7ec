import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveNews } from '../../api/news';
import type { NewsItem } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Illustration } from '../../components/feedback/Illustration';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { ActionBar } from '../../components/layout/ActionBar';
import { AppBar } from '../../components/layout/AppBar';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { Text } from '../../components/primitives/Text';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { formatFullDate, getLondonDateTime } from '../../utils/dates';

const skeleton = (
  <Skeleton>
    <Card>
      <SkeletonBlock width="30%" height={spacing.md} />
      <SkeletonBlock width="75%" height={spacing.xl} />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Card>
  </Skeleton>
);

function NewsCard({ item }: { item: NewsItem }) {
  return (
    <Card style={styles.card}>
      <Text variant="tag" color="primary">
        {formatFullDate(getLondonDateTime(item.activeFrom).date)}
      </Text>
      <Text variant="heading">{item.title}</Text>
      {item.body !== '' && (
        <Text selectable color="textSecondary">
          {item.body}
        </Text>
      )}
    </Card>
  );
}

export function NewsScreen({ navigation }: ScreenProps<'News'>) {
  const { t } = useTranslation();
  const query = useActiveNews();
  return (
    <Screen
      header={<AppBar title={t('news.title')} />}
      updatedAt={query.dataUpdatedAt}
      footer={
        <ActionBar>
          <Button
            icon="map-outline"
            label={t('news.continue')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
          />
        </ActionBar>
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {(items) => (
          <ScrollPage onRefresh={query.refetch}>
            {items.length === 0 ? (
              <EmptyState
                icon="newspaper-outline"
                title={t('news.emptyTitle')}
                message={t('news.emptyMessage')}
              />
            ) : (
              <View style={styles.illustration}>
                <Illustration icon="newspaper-outline" />
              </View>
            )}
            {items.map((item) => (
              <NewsCard key={item.id} item={item} />
            ))}
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  illustration: { paddingVertical: spacing.sm },
});
