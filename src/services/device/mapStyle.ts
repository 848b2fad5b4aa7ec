import type { MapStyleElement } from 'react-native-maps';

import type { MapPalette } from '../../styles/mapPalette';

const HIDDEN = [{ visibility: 'off' }];

/** Builds a Google Maps style that hides other places' icons and keeps stations. */
export function createMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'poi.park', elementType: 'labels.text', stylers: [{ visibility: 'on' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'transit.station.bus', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}
