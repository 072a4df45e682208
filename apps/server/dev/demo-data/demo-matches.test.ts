import { describe, expect } from 'vitest';
import { listMyMatches } from '../../src/features/matches/match-lists';
import { submitClaim } from '../../src/features/matches/submit-claim';
import { createQueryContext } from '../../src/infrastructure/context';
import { it } from '../../test/fixtures';
import { findDemoPlayers } from './demo-players';
import { loadDemoData } from './load-demo-data';

describe('the demo matches', () => {
  it('let JayRock take the crown by confirming one score', async ({ server }) => {
    await loadDemoData(server.context);
    const { JayRock } = await findDemoPlayers(server.context);
    const matches = await listMyMatches(createQueryContext(server.context), JayRock);
    const { id, sides } = matches.find((match) => match.requiredAction === 'confirm_score');

    const match = await submitClaim(server.context, JayRock, id, sides.a.claim);

    expect(match).toMatchObject({ court: { name: 'Riverside Park' }, courtOutcome: { hasTakenCrown: true } });
  });
});
