import type { Page } from '@playwright/test';
import { COURT_NAME_MAX_LENGTH } from '@streetball/core/contract/courts';
import { DISPLAY_NAME_MAX_LENGTH } from '@streetball/core/rules/display-name';
import { TEAM_NAME_MAX_LENGTH } from '@streetball/core/rules/teams';
import { TOURNAMENT_NAME_MAX_LENGTH } from '@streetball/core/rules/tournaments';
import type { TestServer } from '@streetball/server/test/test-server';

/** Each sample is repeated or cut to `maxLength`. */
const NAME_COLUMNS = [
  { table: 'users', column: 'displayName', maxLength: DISPLAY_NAME_MAX_LENGTH, sample: 'MammothWoodwormMamba' },
  { table: 'teams', column: 'name', maxLength: TEAM_NAME_MAX_LENGTH, sample: 'Wynnewood Mammoth Mambas' },
  {
    table: 'tournaments',
    column: 'name',
    maxLength: TOURNAMENT_NAME_MAX_LENGTH,
    sample: 'Wynnewood Midsummer Memorial Showdown IV',
  },
  {
    table: 'courts',
    column: 'name',
    maxLength: COURT_NAME_MAX_LENGTH,
    sample: 'Wilma Woodward Memorial Playground and Community Recreation Center, North Courts',
  },
] as const;

/** Maps each name in the database, also in upper case, to the longest name of its kind. */
async function loadReplacements(server: TestServer) {
  const replacements: Record<string, string> = {};
  for (const { table, column, maxLength, sample } of NAME_COLUMNS) {
    const longestName = ''.padEnd(maxLength, sample);
    const rows = await server.database.selectFrom(table).select(`${column} as name`).execute();
    for (const { name } of rows.filter((row) => row.name)) {
      replacements[name.toUpperCase()] = longestName.toUpperCase();
      replacements[name] = longestName;
    }
    // A longest name that contains another name stays as it is.
    replacements[longestName] = longestName;
    replacements[longestName.toUpperCase()] = longestName.toUpperCase();
  }
  return replacements;
}

/**
 * Replaces every name in the page's text from now on. The scenarios find their controls by the real names, and this
 * also reaches names inside notifications and open sheets. Components still receive the real names.
 */
export async function showLongestNames(page: Page, server: TestServer) {
  await page.evaluate(
    (replacements) => {
      const alternatives = Object.keys(replacements)
        .sort((first, second) => second.length - first.length)
        .map((name) => name.replace(/[^\w ]/g, '\\$&'));
      const namePattern = new RegExp(`\\b(${alternatives.join('|')})\\b`, 'g');

      function replaceNames() {
        const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        for (let node = walker.nextNode(); node; node = walker.nextNode()) {
          const text = node.nodeValue.replace(namePattern, (name) => replacements[name]);
          if (text !== node.nodeValue) node.nodeValue = text;
        }
      }
      replaceNames();
      new MutationObserver(replaceNames).observe(document.body, {
        childList: true,
        characterData: true,
        subtree: true,
      });
    },
    await loadReplacements(server),
  );
}
