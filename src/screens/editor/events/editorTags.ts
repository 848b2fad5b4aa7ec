import type { Event } from '../../../api/types';
import type { TagProps } from '../../../components/primitives/Tag';
import { i18n } from '../../../i18n';

const STATUS_TONES = { draft: 'warning', published: 'success', cancelled: 'error' } as const;

/** Lists the tags for an event's status, its series and an archived venue. */
export function listEditorTags({ status, seriesId, venue }: Event): TagProps[] {
  const tags: TagProps[] = [
    { label: i18n.t(`editor.events.statuses.${status}`), tone: STATUS_TONES[status] },
  ];
  if (seriesId)
    tags.push({ label: i18n.t('editor.events.repeats'), tone: 'neutral', icon: 'repeat' });
  if (venue.archived) tags.push({ label: i18n.t('editor.events.venueArchived'), tone: 'neutral' });
  return tags;
}
