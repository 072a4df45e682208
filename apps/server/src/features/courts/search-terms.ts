import { tokenizeText } from '@streetball/core/rules/text';

// Terms are tokenised here and cast directly, because PostgreSQL's parser depends on the database locale.
// A token holds only letters, marks and digits, so it needs no escaping inside quotes.

const UNSPACED_SCRIPT_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}]/u;

/** A script without spaces has no word boundaries, so every suffix is indexed. */
function expandToken(token: string): string[] {
  if (!UNSPACED_SCRIPT_PATTERN.test(token)) return [token];
  const characters = Array.from(token);
  return characters.map((_, index) => characters.slice(index).join(''));
}

/** Returns the tsvector literal that `courts.search_terms` stores. */
export function buildSearchTerms(name: string | null): string {
  return tokenizeText(name ?? '')
    .flatMap(expandToken)
    .map((term) => `'${term}'`)
    .join(' ');
}
