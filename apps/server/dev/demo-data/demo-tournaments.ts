import type { DemoContext } from './demo-context';

export async function createDemoTournaments(_demo: DemoContext): Promise<void> {}
