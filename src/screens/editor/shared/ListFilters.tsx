import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../../components/controls/ChipRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchInput } from '../../../components/form/SearchInput';
import { spacing } from '../../../styles/theme';

interface ListFiltersProps {
  searchLabel: string;
  text: string;
  onChangeText: (text: string) => void;
  /** `Chip`s. */
  children: ReactNode;
}

/** The search box and the row of chips that stay above a list. */
export function ListFilters({ searchLabel, text, onChangeText, children }: ListFiltersProps) {
  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchInput label={searchLabel} value={text} onChangeText={onChangeText} />
      </View>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('editor.list.noMatchesTitle')}
      message={t('editor.list.noMatchesMessage')}
      action={{ label: t('editor.list.clearSearch'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingTop: spacing.md },
  search: { paddingHorizontal: spacing.lg },
});
