import type { DemoContext } from './demo-context';

export async function createDemoChats(_demo: DemoContext): Promise<void> {}
