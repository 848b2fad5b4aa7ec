import fc from 'fast-check';

import { parsePostcode, parsePostcodeOrDistrict } from './postcode';

it.each(['sw7 2dd', 'SW72DD', '  sw7   2dd ', 'SW7\u00A02DD'])('normalises "%s"', (input) => {
  expect(parsePostcode(input)).toBe('SW7 2DD');
});

it.each(['', 'SW7', 'SW7 2D', '12345', 'tate', 'SW7 2DD London', '%'])('rejects "%s"', (input) => {
  expect(parsePostcode(input)).toBeNull();
});

it('accepts a district for search', () => {
  expect(parsePostcodeOrDistrict(' ec1a ')).toBe('EC1A');
});

it('does not read an unfinished postcode as another district', () => {
  expect(parsePostcodeOrDistrict('E1 6')).toBeNull();
});

it('restores any postcode from its lower-case form without the space', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{1,2}[0-9][A-Z0-9]? [0-9][A-Z]{2}$/), (postcode) => {
      expect(parsePostcode(postcode.replace(' ', '').toLowerCase())).toBe(postcode);
    }),
    { seed: 4 },
  );
});
