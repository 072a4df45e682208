import { ApiError } from '@streetball/core/contract/api-error';
import { DAY_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { randomUUID } from 'node:crypto';
import { joinTeam } from '../../src/features/rosters/join-team';
import { inviteTeamMember } from '../../src/features/rosters/invite-team-member';
import { createTeam } from '../../src/features/teams/create-team';
import { findCaptainedRosters, type Roster } from '../../src/features/teams/roster-queries';
import { createQueryContext } from '../../src/infrastructure/context';
import type { DemoPlayerName } from './demo-accounts';
import type { DemoContext } from './demo-context';
import type { DemoCourtName } from './demo-courts';

interface DemoTeam {
  captain: DemoPlayerName;
  members: DemoPlayerName[];
  court: DemoCourtName;
  isRecruiting: boolean;
}

const DEMO_TEAMS = {
  'Riverside Kings': {
    captain: 'JayRock',
    members: ['DreDay', 'Priya', 'Buckets'],
    court: 'Riverside Park',
    isRecruiting: true,
  },
  'Glass Cleaners': { captain: 'Big Sol', members: ['Kobi O', 'TJay'], court: 'The Cage', isRecruiting: true },
  'Uptown Trio': { captain: 'MikaB', members: ['Lefty', 'NiaHoops'], court: 'Lincoln Rec Center', isRecruiting: false },
  'No Fouls': { captain: 'Ace', members: ['Zee', 'Moe'], court: 'Mural Courts', isRecruiting: true },
  'Sunday Legends': {
    captain: 'Coach Lou',
    members: ['Old Man Winter'],
    court: 'Reservoir Courts',
    isRecruiting: true,
  },
} satisfies Record<string, DemoTeam>;

export type DemoTeamName = keyof typeof DEMO_TEAMS;

const TEAM_AGE_MS = 120 * DAY_MS;

export async function getDemoTeam({ context, players }: DemoContext, name: DemoTeamName): Promise<Roster> {
  const { captain } = DEMO_TEAMS[name];
  const rosters = await findCaptainedRosters(createQueryContext(context), players[captain].id);
  const roster = rosters.find((candidate) => candidate.name === name);
  if (!roster) throw new ApiError('not_found', `Demo team ${name} does not exist with captain ${captain}`);
  return roster;
}

export async function createDemoTeams(demo: DemoContext): Promise<void> {
  const { context, clock, now, players, courtIds } = demo;
  clock.setTime(new Date(now.getTime() - TEAM_AGE_MS));
  for (const [name, { captain, members, court, isRecruiting }] of Object.entries(DEMO_TEAMS)) {
    const inviteeIds = members.map((member) => players[member].id);
    const input = { id: randomUUID(), name, homeCourtId: courtIds[court], isRecruiting, inviteeIds };
    const team = await createTeam(context, players[captain], input);
    for (const member of members) {
      clock.advanceTime(MINUTE_MS);
      await joinTeam(context, players[member], team.id);
    }
  }

  clock.setTime(now);
  const kings = await getDemoTeam(demo, 'Riverside Kings');
  await joinTeam(context, players.Marisol, kings.id);
  await inviteTeamMember(context, players.JayRock, { teamId: kings.id, playerId: players.Glide.id });
  const legends = await getDemoTeam(demo, 'Sunday Legends');
  await inviteTeamMember(context, players['Coach Lou'], { teamId: legends.id, playerId: players.JayRock.id });
}
