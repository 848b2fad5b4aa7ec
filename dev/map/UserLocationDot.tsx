import { useEffect, useState } from 'react';

import { useServices } from '../../src/services/ServicesContext';
import type { LocationResult } from '../../src/services/types';
import { useTheme } from '../../src/styles/theme';

import { projectPosition, type Camera } from './projection';

/** Stands in for the dot that the native map draws at the device's position. */
export function UserLocationDot({ camera }: { camera: Camera }) {
  const { location } = useServices();
  const { colors } = useTheme();
  const [result, setResult] = useState<LocationResult>();
  useEffect(() => void location.getCurrentPosition().then(setResult), [location]);

  if (result?.status !== 'located') return null;
  const { x, y } = projectPosition(camera, result.position);
  return (
    <circle cx={x} cy={y} r={8} fill={colors.primary} stroke={colors.surface} strokeWidth={3} />
  );
}
