import { describe, expect, it } from 'vitest';
import { assertAcceptableName, maskSlurs } from './profanity';

describe('assertAcceptableName', () => {
  it.each([
    ...['Dickinson Park', 'Scunthorpe', 'Hancock Playground', 'Van Dyke Playground', 'Dick Nichols Park'],
    ...['Cockburn Rec', 'Penistone Leisure Centre', 'Negro Leagues Memorial', 'Essex Street', 'Cummings Park'],
    ...['Hooker Park', 'Assata', 'Analia', 'Harshit', 'Fukuda', 'Jason Fu', 'Rangga', 'Georgy', 'Siriporn', 'Bích'],
    ...['Spicy P', 'Pakistan Ballers', 'The Assist Kings', 'J.F.K. Courts', 'Парк Горького', '代々木公園'],
  ])('accepts the ordinary name %s', (name) => {
    expect(() => assertAcceptableName(name)).not.toThrow();
  });

  it.each(['Josh17', 'P.S. 455', 'Court 717', 'Pier T17', 'Player 4551717', '4551 Ballers'])(
    'reads the digits of %s as a number',
    (name) => {
      expect(() => assertAcceptableName(name)).not.toThrow();
    },
  );

  it.each(['Shit Park', 'Fuckers', 'motherfucker', 'Asshole', 'bullshit', 'Dickheads', 'BigDickEnergy', 'Wankers FC'])(
    'refuses the profane name %s',
    (name) => {
      expect(() => assertAcceptableName(name)).toThrow(expect.objectContaining({ code: 'name_not_allowed' }));
    },
  );

  it.each([
    'Sh1t',
    'sh17',
    'a$$',
    'FuCk',
    'f*ck',
    'f.u.c.k',
    'fück',
    'ｓｈｉｔ',
    'sh\u200bit',
    'shiiittt',
    'shit23',
    'ass_man',
  ])('refuses the disguised name %s', (name) => {
    expect(() => assertAcceptableName(name)).toThrow(expect.objectContaining({ code: 'name_not_allowed' }));
  });
});

describe('maskSlurs', () => {
  it.each([
    ['you faggot', 'you ******'],
    ['🏀 R3TARDS, all of you', '🏀 *******, all of you'],
    ['line one\nwetback', 'line one\n*******'],
  ])('masks the slur in %j', (text, expectedText) => {
    expect(maskSlurs(text)).toBe(expectedText);
  });

  it.each(['that was a shit call', 'meet at Van Dyke at 6', 'el balón negro', 'from Nigeria', 'spicy food after?'])(
    'leaves %j unchanged',
    (text) => {
      expect(maskSlurs(text)).toBe(text);
    },
  );
});
