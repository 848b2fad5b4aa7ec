import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface FieldText {
  label: string;
  hint?: string;
  /** Marks the label "Optional". */
  optional?: boolean;
}

/** The props that bind a field to a form. */
export interface FormFieldProps<Values extends FieldValues> extends FieldText {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Lays out any input with its label above and its error or hint directly below. */
export function Field({
  label,
  hint,
  optional,
  error,
  children,
}: FieldText & { error?: string; children: ReactNode }) {
  const { t } = useTranslation();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {optional && (
          <Text variant="meta" color="textSecondary">
            {t('common.form.optional')}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <View role="alert" style={styles.errorRow}>
          <Icon name="alert-circle" size="sm" color="error" />
          <Text variant="meta" color="error" style={styles.error}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="meta" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  label: { flexShrink: 1 },
  errorRow: { flexDirection: 'row', gap: spacing.xs },
  error: { flex: 1 },
});
