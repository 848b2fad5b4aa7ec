import { useTranslation } from 'react-i18next';

import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';

/** Says what an account is for, to a guest who did not come from a member's action. */
export function MemberBenefits() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row icon="star-outline" tone="warning" title={t('auth.benefits.save')} />
      <Row icon="notifications-outline" title={t('auth.benefits.remind')} />
      <Row icon="calendar-outline" tone="music" title={t('auth.benefits.plan')} />
    </RowGroup>
  );
}
