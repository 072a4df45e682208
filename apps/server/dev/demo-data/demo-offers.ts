import type { DemoContext } from './demo-context';

export async function createDemoOffers(_demo: DemoContext): Promise<void> {}
