import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { LOOPBACK_HOST } from '../../network/http-server';
import { getRepositoryPath } from '../../repository-paths';

export interface Settings {
  databaseUrl: string;
  /** The interface that the API and Expo listen on. */
  listenHost: string;
  /** The API's address on this machine. */
  apiUrl: string;
  /** The API's address for a phone, and in mailed links. */
  publicApiUrl: string;
  previewUrl: string;
  isLan: boolean;
  ports: Record<'api' | 'smtp' | 'inbox' | 'expo' | 'preview', number>;
}

/** Reads the environment, and `.env` for what the environment leaves unset. */
export function loadSettings({ isLan = false } = {}): Settings {
  const envPath = getRepositoryPath('.env');
  if (existsSync(envPath)) process.loadEnvFile(envPath);
  const ports = {
    api: readPort('API_PORT', 3000),
    smtp: readPort('SMTP_PORT', 1025),
    inbox: readPort('INBOX_PORT', 8025),
    expo: readPort('EXPO_PORT', 8081),
    preview: readPort('PREVIEW_PORT', 8082),
  };
  return {
    databaseUrl:
      process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/standbook',
    listenHost: isLan ? '0.0.0.0' : LOOPBACK_HOST,
    apiUrl: `http://${LOOPBACK_HOST}:${ports.api}`,
    publicApiUrl: `http://${isLan ? getLanAddress() : LOOPBACK_HOST}:${ports.api}`,
    previewUrl: `http://localhost:${ports.preview}`,
    isLan,
    ports,
  };
}

function readPort(name: string, defaultPort: number): number {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(
      `${name} must be a port from 1 to 65535, not "${process.env[name]}".`,
    );
  }
  return port;
}

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!address)
    throw new Error('--lan needs a network interface with an IPv4 address.');
  return address.address;
}
