import type { TeamSummary } from '@streetball/core/contract/teams';

export function getTeamLink({ id, name }: TeamSummary): { path: string; message: string } {
  return { path: `/teams/${id}`, message: `${name} on Streetball` };
}
