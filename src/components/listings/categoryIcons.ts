import type { VenueCategory } from '../../api/types';
import type { IconName } from '../primitives/Icon';

export const CATEGORY_ICONS: Record<VenueCategory, IconName> = {
  museum: 'library-outline',
  gallery: 'color-palette-outline',
  theatre: 'ticket-outline',
  music: 'musical-notes-outline',
  site: 'flag-outline',
  other: 'sparkles-outline',
};
