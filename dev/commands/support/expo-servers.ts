import {
  startNodeProcess,
  type NodeProcess,
} from '../../processes/node-process';
import { EXPO_CLI_PATH, getRepositoryPath } from '../../repository-paths';
import type { Settings } from './settings';

// Offline mode skips Expo's account and version requests. Local work needs neither.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

// Unless it is headless, Expo downloads React Native DevTools at each start.
const HEADLESS_EXPO_ENV = { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1' };

/** With `isLan`, Expo offers its QR code, keyboard commands and debugger. */
export function startPhoneServer({
  isLan,
  ports,
  publicApiUrl,
}: Settings): NodeProcess {
  const hostFlag = isLan ? '--lan' : '--localhost';
  return startNodeProcess(
    'Expo for the phone',
    [EXPO_CLI_PATH, 'start', '--dev-client', hostFlag, `--port=${ports.expo}`],
    {
      cwd: getRepositoryPath('frontend'),
      env: {
        ...(isLan ? EXPO_ENV : HEADLESS_EXPO_ENV),
        EXPO_PUBLIC_API_URL: publicApiUrl,
      },
      stdio: 'inherit',
    },
  );
}

export function startPreviewServer(
  { apiUrl, ports }: Settings,
  printServerUrl: string,
): NodeProcess {
  return startNodeProcess(
    'Expo for the preview',
    [EXPO_CLI_PATH, 'start', '--web', '--localhost', `--port=${ports.preview}`],
    {
      cwd: getRepositoryPath('dev'),
      env: {
        ...HEADLESS_EXPO_ENV,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_PRINT_SERVER_URL: printServerUrl,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
