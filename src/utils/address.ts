import type { VenueSummary } from '../api/types';

/** Formats as "Cromwell Road, SW7 2RL", without repeating a postcode that the address contains. */
export function formatAddress({ address, postcode }: Pick<VenueSummary, 'address' | 'postcode'>) {
  if (address.toUpperCase().includes(postcode)) return address;
  return address ? `${address}, ${postcode}` : postcode;
}
