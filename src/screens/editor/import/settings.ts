import type { ImportOptions } from '../../../api/imports';
import type { Schemas } from '../../../api/types';

/** The editor's choices. They keep the venue's name for display, where the request needs only its id. */
export type ImportSettings = Omit<ImportOptions, 'venue'> & {
  venue?: { id: string; name: string };
};

export interface SettingsProps {
  settings: ImportSettings;
  onChange: (changes: Partial<ImportSettings>) => void;
}

export function toImportOptions({ venue, ...options }: ImportSettings): ImportOptions {
  return { ...options, venue: venue?.id };
}

/** Adds `choice`, and drops the earlier choices that it contradicts. Only the address takes several columns. */
export function addColumnChoice(
  choice: Schemas['ColumnChoice'],
  choices: Schemas['ColumnChoice'][] = [],
): Schemas['ColumnChoice'][] {
  const isExclusive = choice.field !== 'address';
  const earlierChoices = choices
    .filter(({ index }) => index !== choice.index)
    .map((other) =>
      isExclusive && other.field === choice.field ? { ...other, field: '' } : other,
    );
  return [...earlierChoices, choice];
}
