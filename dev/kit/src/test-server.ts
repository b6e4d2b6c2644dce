import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { NewPlace } from '@kitesurf/domain/place';
import type { NewSpot } from '@kitesurf/domain/spot';
import { addDays, addHours } from '@kitesurf/domain/time';
import type { ServerParts } from '@kitesurf/server/context';
import type { Db, Row } from '@kitesurf/server/db/sql';
import { createServer, type Server } from '@kitesurf/server/server';
import { getWorkerOptions, JOBS } from '@kitesurf/server/worker';
import { runOnce } from 'graphile-worker';
import { ApiClient } from './api-client';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { Mailbox, ManualClock, ScriptedForecast } from './fakes';
import { createLocalParts } from './local-parts';
import { addPendingPlace, addPendingSpot, signUpRider } from './seed';

export interface InstanceOptions {
  overrideParts?: (parts: ServerParts) => Partial<ServerParts>;
  beforeListen?: (server: Server) => void;
}

/** Real server instances on one temporary database, with a manual clock and scripted wind. */
export class TestServer {
  readonly clock = new ManualClock();
  readonly forecast = new ScriptedForecast();
  readonly mailbox = new Mailbox();
  mediaDirectory = '';
  private databaseUrl = '';
  private readonly instances: Server[] = [];

  async start(options?: InstanceOptions): Promise<void> {
    this.databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
    this.mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kitesurf-media-'));
    await this.addInstance(options);
  }

  async addInstance({ overrideParts, beforeListen }: InstanceOptions = {}): Promise<Server> {
    const parts = {
      ...createLocalParts(this.databaseUrl, this.mediaDirectory),
      clock: this.clock,
      forecast: this.forecast,
      mail: this.mailbox,
    };
    const server = await createServer({ ...parts, ...overrideParts?.(parts) });
    this.instances.push(server);
    beforeListen?.(server);
    server.context.settings.publicUrl = await server.api.listen({ host: '127.0.0.1', port: 0 });
    return server;
  }

  async stop(): Promise<void> {
    for (const { api, context } of this.instances) {
      api.server.closeAllConnections();

      await api.close();
      await context.pool.end();
    }
    await dropDatabase(this.databaseUrl);
    await rm(this.mediaDirectory, { recursive: true, force: true });
  }

  get firstInstance(): Server {
    const [server] = this.instances;
    if (!server) throw new Error('The server has not started');
    return server;
  }

  get url(): string {
    return this.firstInstance.context.settings.publicUrl;
  }

  get db(): Db {
    return this.firstInstance.context.db;
  }

  get signedOut(): ApiClient {
    return new ApiClient(this.url);
  }

  getTimeInHours(hourCount: number): string {
    return addHours(this.clock.now(), hourCount).toISOString();
  }

  runQueuedJobs(): Promise<void> {
    return runOnce(getWorkerOptions(this.firstInstance.context));
  }

  async runScheduledJob(name: string, { context } = this.firstInstance): Promise<void> {
    const job = JOBS.find((candidate) => candidate.name === name && candidate.schedule);
    if (!job) throw new Error(`No scheduled job is named ${name}`);
    await job.run(context);
  }

  async updateRider(
    rider: ApiClient,
    changes: Partial<Pick<Row<'riders'>, 'role' | 'status' | 'plusExpiresAt'>>,
  ): Promise<ApiClient> {
    await this.db.updateTable('riders').set(changes).where('id', '=', rider.id).execute();
    return rider;
  }

  addRider(name = 'Test Rider'): Promise<ApiClient> {
    return signUpRider(this.url, { name });
  }

  async addPlusRider(name?: string): Promise<ApiClient> {
    return this.updateRider(await this.addRider(name), {
      plusExpiresAt: addDays(this.clock.now(), 30),
    });
  }

  async addModerator(name = 'Test Moderator'): Promise<ApiClient> {
    return this.updateRider(await this.addRider(name), { role: 'moderator' });
  }

  async addSpot(fields?: Partial<NewSpot>, creator?: ApiClient): Promise<string> {
    return this.approveRow(
      'spots',
      await addPendingSpot(creator ?? (await this.addRider()), fields),
    );
  }

  async addPlace(fields?: Partial<NewPlace>, creator?: ApiClient): Promise<string> {
    return this.approveRow(
      'places',
      await addPendingPlace(creator ?? (await this.addRider()), fields),
    );
  }

  private async approveRow(table: 'spots' | 'places', id: string): Promise<string> {
    await this.db.updateTable(table).set({ status: 'approved' }).where('id', '=', id).execute();
    return id;
  }
}
