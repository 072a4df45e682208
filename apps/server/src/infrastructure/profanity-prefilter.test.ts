import fc from 'fast-check';
import { englishDataset, englishRecommendedTransformers, parseRawPattern, RegExpMatcher } from 'obscenity';
import { expect, it } from 'vitest';
import { createPrefilter } from './profanity-prefilter';

const terms = englishDataset.build();
const isCandidate = createPrefilter(terms.blacklistedTerms);
const matcher = new RegExpMatcher({ ...terms, ...englishRecommendedTransformers });

const letters = fc.stringMatching(/^[a-zA-Z]{0,2}$/);

/** Spells a node of a pattern with its letters repeated and in either case. */
function spellNode(node) {
  if (node.childNode) return fc.oneof(fc.constant(''), spellNode(node.childNode));
  if (!node.chars) return letters;
  const spellings = node.chars
    .map((codePoint) => String.fromCodePoint(codePoint))
    .map((letter) => fc.constantFrom(letter, letter.toUpperCase(), letter + letter.toUpperCase()));
  return fc.tuple(...spellings).map((parts) => parts.join(''));
}

it('passes every spelling of a term that the matcher finds', () => {
  const words = fc
    .constantFrom(...terms.blacklistedTerms)
    .chain(({ pattern }) => fc.tuple(letters, ...pattern.nodes.map(spellNode), letters))
    .map((parts) => parts.join(''))
    .filter((word) => matcher.hasMatch(word));

  fc.assert(
    fc.property(words, (word) => {
      expect(isCandidate(word)).toBe(true);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it.each(['sh1t', 'fück', 'ｓｈｉｔ'])('passes %s, whose characters can obfuscate a term', (word) => {
  expect(isCandidate(word)).toBe(true);
});

it('rejects a word that lacks the longest literal of every term', () => {
  const isFoulCandidate = createPrefilter([{ id: 1, pattern: parseRawPattern('f[l]oul') }]);

  expect(isFoulCandidate('Floater')).toBe(false);
});
