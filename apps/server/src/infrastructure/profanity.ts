import { ApiError } from '@streetball/core/contract/api-error';
import { countCodePoints, foldText } from '@streetball/core/rules/text';
import { DataSet, englishDataset, englishRecommendedTransformers, parseRawPattern, RegExpMatcher } from 'obscenity';
import {
  ADDITIONAL_SLUR_TERMS,
  ALLOWED_PHRASE_PATTERN,
  IGNORED_TERMS,
  SLUR_TERMS,
  TERM_PREFIXES,
  TERM_SUFFIXES,
  UNAMBIGUOUS_TERMS,
} from './profanity-lists';
import { createPrefilter } from './profanity-prefilter';

// The library matches substrings, which refuses Dickinson and Josh17. Here it is applied one word at a time.

type WordPredicate = (word: string) => boolean;

/** Includes the symbols and invisible characters that are used to disguise a word. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}\p{Cf}@$!|*]+/gu;
const SPELLED_OUT_WORD_PATTERN = /(?<!\p{L})\p{L}(?:[ ._-]\p{L}(?!\p{L})){2,}/gu;
/** The data set also has abbreviations of three letters, which occur inside names such as Fukuda. */
const MIN_EMBEDDED_MATCH_LENGTH = 4;
const MAX_CACHED_WORD_COUNT = 20_000;
/** V8 stores a longer substring as a reference, which would keep its whole message in memory. */
const MAX_CACHED_WORD_LENGTH = 12;

function hasOnlyKnownAffixes(word: string, startIndex: number, endIndex: number): boolean {
  let suffix = word.slice(endIndex + 1);
  // The matcher collapses repeated letters, so a match ends before the repetitions of its last letter.
  while (!TERM_SUFFIXES.includes(suffix) && suffix[0] === word[endIndex]) suffix = suffix.slice(1);
  return TERM_PREFIXES.includes(word.slice(0, startIndex)) && TERM_SUFFIXES.includes(suffix);
}

/** "BigAce23" gives itself, "bigace", "big" and "ace". A form that is mostly digits is a number, not a disguise. */
function listWordForms(word: string): string[] {
  const trimmedWord = word.replace(/^\P{L}+|\P{L}+$/gu, '');
  return [...new Set([word, trimmedWord, ...trimmedWord.split(/(?<=\p{Ll})(?=\p{Lu})|\p{N}+/u)])]
    .map(foldText)
    .filter((form) => form.replace(/\d/g, '').length * 2 >= form.length);
}

function createWordPredicate(isTermIncluded: (term: string) => boolean): WordPredicate {
  const dataset = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf((phrase) => !isTermIncluded(phrase.metadata?.originalWord ?? ''));
  for (const originalWord of ADDITIONAL_SLUR_TERMS) {
    dataset.addPhrase((phrase) => phrase.setMetadata({ originalWord }).addPattern(parseRawPattern(originalWord)));
  }
  const terms = dataset.build();
  const matcher = new RegExpMatcher({ ...terms, ...englishRecommendedTransformers });
  const isCandidate = createPrefilter(terms.blacklistedTerms);

  function isListedForm(form: string): boolean {
    return matcher.getAllMatches(form).some((match) => {
      const term = dataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord ?? '';
      if (UNAMBIGUOUS_TERMS.includes(term) && match.matchLength >= MIN_EMBEDDED_MATCH_LENGTH) return true;
      return hasOnlyKnownAffixes(form, match.startIndex, match.endIndex);
    });
  }
  return (word) => isCandidate(word) && listWordForms(word).some(isListedForm);
}

/** Chat repeats a small vocabulary, and matching a word costs far more than looking it up. */
function cacheResults(predicate: WordPredicate): WordPredicate {
  const results = new Map<string, boolean>();
  return (word) => {
    if (word.length > MAX_CACHED_WORD_LENGTH) return predicate(word);
    const cachedResult = results.get(word);
    if (cachedResult !== undefined) return cachedResult;
    if (results.size >= MAX_CACHED_WORD_COUNT) results.clear();
    const result = predicate(word);
    results.set(word, result);
    return result;
  };
}

const isProfanity = createWordPredicate((term) => !IGNORED_TERMS.includes(term));
const isSlur = cacheResults(createWordPredicate((term) => SLUR_TERMS.includes(term)));

/** Preserves the length of `text`, so that an index into the result is an index into `text`. */
function eraseAllowedPhrases(text: string): string {
  return text.replace(ALLOWED_PHRASE_PATTERN, (phrase) => ' '.repeat(phrase.length));
}

/** Applies to display, team, court and tournament names. */
export function assertAcceptableName(name: string): void {
  const joinedName = name.replace(SPELLED_OUT_WORD_PATTERN, (letters) => letters.replace(/\P{L}/gu, ''));
  const words = eraseAllowedPhrases(joinedName).match(WORD_PATTERN) ?? [];
  if (words.some(isProfanity)) throw new ApiError('name_not_allowed', 'name contains a word on the profanity list');
}

/** Replaces each character of a slur with an asterisk. The result has as many code points as `text`. */
export function maskSlurs(text: string): string {
  const checkedText = eraseAllowedPhrases(text);
  return text.replace(WORD_PATTERN, (word, index: number) =>
    isSlur(checkedText.slice(index, index + word.length)) ? '*'.repeat(countCodePoints(word)) : word,
  );
}
