import type { DemoContext } from './demo-context';

export async function createDemoReports(_demo: DemoContext): Promise<void> {}
