import { startTransition, useOptimistic } from 'react';

import { useSavedItem, type SavedItem } from '../../api/savedEvents';
import type { Event } from '../../api/types';
import { useSessionStore } from '../../stores/session';

import { useMemberAction } from './useMemberAction';
import { useSaveActions } from './useSaveActions';

/**
 * Drives a save control. `isSaved` flips on the press, while the change is still being stored, and
 * flips back if that fails. For a guest, `toggleSaved` opens Sign in.
 */
export function useSaveToggle(event: Event) {
  const [item, setOptimisticItem] = useOptimistic<SavedItem | undefined>(useSavedItem(event.id));
  const { saveEvent, unsaveEvent } = useSaveActions();
  const runMemberAction = useMemberAction();

  function saveOptimistically() {
    startTransition(async () => {
      const reminder = useSessionStore.getState().user?.defaultReminder ?? 'none';
      setOptimisticItem({ event, reminder });
      await saveEvent(event);
    });
  }

  function toggleSaved() {
    if (item) {
      startTransition(async () => {
        setOptimisticItem(undefined);
        await unsaveEvent(item);
      });
    } else {
      runMemberAction({ type: 'save', event, run: saveOptimistically });
    }
  }

  return { isSaved: item !== undefined, toggleSaved };
}
