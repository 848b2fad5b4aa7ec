import type { CoverPalette } from '../../styles/coverPalettes';

/**
 * A scene draws on a 390 x 260 canvas. Thumbnails crop it to the middle 260 units, so the subject
 * stays between x = 65 and x = 325.
 */
export interface SceneProps {
  palette: CoverPalette;
  /** From -20 to 20. Moves a secondary element, such as the sun or a spotlight. */
  offset: number;
}

/** Builds one SVG path from `count` subpaths, which costs one native view instead of `count`. */
export function repeatPath(count: number, getSubpath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => getSubpath(index)).join('');
}

export function getCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}
