import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';

import { useRecentSearches } from './useRecentSearches';

/** What Search shows while its field is empty. */
export function RecentSearches({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation();
  const { recentSearches, isPending, clearSearches } = useRecentSearches();
  if (isPending) return null;
  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        action={{ label: t('search.clearRecent'), onPress: clearSearches }}
      />
      <RowGroup>
        {recentSearches.map((text) => (
          <Row key={text} icon="time-outline" title={text} onPress={() => onSelect(text)} />
        ))}
      </RowGroup>
    </>
  );
}
