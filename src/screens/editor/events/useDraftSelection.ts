import { useCallback, useState } from 'react';

import { useEventActions, type EditorEventFilter } from '../../../api/editorEvents';

const NO_IDS: ReadonlySet<string> = new Set();

export type DraftSelection = ReturnType<typeof useDraftSelection>;

/** The drafts selected under `filter`. Under any other filter the selection is empty. */
export function useDraftSelection(filter: EditorEventFilter) {
  const { fetchDraftIds } = useEventActions();
  const filterKey = JSON.stringify(filter);
  const [state, setState] = useState({ filterKey, ids: NO_IDS });
  const ids = state.filterKey === filterKey ? state.ids : NO_IDS;
  const setIds = (newIds: string[]) => setState({ filterKey, ids: new Set(newIds) });

  const toggleDraft = useCallback(
    (id: string) =>
      setState((previous) => {
        const newIds = new Set(previous.filterKey === filterKey ? previous.ids : NO_IDS);
        if (!newIds.delete(id)) newIds.add(id);
        return { filterKey, ids: newIds };
      }),
    [filterKey],
  );

  return {
    ids,
    toggleDraft,
    clearSelection: () => setIds([]),
    /** Selects the drafts on unloaded pages too. */
    selectAll: async () => setIds(await fetchDraftIds(filter)),
    /** Deselects the events that have since been published or deleted. */
    removeStaleIds: async () => setIds((await fetchDraftIds(filter)).filter((id) => ids.has(id))),
  };
}
