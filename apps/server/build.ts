import { build } from 'esbuild';
import { cp } from 'node:fs/promises';
import packageJson from './package.json' with { type: 'json' };

// @streetball/core is TypeScript source, so it is bundled. Every other dependency is loaded from node_modules.
const external = Object.keys(packageJson.dependencies).filter((name) => name !== '@streetball/core');

await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  external,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});

// The public pages read these directories relative to their module, which is now the bundle.
for (const directoryName of ['templates', 'assets']) {
  await cp(`src/features/public-pages/${directoryName}`, `dist/${directoryName}`, { recursive: true });
}
