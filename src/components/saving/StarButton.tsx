import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/types';
import { IconButton } from '../controls/IconButton';

import { useSaveToggle } from './useSaveToggle';

/** Saves or unsaves `event`. It holds the subscription, so its parent does not render again. */
export function StarButton({ event }: { event: Event }) {
  const { t } = useTranslation();
  const { isSaved, toggleSaved } = useSaveToggle(event);
  return (
    <IconButton
      icon={isSaved ? 'star' : 'star-outline'}
      color={isSaved ? 'star' : 'textSecondary'}
      label={t(isSaved ? 'saved.unsaveEvent' : 'saved.saveEvent', { title: event.title })}
      onPress={toggleSaved}
    />
  );
}
