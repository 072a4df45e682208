import type { DemoContext } from './demo-context';

export async function createDemoCheckIns(_demo: DemoContext): Promise<void> {}
