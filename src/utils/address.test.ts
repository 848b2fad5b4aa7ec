import { formatAddress, formatAddressLabel } from './address';

it.each([
  ['Cromwell Road', 'SW7 2RL', 'Cromwell Road, SW7 2RL'],
  ['Cromwell Road, London sw7 2rl', 'SW7 2RL', 'Cromwell Road, London sw7 2rl'],
  ['Cromwell Road', '', 'Cromwell Road'],
  ['', 'SW7 2RL', 'SW7 2RL'],
])('joins "%s" and "%s" as "%s"', (address, postcode, expected) => {
  expect(formatAddress({ address, postcode })).toBe(expected);
});

it('keeps a label’s postcode on one line', () => {
  expect(formatAddressLabel({ address: 'Cromwell Road', postcode: 'SW7 2RL' })).toBe(
    'Cromwell Road, SW7\u00A02RL',
  );
});
