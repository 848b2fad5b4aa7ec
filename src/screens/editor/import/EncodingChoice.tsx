import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';

import type { SettingsProps } from './settings';

const ENCODINGS = [
  { encoding: 'windows-1252', icon: 'logo-windows' },
  { encoding: 'macintosh', icon: 'logo-apple' },
] as const;

interface EncodingQuestionProps extends Pick<SettingsProps, 'onChange'> {
  message: string;
}

/** Asks for the encoding of a file that is not Unicode. */
export function EncodingQuestion({ message, onChange }: EncodingQuestionProps) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="language-outline" title={t('imports.encoding.title')} message={message} />
      <RowGroup>
        {ENCODINGS.map(({ encoding, icon }) => (
          <Row
            key={encoding}
            icon={icon}
            title={t(`imports.encoding.${encoding}`)}
            onPress={() => onChange({ encoding })}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** Offers the other encoding once one is chosen. */
export function EncodingCheck({ settings, onChange }: SettingsProps) {
  const { t } = useTranslation();
  if (!settings.encoding) return null;
  const encoding = settings.encoding === 'macintosh' ? 'windows-1252' : 'macintosh';
  return (
    <Notice
      title={t('imports.encoding.checkTitle')}
      message={t('imports.encoding.checkMessage')}
      action={{
        label: t('imports.encoding.switch', { name: t(`imports.encoding.${encoding}`) }),
        onPress: () => onChange({ encoding }),
      }}
    />
  );
}
