import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

buildSync({
  absWorkingDir: __dirname,
  entryPoints: { main: 'src/main.ts', recognizerMain: 'src/adapters/recognizer/recognizerMain.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
  // The contract is TypeScript source. All other packages load from node_modules, with their native binaries.
  external: Object.keys(dependencies).filter((name) => name !== '@trail-camera/contract'),
});
