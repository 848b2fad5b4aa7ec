import type { Schemas } from '../../../api/types';
import type { ToneName } from '../../../styles/theme';

export type Outcome = Schemas['ImportRow']['outcome'];

export const OUTCOMES: Outcome[] = ['created', 'updated', 'unchanged', 'duplicate', 'refused'];

export const OUTCOME_TONES: Record<Outcome, ToneName> = {
  created: 'success',
  updated: 'primary',
  unchanged: 'neutral',
  duplicate: 'warning',
  refused: 'error',
};

export function countRows({ counts }: Schemas['ImportReport']): number {
  return OUTCOMES.reduce((sum, outcome) => sum + counts[outcome], 0);
}
