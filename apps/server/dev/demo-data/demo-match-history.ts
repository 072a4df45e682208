import type { DemoContext } from './demo-context';

export async function createDemoMatchHistory(_demo: DemoContext): Promise<void> {}
