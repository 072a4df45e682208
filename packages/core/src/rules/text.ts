/**
 * Returns the form of `text` that is used for comparison: compatibility characters, case, accents and invisible
 * characters are removed. Combining marks of other scripts are letters in their own right and are preserved.
 */
export function foldText(text: string): string {
  // The round trip through upper case expands ß to ss.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u115f\u1160]|\p{Cf}/gu, '')
    .replace(/ς/g, 'σ')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits `text` into folded words. Apostrophes are dropped, so "Mary's" and "Marys" give the same token. */
export function tokenizeText(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’`]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
