import type { ComponentType } from 'react';

import type { VenueCategory } from '../../api/types';
import { daylightPalettes, stagePalettes, type CoverPalette } from '../../styles/coverPalettes';

import { galleryScenes } from './galleryScenes';
import { museumScenes } from './museumScenes';
import { musicScenes } from './musicScenes';
import { otherScenes } from './otherScenes';
import type { SceneProps } from './scene';
import { siteScenes } from './siteScenes';
import { theatreScenes } from './theatreScenes';

type NonEmptyArray<Item> = readonly [Item, ...Item[]];

const ARTWORK: Record<
  VenueCategory,
  { scenes: NonEmptyArray<ComponentType<SceneProps>>; palettes: NonEmptyArray<CoverPalette> }
> = {
  museum: { scenes: museumScenes, palettes: daylightPalettes },
  gallery: { scenes: galleryScenes, palettes: daylightPalettes },
  theatre: { scenes: theatreScenes, palettes: stagePalettes },
  music: { scenes: musicScenes, palettes: stagePalettes },
  site: { scenes: siteScenes, palettes: daylightPalettes },
  other: { scenes: otherScenes, palettes: daylightPalettes },
};

const HASH_MODULUS = 2 ** 31 - 1;
const HASH_MULTIPLIER = 48_271;
const OFFSET_COUNT = 41;

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => ((hash + character.charCodeAt(0)) * HASH_MULTIPLIER) % HASH_MODULUS,
    0,
  );
}

/** Derives a listing's picture from its `id`, so that it is the same wherever it appears. */
export function getCoverVariant(category: VenueCategory, id: string) {
  // Each choice consumes one mixed-radix digit of the hash, which keeps the choices independent.
  let remainingHash = hashText(id);
  function pickIndex(count: number): number {
    const index = remainingHash % count;
    remainingHash = Math.floor(remainingHash / count);
    return index;
  }
  function pickItem<Item>(items: NonEmptyArray<Item>): Item {
    return items[pickIndex(items.length)] ?? items[0];
  }

  const { scenes, palettes } = ARTWORK[category];
  const { top, bottom } = pickItem(palettes);
  return {
    Scene: pickItem(scenes),
    palette: { ...pickItem(palettes), top, bottom },
    // Musical notes read wrongly in a mirror.
    isMirrored: category !== 'music' && pickItem([false, true]),
    offset: pickIndex(OFFSET_COUNT) - (OFFSET_COUNT - 1) / 2,
  };
}
