import { runExpo } from '@kitesurf/kit/expo-cli';

// Expo writes the types of the app's routes as a side effect of this command.
await runExpo(['customize', 'tsconfig.json'], { cwd: new URL('../../app', import.meta.url) });
