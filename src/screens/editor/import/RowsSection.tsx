import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportReport } from '../../../api/imports';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Tag } from '../../../components/primitives/Tag';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { joinDetails } from '../../../utils/text';

import { OUTCOME_TONES } from './outcomes';

/** The first rows, as the server read them. */
export function RowsSection({ rows }: Pick<ImportReport, 'rows'>) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('imports.preview.firstRows')} />
      <RowGroup>
        {rows.map(({ line, name, summary, outcome }, index) => (
          <Row
            key={index}
            title={name || t('imports.preview.unnamed')}
            subtitle={joinDetails([t('imports.preview.line', { line }), summary])}
            trailing={
              <View>
                <Tag tone={OUTCOME_TONES[outcome]} label={t(`imports.outcomes.${outcome}`)} />
              </View>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
