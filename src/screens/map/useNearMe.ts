import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/toast';
import { useServices } from '../../services/ServicesContext';
import type { LocationResult } from '../../services/types';
import { useSearchStore } from '../../stores/searchState';
import { CENTRAL_LONDON } from '../../utils/mapRegion';

type LocationDenial = Extract<LocationResult, { status: 'denied' }>;

/** Searches around the user's position, and handles each way in which that can fail. */
export function useNearMe() {
  const { t } = useTranslation();
  const { location, linking } = useServices();
  const [hasPermission, setHasPermission] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [denial, setDenial] = useState<LocationDenial>();

  // Walking directions can also obtain the permission.
  useFocusEffect(
    useCallback(() => void location.hasPermission().then(setHasPermission), [location]),
  );

  function applyResult(result: LocationResult) {
    const { searchAround } = useSearchStore.getState();
    if (result.status === 'denied') {
      searchAround(CENTRAL_LONDON, 'pin');
      setDenial(result);
    } else if (result.status === 'unavailable') {
      const action = { label: t('common.retry'), onPress: searchNearMe };
      showToast({ tone: 'error', message: t('map.nearMe.unavailable'), action });
    } else if (result.isApproximate) {
      // A rough position can be kilometres out, so distances are from a pin and have no minutes.
      searchAround(result.position, 'pin');
      const action = { label: t('map.nearMe.settings'), onPress: linking.openSettings };
      showToast({ tone: 'info', message: t('map.nearMe.approximate'), action });
    } else {
      searchAround(result.position, 'user');
    }
  }

  async function searchNearMe() {
    const centerBefore = useSearchStore.getState().center;
    setIsLocating(true);
    const result = await location.getCurrentPosition();
    setIsLocating(false);
    setHasPermission(result.status !== 'denied');
    // A point chosen while the fix was pending is the later request.
    if (useSearchStore.getState().center === centerBefore) {
      applyResult(result);
    }
  }

  return {
    hasPermission,
    isLocating,
    denial,
    searchNearMe,
    dismissDenial: () => setDenial(undefined),
  };
}
