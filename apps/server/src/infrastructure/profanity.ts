import { ApiError } from '@streetball/core/contract/api-error';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Applies to display, team, court and tournament names. */
export function assertAcceptableName(name: string): void {
  if (matcher.hasMatch(name)) throw new ApiError('name_not_allowed', 'name contains a word on the profanity list');
}
