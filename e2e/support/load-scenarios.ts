import { readdirSync } from 'node:fs';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = new URL('../scenarios/', import.meta.url);

export function loadScenarioGroups(): Promise<{ groupName: string; scenarios: Scenario[] }[]> {
  return Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map(async (fileName) => ({
      groupName: fileName.replace(/\.ts$/, ''),
      scenarios: (await import(new URL(fileName, SCENARIO_DIRECTORY).href)).scenarios,
    })),
  );
}
