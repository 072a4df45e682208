import type { ScenarioContext } from './scenario';

export async function openCourt({ openApp, signInAs, getCourtId }: ScenarioContext, name: string, suffix = '') {
  return openApp(await signInAs('JayRock'), { path: `/courts/${await getCourtId(name)}${suffix}` });
}
