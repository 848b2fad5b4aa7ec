import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Notice } from '../../../components/feedback/Notice';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { usePageStyle } from '../../../components/layout/usePageStyle';
import type { ScreenProps } from '../../../navigation/types';

import { ProblemCard } from './ProblemsSection';

export function ImportProblemsScreen({ route }: ScreenProps<'ImportProblems'>) {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const { problems, problemCount } = route.params;
  const truncation = t('imports.problems.truncated', {
    shown: problems.length,
    count: problemCount,
  });
  return (
    <Screen header={<AppBar title={t('imports.problems.title')} />}>
      <FlatList
        data={problems}
        renderItem={({ item }) => <ProblemCard {...item} />}
        contentContainerStyle={pageStyle}
        ListHeaderComponent={
          problemCount > problems.length ? <Notice message={truncation} /> : null
        }
      />
    </Screen>
  );
}
