import { createLineSchema } from '@streetball/core/contract/fields';
import { Command, InvalidArgumentError } from 'commander';
import { resolve } from 'node:path';
import * as v from 'valibot';
import type { CourtFileOptions } from '../features/courts/import/read-court-file';
import { formatImportResult } from '../features/courts/import/format-result';
import { importCourts } from '../features/courts/import/import-courts';
import { systemClock } from '../infrastructure/clock';
import { OperatorError } from '../infrastructure/run-command';
import { withMigratedDatabase } from './with-migrated-database';

const ATTRIBUTION_MAX_LENGTH = 200;
const PROGRESS_INTERVAL_COUNT = 2500;

interface CommandOptions extends CourtFileOptions {
  attribution?: string;
  dryRun: boolean;
}

function parseAttribution(text: string): string {
  const result = v.safeParse(createLineSchema(0, ATTRIBUTION_MAX_LENGTH), text);
  if (!result.success) throw new InvalidArgumentError(`${result.issues[0].message}.`);
  return result.output;
}

function printProgress(processedCount: number, totalCount: number): void {
  if (processedCount % PROGRESS_INTERVAL_COUNT === 0 || processedCount === totalCount) {
    console.error(`Processed ${processedCount} of ${totalCount} courts`);
  }
}

async function runImport(file: string, { dryRun: isDryRun, ...options }: CommandOptions): Promise<void> {
  // npm runs a script in the package's directory, and exports the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  console.error(`Reading ${path}`);
  const result = await withMigratedDatabase((database) =>
    importCourts({ database, now: systemClock.getNow() }, path, { ...options, isDryRun, onProgress: printProgress }),
  );
  console.log(formatImportResult(result, isDryRun));
  if (result.courtRows.length === 0 && result.skippedRows.every((row) => row.category === 'invalid')) {
    throw new OperatorError(
      `Cannot import ${path}: every row is invalid, for the reasons above.\nNothing was imported.`,
    );
  }
}

export function createImportCourtsCommand(): Command {
  return new Command('import-courts')
    .description('add the basketball courts of a file; a second run changes nothing')
    .argument('<file>', 'a .geojson, .json (array of records), .csv, .tsv or .txt file')
    .option('--dry-run', 'list what would be added, and write nothing', false)
    .option('--name-column <column>', 'the column of court names (default: name)')
    .option('--no-name-column', 'import every court without a name')
    .option('--lat-column <column>', 'the latitude column (default: lat or latitude)')
    .option('--lng-column <column>', 'the longitude column (default: lng, lon or longitude)')
    .option(
      '--attribution <text>',
      'the credit shown on each court page (default: the OpenStreetMap credit for its files)',
      parseAttribution,
    )
    .option('--encoding <name>', 'the text encoding of the file', 'utf-8')
    .action(runImport);
}
