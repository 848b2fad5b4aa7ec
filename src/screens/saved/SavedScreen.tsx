import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { useSavedItems } from '../../api/savedEvents';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { PullToRefresh } from '../../components/feedback/PullToRefresh';
import { QueryFallback } from '../../components/feedback/QueryView';
import { showErrorToast } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { TabAppBar } from '../../components/layout/TabAppBar';
import { usePageStyle } from '../../components/layout/usePageStyle';
import { useLondonNow } from '../../components/useLondonNow';
import { useSessionStore } from '../../stores/session';

import { SavedRow } from './SavedRow';
import { groupSavedItems } from './savedSections';

function GuestSaved() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<TabAppBar title={t('saved.title')} />}>
      <ScrollPage>
        <EmptyState
          icon="star-outline"
          title={t('saved.guest.title')}
          message={t('saved.guest.message')}
          action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      </ScrollPage>
    </Screen>
  );
}

function NothingSaved() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="star-outline"
      title={t('saved.empty.title')}
      message={t('saved.empty.message')}
      action={{
        label: t('saved.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Listings' }),
      }}
    />
  );
}

function MemberSaved() {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const today = useLondonNow().date;
  const { query, items, changeCount } = useSavedItems();
  const sections = useMemo(() => groupSavedItems(items, today), [items, today]);
  const { refetch } = query;
  const isIncomplete = !query.data && items.length > 0;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  async function refreshList() {
    const { error } = await refetch();
    if (error) showErrorToast(error);
  }

  return (
    <Screen
      header={<TabAppBar title={t('saved.title')} />}
      updatedAt={query.dataUpdatedAt}
      offlineNote={changeCount > 0 ? t('saved.changeCount', { count: changeCount }) : undefined}
    >
      <SectionList
        sections={sections}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <SavedRow item={item} />}
        renderSectionHeader={({ section }) => <SectionHeader title={t(`saved.${section.key}`)} />}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={query.data ? <NothingSaved /> : <QueryFallback query={query} />}
        ListFooterComponent={isIncomplete ? <Notice message={t('saved.incomplete')} /> : null}
        refreshControl={<PullToRefresh onRefresh={refreshList} />}
        contentContainerStyle={pageStyle}
      />
    </Screen>
  );
}

export function SavedScreen() {
  const userId = useSessionStore((state) => state.user?.id);
  return userId ? <MemberSaved key={userId} /> : <GuestSaved />;
}
