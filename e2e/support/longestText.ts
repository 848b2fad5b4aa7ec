const SENTENCE = 'Drawing the River: Four Centuries of Maps, Panoramas and Engravings. ';

/** Returns prose of exactly `length` characters, for a field's maximum length. */
export function buildText(length: number): string {
  return SENTENCE.repeat(Math.ceil(length / SENTENCE.length))
    .slice(0, length)
    .replace(/ $/, '.');
}
