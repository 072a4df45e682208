import type { Page } from '@playwright/test';
import type { DemoPlayerName } from '@streetball/server/dev/demo-data/demo-accounts';
import type { TestPlayer } from '@streetball/server/test/factories/players';
import type { TestServer } from '@streetball/server/test/test-server';
import type { PhoneOptions } from './phone';

export interface ScenarioContext {
  /** Holds the demo data. The scenarios of one file share it, in order. */
  server: TestServer;
  signInAs: (name: DemoPlayerName) => Promise<TestPlayer>;
  getCourtId: (name: string) => Promise<string>;
  openApp: (player: TestPlayer | null, options?: PhoneOptions) => Promise<Page>;
}

/** One state of one screen. Each file in `scenarios/` exports an array of them as `scenarios`. */
export interface Scenario {
  name: string;
  /** The path in `src/app` without groups, such as `runs/[runId]`. A web page of the server has none. */
  route?: string;
  /** Resolves to a page that shows the state. It is captured once no skeleton remains, unless `isLoading` is set. */
  open: (context: ScenarioContext) => Promise<Page>;
  isLoading?: boolean;
}
