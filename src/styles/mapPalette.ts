/** The colours of the base map. */
export interface MapPalette {
  land: string;
  park: string;
  water: string;
  road: string;
  label: string;
}

const LIGHT_PALETTE: MapPalette = {
  land: '#F0ECE4',
  park: '#D3E6C8',
  water: '#A9D8E8',
  road: '#FFFFFF',
  label: '#62666A',
};

const DARK_PALETTE: MapPalette = {
  land: '#2B383D',
  park: '#2A4636',
  water: '#14566A',
  road: '#3D4C52',
  label: '#A9B4B8',
};

export function getMapPalette(isDark: boolean): MapPalette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
