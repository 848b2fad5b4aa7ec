import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { CENTRAL_LONDON, getRegionAround } from '../../utils/mapRegion';

export function MapScreen() {
  const { t } = useTranslation();
  const { MapView } = useServices();
  return (
    <MapView
      accessibilityLabel={t('map.label')}
      initialRegion={getRegionAround(CENTRAL_LONDON, 4000)}
    />
  );
}
