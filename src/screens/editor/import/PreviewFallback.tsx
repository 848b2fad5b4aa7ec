import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/errors';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryFallback, type QueryState } from '../../../components/feedback/QueryView';
import { ListSkeleton, Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { sizes } from '../../../styles/theme';

import { EncodingQuestion } from './EncodingChoice';
import { getImportErrorMessage, isFileError } from './errorMessage';
import type { SettingsProps } from './settings';

interface PreviewFallbackProps extends Pick<SettingsProps, 'onChange'> {
  preview: QueryState<unknown>;
}

/** What the preview shows while it has no report, or a report without rows. */
export function PreviewFallback({ preview, onChange }: PreviewFallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error } = preview;

  function renderState() {
    if (error instanceof ApiError && error.code === 'encoding_required') {
      return <EncodingQuestion message={error.detail} onChange={onChange} />;
    }
    if (data || isFileError(error)) {
      return (
        <EmptyState
          icon="document-outline"
          title={t('imports.preview.unreadableTitle')}
          message={data ? t('imports.preview.noRows') : getImportErrorMessage(error)}
          action={{ label: t('imports.preview.chooseAnother'), onPress: () => navigation.goBack() }}
        />
      );
    }
    return <QueryFallback query={preview} skeleton={<PreviewSkeleton />} />;
  }

  return <ScrollPage>{renderState()}</ScrollPage>;
}

function PreviewSkeleton() {
  return (
    <>
      <Skeleton>
        <Card>
          <SkeletonBlock width="60%" />
          <SkeletonBlock height={sizes.multilineInput} />
        </Card>
      </Skeleton>
      <ListSkeleton leading="tile" rowCount={4} />
    </>
  );
}
