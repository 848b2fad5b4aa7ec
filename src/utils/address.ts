import type { VenueSummary } from '../api/types';

import { preventLineBreaks } from './text';

type Address = Pick<VenueSummary, 'address' | 'postcode'>;

/** Formats as "Cromwell Road, SW7 2RL", without repeating a postcode that the address contains. */
export function formatAddress({ address, postcode }: Address): string {
  if (address.toUpperCase().includes(postcode)) return address;
  return address ? `${address}, ${postcode}` : postcode;
}

/** Like `formatAddress`, for the screen: a line never breaks inside the postcode. */
export function formatAddressLabel(venue: Address): string {
  return formatAddress(venue).replace(venue.postcode, preventLineBreaks);
}
