import { program } from 'commander';
import { runCommand } from '../infrastructure/run-command';
import { createGrantModeratorCommand } from './grant-moderator';
import { createImportCourtsCommand } from './import-courts';
import { createMigrateCommand } from './migrate';

program
  .name('npm run admin --')
  .description('Operator commands. Each acts on the database at DATABASE_URL.')
  .addCommand(createMigrateCommand())
  .addCommand(createImportCourtsCommand())
  .addCommand(createGrantModeratorCommand());

await runCommand(() => program.parseAsync());
