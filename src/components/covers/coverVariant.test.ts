import fc from 'fast-check';

import { getCoverVariant } from './coverVariant';

const ids = fc.sample(fc.uuid({ version: 4 }), { seed: 7, numRuns: 3000, unbiased: true });

function getVariantKey(id: string) {
  const { Scene, ...composition } = getCoverVariant('museum', id);
  return JSON.stringify([Scene.name, composition]);
}

it('gives ten listings of one category ten different pictures', () => {
  expect(new Set(ids.slice(0, 10).map(getVariantKey)).size).toBe(10);
});

it('combines every scene with every backdrop and every subject palette', () => {
  const pairs = ids
    .map((id) => getCoverVariant('museum', id))
    .map(({ Scene, palette }) => `${Scene.name}${palette.top}${palette.ground}${palette.deep}`);

  expect(new Set(pairs).size).toBe(3 * 8 * 8);
});
