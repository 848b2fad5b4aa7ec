/** The colours of one cover picture. Covers are the same in both themes, as photos are. */
export interface CoverPalette {
  top: string;
  bottom: string;
  ground: string;
  deep: string;
  accent: string;
}

export const coverColors = {
  paper: '#FFFDF8',
  stone: '#EFE4D0',
  glow: '#FFF3D4',
  gold: '#E5C46B',
  brass: '#C9A961',
  ink: '#2A2A2A',
  water: '#4DB8D8',
} as const;

export const daylightPalettes = [
  { top: '#4DB8D8', bottom: '#E8DCC8', ground: '#C9A961', deep: '#17708A', accent: '#1E8A8A' },
  { top: '#E9A47E', bottom: '#F6E7D2', ground: '#A04A2A', deep: '#17708A', accent: '#D4603A' },
  { top: '#F0C06F', bottom: '#F7E9D5', ground: '#3F6B52', deep: '#7A5C14', accent: '#D4603A' },
  { top: '#9F92DC', bottom: '#F7DDE0', ground: '#5A4A9C', deep: '#3C3275', accent: '#D9668A' },
  { top: '#7FBFA0', bottom: '#EEF0D5', ground: '#3F6B52', deep: '#275546', accent: '#D98B3A' },
  { top: '#E58BA0', bottom: '#FBE6D8', ground: '#9C2F4F', deep: '#5E1730', accent: '#1E8A8A' },
  { top: '#6F9BD8', bottom: '#DDEFF5', ground: '#2F4F7F', deep: '#24406B', accent: '#E0784A' },
  { top: '#27496D', bottom: '#EBA982', ground: '#22384F', deep: '#1B2F45', accent: '#C2564B' },
] as const satisfies CoverPalette[];

export const stagePalettes = [
  { top: '#5E1730', bottom: '#B8456A', ground: '#3A0F1F', deep: '#8E2343', accent: '#C23A5E' },
  { top: '#2F2766', bottom: '#8B78D0', ground: '#1D1840', deep: '#463A8C', accent: '#6A58BD' },
  { top: '#0C3A48', bottom: '#2E9AB5', ground: '#08262F', deep: '#125C70', accent: '#1B86A3' },
  { top: '#15382A', bottom: '#4F9A72', ground: '#0D241B', deep: '#215A40', accent: '#2F7D58' },
  { top: '#5A2410', bottom: '#D9804A', ground: '#381609', deep: '#963E1D', accent: '#C4562B' },
  { top: '#14224D', bottom: '#4F74C9', ground: '#0C1533', deep: '#223C82', accent: '#3255AD' },
  { top: '#3F1747', bottom: '#B062AE', ground: '#280D2D', deep: '#68286F', accent: '#8E3C94' },
] as const satisfies CoverPalette[];
