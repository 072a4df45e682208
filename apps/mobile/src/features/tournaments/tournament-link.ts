import type { Tournament } from '@streetball/core/contract/tournaments';

export function getTournamentLink({ id, name, format, court }: Tournament): { path: string; message: string } {
  return { path: `/tournaments/${id}`, message: `${name}: ${format} tournament at ${court.name}` };
}
