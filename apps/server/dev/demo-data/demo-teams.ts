import type { DemoContext } from './demo-context';

export async function createDemoTeams(_demo: DemoContext): Promise<void> {}
