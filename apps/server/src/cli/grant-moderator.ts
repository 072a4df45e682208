import { Command } from 'commander';
import { changeModeratorRole } from '../features/moderation/change-moderator-role';
import { systemClock } from '../infrastructure/clock';
import { withMigratedDatabase } from './with-migrated-database';

export function createGrantModeratorCommand(): Command {
  return new Command('grant-moderator')
    .description('give an existing adult account the moderator role')
    .argument('<email>', 'the email address of the account')
    .option('--revoke', 'remove the role instead')
    .action(async (email: string, options: { revoke?: true }) => {
      const isModerator = !options.revoke;
      const { displayName, hasChanged } = await withMigratedDatabase((database) =>
        changeModeratorRole(database, { email, isModerator, now: systemClock.getNow() }),
      );
      const role = isModerator ? 'a moderator' : 'a player without the moderator role';
      console.log(`${displayName} is ${hasChanged ? 'now' : 'already'} ${role}.`);
    });
}
