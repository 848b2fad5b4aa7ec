const APOSTROPHES = /['’‘‛ʼ′`]/g;

/** The characters that Unicode does not decompose. */
const SPELLINGS: Record<string, string> = {
  '&': ' and ',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
};

/**
 * Returns a name's words in lower case, without accents, apostrophes or punctuation. "&" becomes
 * "and", and "the" is dropped unless there is no other word. The result must equal that of the
 * server's `model.SplitName`.
 */
export function splitName(name: string): string[] {
  const words = name
    // NFKD would turn this apostrophe into a space.
    .replaceAll('´', '')
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(/[^a-z\d ]/g, (character) => SPELLINGS[character] ?? character)
    .split(/[^\p{L}\p{Nd}]+/u)
    .filter((word) => word !== '');
  const wordsWithoutArticles = words.filter((word) => word !== 'the');
  return wordsWithoutArticles.length > 0 ? wordsWithoutArticles : words;
}
