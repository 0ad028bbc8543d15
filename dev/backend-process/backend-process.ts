import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ControllableServer } from '../network/controllable-server';
import { getRepositoryPath } from '../repository-paths';

const BACKEND_DIRECTORY = getRepositoryPath('backend');

interface Reply {
  id: number;
  result?: unknown;
  error?: { message: string; code?: string };
}

export interface BackendProcess extends ControllableServer {
  /** Ends the process as a crash would, without cleaning up. */
  kill(): Promise<void>;
  /** Lets every invitation code, reset code and signing link expire now. */
  expireTokens(): Promise<void>;
  /** Copies the company's rows, replacing the previous backup. */
  backUpCompany(companyId: string): Promise<void>;
  /** Returns that company to the backup, and sets a new epoch. */
  restoreBackup(): Promise<void>;
}

function createCommandSender(
  child: ChildProcess,
): <Result>(command: object) => Promise<Result> {
  const replyHandlers = new Map<number, (reply: Reply) => void>();
  let commandCount = 0;
  child.on('message', (reply: Reply) => replyHandlers.get(reply.id)?.(reply));
  child.once('exit', (code, signal) => {
    const error = {
      message: `The backend exited with ${signal ?? `code ${code}`}`,
    };
    replyHandlers.forEach((handleReply, id) => handleReply({ id, error }));
  });

  return <Result>(command: object) =>
    new Promise<Result>((resolve, reject) => {
      const id = ++commandCount;
      replyHandlers.set(id, ({ result, error }) => {
        replyHandlers.delete(id);
        if (error)
          reject(Object.assign(new Error(error.message), { code: error.code }));
        else resolve(result as Result);
      });
      child.send({ id, command }, (error) => error && reject(error));
    });
}

/**
 * Starts the real backend in a child process, with its own packages, on a free
 * port. `environment` overrides the settings in backend/test/test-server.ts.
 * Without a `DATABASE_URL` it uses a temporary database; with one, that database
 * is created if missing, and kept.
 */
export async function startBackendProcess(
  environment: Record<string, string> = {},
): Promise<BackendProcess> {
  if (!existsSync(path.join(BACKEND_DIRECTORY, 'node_modules'))) {
    throw new Error(
      "The server's packages are missing. Run: npm ci --prefix backend",
    );
  }
  const child = fork('test/controlled-server.ts', {
    cwd: BACKEND_DIRECTORY,
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const sendCommand = createCommandSender(child);

  async function stopProcess(): Promise<void> {
    if (child.connected) child.disconnect();
    await exited;
  }

  try {
    return {
      url: await sendCommand({ name: 'start', environment }),
      addMember: (member) => sendCommand({ name: 'addMember', member }),
      updateLicence: (companyId, fields) =>
        sendCommand({ name: 'updateLicence', companyId, fields }),
      expireTokens: () => sendCommand({ name: 'expireTokens' }),
      recordInvoice: (companyId, dates) =>
        sendCommand({ name: 'recordInvoice', companyId, dates }),
      rotateEpoch: () => sendCommand({ name: 'rotateEpoch' }),
      backUpCompany: (companyId) =>
        sendCommand({ name: 'backUpCompany', companyId }),
      restoreBackup: () => sendCommand({ name: 'restoreBackup' }),
      close: stopProcess,
      async kill() {
        child.kill('SIGKILL');
        await exited;
      },
    };
  } catch (error) {
    await stopProcess();
    throw error;
  }
}
