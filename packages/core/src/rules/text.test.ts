import { describe, expect, it } from 'vitest';
import { foldText, tokenizeText } from './text';

describe('foldText', () => {
  it.each([
    ['JayRock', 'jayrock'],
    ['José', 'jose'],
    ['Straße', 'strasse'],
    ['ＪＡＹ', 'jay'],
    ['МИША', 'миша'],
    ['ΝΊΚΟΣ', 'νικοσ'],
    ['Jay\u200bRock', 'jayrock'],
    ['  Big   Sol ', 'big sol'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('preserves the voicing marks of kana', () => {
    expect(foldText('バス')).not.toBe(foldText('ハス'));
  });
});

describe('tokenizeText', () => {
  it('splits on punctuation and drops apostrophes', () => {
    expect(tokenizeText('St. Mary’s Park-North')).toEqual(['st', 'marys', 'park', 'north']);
  });
});
