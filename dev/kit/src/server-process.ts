import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import getPort from 'get-port';
import getProcessUsage from 'pidusage';

export const PROJECT_ROOT = fileURLToPath(new URL('../../..', import.meta.url));
export const PROCESS_JWT_SECRET = 'a-secret-for-processes-on-loopback-only';
// As in `npm start`.
const NODE_ARGUMENTS = ['--max-old-space-size=1024', '--import', 'tsx'];
const MAX_HEALTH_CHECKS = 1200;

/** The production server, or another script that answers on `PORT`, as a real process on loopback. */
export class ServerProcess implements AsyncDisposable {
  private child?: ChildProcess;

  private constructor(
    readonly url: string,
    readonly directory: string,
    private readonly env: NodeJS.ProcessEnv,
    private readonly script: string,
  ) {}

  static async start(
    settings: NodeJS.ProcessEnv,
    script = 'server/src/main.ts',
  ): Promise<ServerProcess> {
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const directory = await mkdtemp(path.join(tmpdir(), 'kitesurf-process-'));
    const env = {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      JWT_SECRET: PROCESS_JWT_SECRET,
      SMTP_URL: `smtp://127.0.0.1:${await getPort()}`,
      MAIL_FROM: 'Kitesurf Community <hello@example.com>',
      MEDIA_DIR: path.join(directory, 'media'),
      FORECAST_SOURCE: 'bundled',
      ...settings,
    };
    const server = new ServerProcess(url, directory, env, script);
    await server.launch();
    return server;
  }

  get pid(): number {
    return Number(this.child?.pid);
  }

  async launch(): Promise<void> {
    const log = createWriteStream(path.join(this.directory, 'log'), { flags: 'a' });
    await once(log, 'open');
    this.child = spawn(process.execPath, [...NODE_ARGUMENTS, this.script], {
      cwd: PROJECT_ROOT,
      env: this.env,
      stdio: ['ignore', log, log],
    });
    log.close();
    const killChild = (): void => void this.child?.kill('SIGKILL');
    process.once('exit', killChild);
    this.child.once('exit', () => process.off('exit', killChild));
    for (let attempt = 0; attempt < MAX_HEALTH_CHECKS && this.child.exitCode === null; attempt++) {
      if (await fetch(`${this.url}/health`).catch(() => null)) return;
      await delay(100);
    }
    throw new Error(`${this.script} did not start:\n${await this.readLog()}`);
  }

  /** Resolves to the exit code, or null if the signal ended the process. */
  async sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
    return this.child?.exitCode ?? null;
  }

  readLog(): Promise<string> {
    return readFile(path.join(this.directory, 'log'), 'utf8');
  }

  async measureMemoryMb(): Promise<number> {
    return (await getProcessUsage(this.pid)).memory / 1e6;
  }

  async stop(): Promise<void> {
    await this.sendSignal('SIGKILL');
    await rm(this.directory, { recursive: true, force: true });
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.stop();
  }
}
