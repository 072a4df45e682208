import type { RunSummary } from '@streetball/core/contract/runs';
import { isRunActive, RUN_DURATION_MS } from '@streetball/core/rules/runs';

/**
 * Returns the run as it stands at `now`. The start and the end of a run publish no event, and a cached run can be days
 * old. An unchanged run keeps its identity, so that its memoised row does not re-render.
 */
export function advanceRun<Run extends RunSummary>(run: Run, now: Date): Run {
  if (!isRunActive(run.status)) return run;
  const elapsedMs = now.getTime() - Date.parse(run.startsAt);
  if (elapsedMs >= RUN_DURATION_MS) return { ...run, status: 'done', isLive: false };
  return elapsedMs >= 0 && !run.isLive ? { ...run, isLive: true } : run;
}

/** Returns the runs that are live or upcoming at `now`. */
export function selectActiveRuns(runs: RunSummary[], now: Date): RunSummary[] {
  return runs.map((run) => advanceRun(run, now)).filter((run) => isRunActive(run.status));
}
