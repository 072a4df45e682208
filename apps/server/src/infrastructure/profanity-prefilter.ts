import { SyntaxKind, type BlacklistedTerm } from 'obscenity';

/** The matcher replaces no character of such a word. It only ignores case and repeated letters. */
const ASCII_WORD_PATTERN = /^[a-z]+$/i;

function collapseRepeatedLetters(text: string): string {
  return text.replace(/(.)\1+/g, '$1');
}

/** Every match of a pattern contains its literals, whatever its optional parts and wildcards match. */
function getLongestLiteral({ pattern }: BlacklistedTerm): string {
  const literals = pattern.nodes.map((node) =>
    node.kind === SyntaxKind.Literal ? String.fromCodePoint(...node.chars) : '',
  );
  return literals.reduce((longest, literal) => (literal.length > longest.length ? literal : longest));
}

/**
 * Returns a predicate that is false only for a word that matches none of `terms`. It runs one regular expression, where
 * the matcher runs one for each term.
 */
export function createPrefilter(terms: BlacklistedTerm[]): (word: string) => boolean {
  const literalPattern = new RegExp(terms.map(getLongestLiteral).map(collapseRepeatedLetters).join('|'));
  return (word) => !ASCII_WORD_PATTERN.test(word) || literalPattern.test(collapseRepeatedLetters(word.toLowerCase()));
}
