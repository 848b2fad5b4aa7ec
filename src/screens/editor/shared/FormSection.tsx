import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { spacing } from '../../../styles/theme';

/** A card of fields under an optional heading. */
export function FormSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <>
      {title ? <SectionHeader title={title} /> : null}
      <Card style={styles.section}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.lg } });
