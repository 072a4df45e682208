import type { DemoPlayerName } from './demo-accounts';
import type { DemoCourtName } from './demo-courts';
import type { DemoTeamName } from './demo-teams';

/** Age in days, winner, loser, and the scores of both. */
export type DemoResult<Name> = [number, Name, Name, number, number];

/** At Riverside Park these leave JayRock within one win of MikaB's crown. */
export const DEMO_PLAYER_RESULTS: Partial<Record<DemoCourtName, DemoResult<DemoPlayerName>[]>> = {
  'Riverside Park': [
    [84, 'MikaB', 'JayRock', 21, 12],
    [79, 'MikaB', 'Zee', 21, 9],
    [73, 'JayRock', 'TJay', 21, 17],
    [68, 'DreDay', 'Lefty', 21, 14],
    [62, 'MikaB', 'TJay', 15, 8],
    [57, 'JayRock', 'Zee', 21, 18],
    [51, 'Big Sol', 'Lefty', 21, 16],
    [47, 'MikaB', 'DreDay', 21, 19],
    [43, 'TJay', 'Zee', 11, 7],
    [38, 'DreDay', 'JayRock', 21, 15],
    [34, 'MikaB', 'Big Sol', 21, 13],
    [30, 'Lefty', 'TJay', 21, 19],
    [26, 'JayRock', 'Priya', 21, 10],
    [22, 'DreDay', 'Zee', 21, 11],
    [19, 'MikaB', 'NiaHoops', 21, 17],
    [16, 'JayRock', 'Big Sol', 21, 19],
    [14, 'Zee', 'Marisol', 15, 12],
    [12, 'DreDay', 'MikaB', 22, 20],
    [9, 'JayRock', 'Zee', 15, 13],
    [7, 'MikaB', 'Lefty', 21, 8],
    [5, 'Big Sol', 'TJay', 21, 15],
    [2, 'JayRock', 'TJay', 21, 12],
  ],
  'The Cage': [
    [104, 'DreDay', 'Moe', 21, 9],
    [88, 'Big Sol', 'Moe', 21, 16],
    [70, 'DreDay', 'Big Sol', 21, 18],
    [55, 'Moe', 'Rook', 21, 7],
    [41, 'DreDay', 'Buckets', 21, 13],
    [28, 'Big Sol', 'Glide', 21, 12],
    [18, 'DreDay', 'Ace', 21, 16],
    [4, 'JayRock', 'Moe', 21, 14],
  ],
  'Lincoln Rec Center': [
    [98, 'Kobi O', 'Coach Lou', 21, 6],
    [81, 'NiaHoops', 'Ace', 21, 18],
    [66, 'Kobi O', 'Ace', 21, 15],
    [53, 'NiaHoops', 'Priya', 21, 11],
    [45, 'MikaB', 'Kobi O', 21, 16],
    [33, 'Ace', 'Glide', 21, 13],
    [24, 'Kobi O', 'JayRock', 21, 16],
    [15, 'Kobi O', 'Buckets', 21, 14],
    [6, 'NiaHoops', 'Marisol', 21, 10],
  ],
  'Mural Courts': [
    [60, 'Buckets', 'Priya', 21, 15],
    [36, 'Buckets', 'Old Man Winter', 11, 9],
    [11, 'Priya', 'Rook', 21, 13],
  ],
  'Foundry Yard': [
    [64, 'JayRock', 'Glide', 21, 16],
    [49, 'Glide', 'Rook', 21, 17],
    [20, 'JayRock', 'Rook', 21, 8],
  ],
};

export const DEMO_TEAM_RESULTS: Partial<Record<DemoCourtName, DemoResult<DemoTeamName>[]>> = {
  'The Cage': [
    [76, 'Glass Cleaners', 'No Fouls', 21, 14],
    [48, 'Riverside Kings', 'Glass Cleaners', 21, 18],
    [27, 'Uptown Trio', 'Glass Cleaners', 21, 12],
    [10, 'Glass Cleaners', 'No Fouls', 21, 19],
  ],
  'Lincoln Rec Center': [
    [58, 'Uptown Trio', 'Riverside Kings', 21, 15],
    [39, 'Uptown Trio', 'No Fouls', 21, 9],
    [13, 'Riverside Kings', 'Uptown Trio', 21, 19],
  ],
};
