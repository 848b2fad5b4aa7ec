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
  land: '#1B2529',
  park: '#1E3429',
  water: '#123F4E',
  road: '#2B383D',
  label: '#A9B4B8',
};

export function getMapPalette(isDark: boolean): MapPalette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
