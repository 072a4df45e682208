import { appendDraftDigit, createScoreDraft, deleteDraftDigit, parseScoreDraft, selectDraftSide } from './score-draft';

/** In `keys`, "<" deletes and "a" or "b" selects that side. */
function typeKeys(keys: string, initialScore = null) {
  const draft = [...keys].reduce(
    (current, key) => {
      if (key === '<') return deleteDraftDigit(current);
      return key === 'a' || key === 'b' ? selectDraftSide(current, key) : appendDraftDigit(current, key);
    },
    createScoreDraft('a', initialScore),
  );
  return parseScoreDraft(draft);
}

describe('a score draft', () => {
  it.each([
    ['moves on after two digits', '2111', { a: 21, b: 11 }],
    ['accepts single digits', '7b0', { a: 7, b: 0 }],
    ['drops a leading zero', '07b11', { a: 7, b: 11 }],
    ['starts again on a third digit', '21119', { a: 21, b: 9 }],
    ['deletes back into the first side', '21<211', { a: 22, b: 11 }],
    ['overwrites a selected side', '2111a15', { a: 15, b: 11 }],
    ['is incomplete with one side', '21', null],
  ])('%s', (_name, keys, expected) => {
    expect(typeKeys(keys)).toEqual(expected);
  });

  it('keeps the other side of an initial score', () => {
    expect(typeKeys('22', { a: 21, b: 11 })).toEqual({ a: 22, b: 11 });
  });
});
