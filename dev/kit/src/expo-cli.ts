import { createRequire } from 'node:module';
import { execaNode, type Options, type ResultPromise } from 'execa';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI offline. The directory in `options.cwd` selects the entry point. */
export function runExpo(args: string[], options: Options): ResultPromise {
  return execaNode(EXPO_CLI, args, {
    ...options,
    nodeOptions: [],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
