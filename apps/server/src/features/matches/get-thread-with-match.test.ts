import { describe, expect } from 'vitest';
import { createDirectChannel } from '../../../test/factories/chat';
import { createOpponentsWithMatch } from '../../../test/factories/matches';
import { it } from '../../../test/fixtures';

describe('getThreadWithMatch', () => {
  it("includes a match channel's match from the viewer's side", async ({ server }) => {
    const { playerB, matchId } = await createOpponentsWithMatch(server);
    const { channelId } = await playerB.call('getMatch', { matchId });

    expect(await playerB.call('getThread', { channelId })).toMatchObject({ match: { id: matchId, viewerSide: 'b' } });
  });

  it('has no match for a direct channel', async ({ server }) => {
    const { sender, channelId } = await createDirectChannel(server);

    expect(await sender.call('getThread', { channelId })).toMatchObject({ match: null });
  });
});
