import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '../../../api/imports';
import type { Schemas } from '../../../api/types';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Tag } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { spacing } from '../../../styles/theme';
import { joinDetails } from '../../../utils/text';

const INLINE_PROBLEM_COUNT = 3;

/** The first problems, with a link to all of them. */
export function ProblemsSection({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problems, problemCount } = report;
  if (problemCount === 0) return null;

  const seeAll = {
    label: t('imports.problems.seeAll', { count: problemCount }),
    onPress: () => navigation.navigate('ImportProblems', { problems, problemCount }),
  };
  return (
    <>
      <SectionHeader
        title={t('imports.problems.title')}
        action={problemCount > INLINE_PROBLEM_COUNT ? seeAll : undefined}
      />
      {problems.slice(0, INLINE_PROBLEM_COUNT).map((problem, index) => (
        <ProblemCard key={index} {...problem} />
      ))}
    </>
  );
}

export function ProblemCard({ line, column, severity, message }: Schemas['ImportProblem']) {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.position}>
          {joinDetails([t('imports.preview.line', { line }), column])}
        </Text>
        <Tag tone={severity} label={t(`imports.problems.${severity}`)} />
      </View>
      <Text color="textSecondary">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  position: { flex: 1 },
});
