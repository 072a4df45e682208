import type { ImportResult } from './import-courts';
import { quoteValue, type CourtRow, type SkipCategory } from './import-result';

const CATEGORY_LABELS: Record<SkipCategory, string> = {
  merged: 'Merged into another row',
  alreadyListed: 'Already listed',
  otherSport: 'Other sport',
  private: 'Private or closed',
  invalid: 'Invalid',
};

function describeCourt({ rowNumber, court }: CourtRow): string {
  const { name, lat, lng, hoopCount, isIndoor, hasLights, surface, accessNotes } = court;
  const details = [
    `${name === null ? 'an unnamed court' : quoteValue(name)} at ${lat}, ${lng}`,
    hoopCount !== null && `hoops: ${hoopCount}`,
    isIndoor !== null && (isIndoor ? 'indoor' : 'outdoor'),
    hasLights !== null && (hasLights ? 'lights' : 'no lights'),
    surface,
    accessNotes !== '' && quoteValue(accessNotes),
  ];
  return `Row ${rowNumber} would add ${details.filter(Boolean).join('; ')}`;
}

/** The counts come last, so that they stay on screen after a long list of rows. */
export function formatImportResult({ courtRows, skippedRows, attribution }: ImportResult, isDryRun: boolean): string {
  const skipCounts = Object.entries(CATEGORY_LABELS).map(
    ([category, label]) => `  ${label}: ${skippedRows.filter((row) => row.category === category).length}`,
  );
  return [
    ...(isDryRun ? courtRows.map(describeCourt) : []),
    ...courtRows.flatMap(({ rowNumber, warnings }) =>
      warnings.map((warning) => `Row ${rowNumber} warning: ${warning}`),
    ),
    ...skippedRows.map(({ rowNumber, reason }) => `Row ${rowNumber} skipped: ${reason}`),
    '',
    `Rows read: ${courtRows.length + skippedRows.length}`,
    isDryRun
      ? `Courts to add: ${courtRows.length} (dry run, nothing was written)`
      : `Courts added: ${courtRows.length}`,
    `Rows skipped: ${skippedRows.length}`,
    ...skipCounts,
    `Attribution: ${attribution ?? 'none'}`,
  ].join('\n');
}
