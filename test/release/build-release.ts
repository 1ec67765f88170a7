import { execFileSync } from 'node:child_process';

// The Hermes compiler has no binary for Linux on Arm, so the bundles stay JavaScript there.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function runNpm(...args: string[]) {
  execFileSync('npm', args, {
    cwd: new URL('../..', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    // Vitest sets NODE_ENV=test, under which Babel presets and NativeWind compile differently.
    env: { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Writes server/dist and client/dist, and leaves them for the browser test of `npm start`. */
export default function buildRelease() {
  if (process.env.SKIP_BUILD) return;
  runNpm('run', 'build');
  const exportFlags = hasHermesCompiler ? [] : ['--no-bytecode'];
  runNpm('run', 'build:phones', '--workspace', 'client', '--', ...exportFlags);
}
