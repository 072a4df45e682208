import type { DemoContext } from './demo-context';

export async function createDemoMatches(_demo: DemoContext): Promise<void> {}
