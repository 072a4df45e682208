// The word list is the English data set of the obscenity package. These lists adapt it to names of people and places.
// The first three hold values of its `originalWord` metadata.

/** Ordinary surnames and words in other languages. */
export const IGNORED_TERMS = ['abeed', 'abo', 'felch', 'hooker', 'scat'];

/** Refused inside any word. Every other term is refused only as a whole word, with an optional affix. */
export const UNAMBIGUOUS_TERMS = [
  ...['bitch', 'blowjob', 'buttplug', 'cunt', 'deepthroat', 'dildo', 'faggot', 'fuck', 'gangbang', 'handjob'],
  ...['masturbate', 'nigger', 'pussy', 'retard', 'vagina', 'wetback'],
];

/** Masked in chat, where other swearing is allowed. */
export const SLUR_TERMS = [
  ...['africoon', 'arabush', 'boonga', 'chingchong', 'chink', 'dyke', 'fag', 'kike', 'nigger', 'retard', 'spastic'],
  'tranny',
];

/** Slurs that the data set lacks. */
export const ADDITIONAL_SLUR_TERMS = [
  'beaner',
  'fagot',
  'faggot',
  'gook',
  'paki',
  'raghead',
  'spic',
  'towelhead',
  'wetback',
];

export const TERM_PREFIXES = [
  '',
  'bad',
  'big',
  'bull',
  'dip',
  'dog',
  'dumb',
  'eat',
  'fat',
  'horse',
  'jack',
  'my',
  'smart',
];

export const TERM_SUFFIXES = [
  ...['', 's', 'z', 'es', 'ed', 'er', 'ers', 'ies', 'ing', 'o', 'y'],
  ...[
    'bag',
    'eater',
    'face',
    'hat',
    'head',
    'heads',
    'hole',
    'holes',
    'hub',
    'licker',
    'shot',
    'star',
    'sucker',
    'wipe',
  ],
];

/** Names and phrases that would otherwise match. */
export const ALLOWED_PHRASE_PATTERN = new RegExp(
  `\\b(${[
    ...['b[ií]ch', 'cumming', 'cum laude', 'dicker', 'fk', 'fu', 'pissed', 'spic[ey][a-z]*', 'spic and span'],
    ...['van ?dyke', 'dyke (avenue|park|playground|road|street)', 'dick [a-z]+ (center|court|park|playground)'],
    ...['(cerro|monte|r[ií]o) negro', 'negro leagues?', '[a-z]*[aeu]ngga[a-z]*', '(fire|flame) retardant'],
  ].join('|')})\\b`,
  'giu',
);
