import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '../../../api/imports';
import type { Schemas } from '../../../api/types';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { Icon } from '../../../components/primitives/Icon';
import { Tag } from '../../../components/primitives/Tag';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { i18n } from '../../../i18n';
import { spacing } from '../../../styles/theme';

import { addColumnChoice, type SettingsProps } from './settings';

type Column = Schemas['ImportColumn'];

/** A field that a newer server adds is shown by its name. */
function getFieldLabel(field: string): string {
  return field ? i18n.t(`imports.fields.${field}`, field) : i18n.t('imports.columns.ignored');
}

function getHeader({ header, index }: Column): string {
  return header || i18n.t('imports.columns.unnamed', { number: index + 1 });
}

/** Shows the field that each column fills, and lets the editor change it. */
export function ColumnsSection({
  report,
  settings,
  onChange,
}: SettingsProps & { report: ImportReport }) {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<Column>();
  const [isExpanded, setIsExpanded] = useState(false);
  const matchedColumns = report.columns.filter(({ field }) => field);
  const ignoredColumns = report.columns.filter(({ field }) => !field);
  // When the matches let no row through, the correction is probably among the ignored columns.
  const { created, updated, unchanged } = report.counts;
  const isCollapsible = ignoredColumns.length > 0 && created + updated + unchanged > 0;

  const renderColumn = (column: Column) => (
    <Row
      key={column.index}
      title={getHeader(column)}
      subtitle={column.example}
      onPress={() => setEditedColumn(column)}
      trailing={
        <View style={styles.field}>
          <View style={styles.tag}>
            <Tag tone={column.field ? 'primary' : 'neutral'} label={getFieldLabel(column.field)} />
          </View>
          <Icon name="chevron-forward" size="sm" color="textSecondary" />
        </View>
      }
    />
  );

  return (
    <>
      <SectionHeader title={t('imports.columns.title')} />
      <RowGroup>
        {matchedColumns.map(renderColumn)}
        {isCollapsible && (
          <Row
            icon="eye-off-outline"
            tone="neutral"
            title={t('imports.columns.ignoredCount', { count: ignoredColumns.length })}
            expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {(isExpanded || !isCollapsible) && ignoredColumns.map(renderColumn)}
      </RowGroup>
      {editedColumn && (
        <OptionSheet
          visible
          title={t('imports.columns.question', { header: getHeader(editedColumn) })}
          message={
            editedColumn.example && t('imports.columns.example', { example: editedColumn.example })
          }
          options={['', ...report.fields].map((value) => ({ value, label: getFieldLabel(value) }))}
          value={editedColumn.field}
          onSelect={(field) =>
            onChange({
              columns: addColumnChoice({ index: editedColumn.index, field }, settings.columns),
            })
          }
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '55%' },
  tag: { flexShrink: 1 },
});
