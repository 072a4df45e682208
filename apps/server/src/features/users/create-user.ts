import type { TransactionContext } from '../../infrastructure/database/transaction';
import { getCourt } from '../courts/court-queries';
import { buildBirthDateColumns } from './birth-date';
import { buildDisplayNameColumns, rethrowDisplayNameConflict } from './display-name';

interface NewUser {
  email: string;
  displayName: string;
  birthDate: string;
  timeZone: string;
  skillLevel: number;
  homeCourtId: string | null;
}

/** Returns the id of the new user. */
export async function createUser({ database, now }: TransactionContext, user: NewUser): Promise<string> {
  const { email, timeZone, skillLevel } = user;
  const homeCourt = user.homeCourtId === null ? null : await getCourt(database, user.homeCourtId);
  const { id } = await database
    .insertInto('users')
    .values({
      email,
      timeZone,
      skillLevel,
      homeCourtId: homeCourt?.id,
      ...buildDisplayNameColumns(user.displayName),
      ...buildBirthDateColumns(user.birthDate, timeZone),
      rulesAcceptedAt: now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rethrowDisplayNameConflict);
  return id;
}
