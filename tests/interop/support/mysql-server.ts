import { expect } from '@playwright/test';
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './free-port';

const START_TIMEOUT_MS = 60_000;

const runProgram = promisify(execFile);

function getProgramPath(name: string): string {
  return path.join(process.env.MYSQL_BIN_DIR ?? '', name);
}

/** A MySQL of the test's own, with the default durability, from MYSQL_BIN_DIR or PATH. */
export class MysqlServer {
  private child: ChildProcess | null = null;

  private constructor(
    private readonly directory: string,
    readonly port: number,
  ) {}

  static async create(directory: string): Promise<MysqlServer> {
    const server = new MysqlServer(directory, await findFreePort());
    await runProgram(getProgramPath('mysqld'), [
      ...server.listServerOptions(),
      '--initialize-insecure',
    ]);
    await server.start();
    return server;
  }

  async start(): Promise<void> {
    this.child = spawn(getProgramPath('mysqld'), this.listServerOptions(), {
      stdio: 'ignore',
    });
    await expect(() => this.execute('SELECT 1')).toPass({
      timeout: START_TIMEOUT_MS,
      intervals: [100],
    });
  }

  /** Ends the process as a crash would. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  async runClient(
    name: 'mysql' | 'mysqldump',
    args: string[],
    input?: string,
  ): Promise<string> {
    const result = runProgram(
      getProgramPath(name),
      [...this.listClientOptions(), ...args],
      { maxBuffer: Infinity },
    );
    result.child.stdin?.end(input);
    return (await result).stdout;
  }

  execute(statement: string): Promise<string> {
    return this.runClient('mysql', ['--skip-column-names', '-e', statement]);
  }

  /** Runs `statement` in an open transaction, and returns the function that rolls it back. */
  async holdLocks(statement: string): Promise<() => Promise<void>> {
    const client = spawn(
      getProgramPath('mysql'),
      [...this.listClientOptions(), '--unbuffered'],
      { stdio: ['pipe', 'pipe', 'inherit'] },
    );
    client.stdin.write(`BEGIN; ${statement}; SELECT 1;\n`);
    await once(client.stdout, 'data');
    return async () => {
      client.stdin.end();
      await once(client, 'exit');
    };
  }

  async waitForLockWait(): Promise<void> {
    await expect
      .poll(() =>
        this.execute(
          "SELECT COUNT(*) FROM information_schema.innodb_trx WHERE trx_state = 'LOCK WAIT'",
        ),
      )
      .toBe('1\n');
  }

  private listClientOptions(): string[] {
    return [
      '--no-defaults',
      '--host=127.0.0.1',
      `--port=${this.port}`,
      '--user=root',
    ];
  }

  private listServerOptions(): string[] {
    return [
      '--no-defaults',
      `--user=${userInfo().username}`,
      `--datadir=${path.join(this.directory, 'mysql')}`,
      `--socket=${path.join(this.directory, 'mysql.sock')}`,
      '--bind-address=127.0.0.1',
      `--port=${this.port}`,
      '--loose-mysqlx=OFF',
      '--performance-schema=OFF',
    ];
  }
}
