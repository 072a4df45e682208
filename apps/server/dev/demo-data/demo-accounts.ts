export const DEMO_TIME_ZONE = 'America/New_York';

/** Display name, skill level, age and home court. */
export const DEMO_PLAYERS = [
  ['JayRock', 3, 26, 'Riverside Park'],
  ['DreDay', 4, 29, 'The Cage'],
  ['MikaB', 5, 24, 'Riverside Park'],
  ['TJay', 3, 22, 'Riverside Park'],
  ['Big Sol', 4, 34, 'The Cage'],
  ['NiaHoops', 4, 21, 'Lincoln Rec Center'],
  ['Lefty', 3, 31, 'Riverside Park'],
  ['Kobi O', 4, 27, 'Lincoln Rec Center'],
  ['Ace', 4, 19, 'Lincoln Rec Center'],
  ['Zee', 3, 25, 'Riverside Park'],
  ['Moe', 3, 38, 'The Cage'],
  ['Rook', 2, 18, 'Foundry Yard'],
  ['Priya', 3, 28, 'Mural Courts'],
  ['Coach Lou', 2, 52, 'Lincoln Rec Center'],
  ['Marisol', 3, 23, 'Norris Square'],
  ['Buckets', 4, 30, 'Mural Courts'],
  ['Glide', 3, 20, 'Foundry Yard'],
  ['Old Man Winter', 2, 47, 'Reservoir Courts'],
  ['Lil Theo', 2, 15, 'Riverside Park'],
  ['Ref Rae', 1, 41, 'The Cage'],
] as const;

export type DemoPlayerName = (typeof DEMO_PLAYERS)[number][0];

export const DEMO_MODERATOR_NAME: DemoPlayerName = 'Ref Rae';

export function getDemoEmail(name: DemoPlayerName): string {
  return `${name.replaceAll(' ', '').toLowerCase()}@example.com`;
}
