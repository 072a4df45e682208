import { createUser } from '../../src/features/users/create-user';
import { updateProfile } from '../../src/features/users/update-profile';
import { getActivePlayer } from '../../src/features/users/viewer';
import { createQueryContext, type ServerContext } from '../../src/infrastructure/context';
import { runTransaction } from '../../src/infrastructure/database/transaction';
import { DEMO_MODERATOR_NAME, DEMO_PLAYERS, DEMO_TIME_ZONE, getDemoEmail } from './demo-accounts';
import type { DemoContext } from './demo-context';

export async function createDemoPlayers(context: ServerContext): Promise<DemoContext['players']> {
  const entries = await runTransaction(context, async (transaction) => {
    const players = [];
    for (const [displayName, skillLevel, age] of DEMO_PLAYERS) {
      const email = getDemoEmail(displayName);
      const birthDate = `${transaction.now.getUTCFullYear() - age}-01-01`;
      const user = { email, displayName, skillLevel, birthDate, timeZone: DEMO_TIME_ZONE, homeCourtId: null };
      const id = await createUser(transaction, user);
      const isModerator = displayName === DEMO_MODERATOR_NAME;
      await transaction.database.updateTable('users').set({ isModerator }).where('id', '=', id).execute();
      players.push([displayName, await getActivePlayer(transaction, id)]);
    }
    return players;
  });
  return Object.fromEntries(entries) as DemoContext['players'];
}

/** Returns null unless every demo account exists and is active. */
export async function findDemoPlayers(context: ServerContext): Promise<DemoContext['players'] | null> {
  const entries = [];
  for (const [name] of DEMO_PLAYERS) {
    const user = await context.database
      .selectFrom('users')
      .select('id')
      .where('email', '=', getDemoEmail(name))
      .where('suspendedAt', 'is', null)
      .executeTakeFirst();
    if (!user) return null;
    entries.push([name, await getActivePlayer(createQueryContext(context), user.id)]);
  }
  return Object.fromEntries(entries) as DemoContext['players'];
}

export async function setDemoHomeCourts({ context, players, courtIds }: DemoContext): Promise<void> {
  for (const [name, , , courtName] of DEMO_PLAYERS) {
    await updateProfile(context, players[name], { homeCourtId: courtIds[courtName] });
  }
}
