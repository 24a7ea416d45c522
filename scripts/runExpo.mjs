import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its telemetry or its hosted services. */
export function runExpo(args, options = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [CLI, ...args], { stdio: 'inherit', env, ...options });
}
