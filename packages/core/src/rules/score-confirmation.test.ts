import { describe, expect, it } from 'vitest';
import { getSubmissionRefusalReason, resolveSubmission, resolveTimeout } from './score-confirmation';

const START = new Date('2027-01-10T18:00:00Z');
const SCORE = { a: 21, b: 11 };
const OTHER_SCORE = { a: 21, b: 12 };

function createState(status, claimA = null, claimB = null) {
  const createSubmission = (claim) => claim && { claim, firstSubmittedAt: START };
  return { status, scheduledAt: START, submissions: { a: createSubmission(claimA), b: createSubmission(claimB) } };
}

describe('resolveSubmission', () => {
  const confirmed = { status: 'confirmed', score: SCORE, method: 'agreement' };

  it.each([
    ['a first score', createState('scheduled'), SCORE, { status: 'awaiting_confirm' }],
    ['a correction', createState('awaiting_confirm', null, OTHER_SCORE), SCORE, { status: 'awaiting_confirm' }],
    ['an equal score', createState('awaiting_confirm', SCORE), SCORE, confirmed],
    ['a different score', createState('awaiting_confirm', SCORE), OTHER_SCORE, { status: 'disputed' }],
    ['the mirrored score', createState('awaiting_confirm', SCORE), { a: 11, b: 21 }, { status: 'disputed' }],
    ['not_played against a score', createState('awaiting_confirm', SCORE), 'not_played', { status: 'disputed' }],
    ['agreement in a dispute', createState('disputed', SCORE, OTHER_SCORE), SCORE, confirmed],
    [
      'not_played from both sides',
      createState('disputed', 'not_played', SCORE),
      'not_played',
      { status: 'void', reason: 'not_played' },
    ],
  ])('resolves %s', (_name, state, claim, expected) => {
    expect(resolveSubmission(state, 'b', claim)).toEqual(expected);
  });
});

describe('resolveTimeout', () => {
  it.each([
    ['no submission', createState('scheduled'), { status: 'void', reason: 'no_submission' }],
    [
      'one score',
      createState('awaiting_confirm', null, SCORE),
      { status: 'confirmed', score: SCORE, method: 'timeout' },
    ],
    ['one not_played', createState('awaiting_confirm', 'not_played'), { status: 'void', reason: 'not_played' }],
    ['a dispute', createState('disputed', SCORE, OTHER_SCORE), { status: 'void', reason: 'unresolved_dispute' }],
  ])('settles %s', (_name, state, expected) => {
    expect(resolveTimeout(state)).toEqual(expected);
  });
});

describe('getSubmissionRefusalReason', () => {
  it.each([
    ['just before the start', createState('scheduled'), '17:59:59', 'match_not_started'],
    ['at the start', createState('scheduled'), '18:00:00', null],
    ['10 minutes after the own submission', createState('awaiting_confirm', SCORE), '18:10:00', null],
    ['later than that', createState('awaiting_confirm', SCORE), '18:10:01', 'correction_expired'],
    ["hours after the other side's submission", createState('awaiting_confirm', null, SCORE), '23:00:00', null],
    ['hours into a dispute', createState('disputed', SCORE, OTHER_SCORE), '23:00:00', null],
    ['in a confirmed match', createState('confirmed', SCORE, SCORE), '18:01:00', 'match_closed'],
    ['in a void match', createState('void'), '18:01:00', 'match_closed'],
  ])('answers a submission %s', (_name, state, time, expected) => {
    expect(getSubmissionRefusalReason(state, 'a', new Date(`2027-01-10T${time}Z`))).toBe(expected);
  });
});
