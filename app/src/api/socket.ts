import { ACCESS_TOKEN_LIFETIME_MINUTES } from '@kitesurf/domain/auth';
import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from '@kitesurf/domain/chat';
import { MINUTE_MS } from '@kitesurf/domain/time';
import { ExponentialBackoff, WebsocketBuilder, type Websocket } from 'websocket-ts';
import type { Login } from './login';

const TOKEN_RENEWAL_INTERVAL_MS = (ACCESS_TOKEN_LIFETIME_MINUTES / 2) * MINUTE_MS;
const BACKOFF_BASE_MS = 500;
const MAX_BACKOFF_DOUBLINGS = 5;

/** The app's one socket. Each `authenticated` frame that listeners get marks a new connection. */
export class Socket {
  private readonly listeners = new Set<(frame: ServerFrame) => void>();
  private connection: Websocket | null = null;
  private isAuthenticated = false;
  private isAwaitingReply = false;

  constructor(
    private readonly apiUrl: string,
    private readonly login: Login,
  ) {}

  subscribe(listener: (frame: ServerFrame) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns false, and drops the frame, while there is no authenticated connection. */
  send(frame: ClientFrame): boolean {
    if (this.isAuthenticated) this.connection?.send(JSON.stringify(frame));
    return this.isAuthenticated;
  }

  /** Stays connected until the returned function is called. */
  connect(): () => void {
    this.openConnection();
    const heartbeatTimer = setInterval(() => this.checkLiveness(), HEARTBEAT_INTERVAL_MS);
    const renewalTimer = setInterval(() => this.renewToken(), TOKEN_RENEWAL_INTERVAL_MS);
    const unsubscribe = this.login.store.subscribe(() => this.sendToken());
    return () => {
      clearInterval(heartbeatTimer);
      clearInterval(renewalTimer);
      unsubscribe();
      this.closeConnection();
    };
  }

  private openConnection(): void {
    // The jitter spreads out the reconnections that follow a server restart.
    const backoff = new ExponentialBackoff(
      Math.round(BACKOFF_BASE_MS * (1 + Math.random())),
      MAX_BACKOFF_DOUBLINGS,
    );
    this.connection = new WebsocketBuilder(`${this.apiUrl.replace(/^http/, 'ws')}/chat`)
      .withBackoff(backoff)
      .onOpen(() => this.sendToken())
      .onMessage((connection, event) => {
        if (connection === this.connection) this.receiveFrame(String(event.data));
      })
      .onClose((connection, { code }) => {
        if (connection !== this.connection) return;
        this.isAuthenticated = false;
        if (code === CLOSE_CODES.unauthenticated) this.renewToken();
      })
      .build();
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = null;
    this.isAuthenticated = false;
    this.isAwaitingReply = false;
  }

  private sendToken(): void {
    const frame: ClientFrame = { type: 'authenticate', accessToken: this.login.accessToken };
    this.connection?.send(JSON.stringify(frame));
  }

  private renewToken(): void {
    // After a failure the server closes the socket again, which leads to another attempt.
    this.login.renewTokens().catch(() => undefined);
  }

  private receiveFrame(text: string): void {
    this.isAwaitingReply = false;
    const frame = serverFrameSchema.safeParse(JSON.parse(text)).data;
    if (!frame || (frame.type === 'authenticated' && this.isAuthenticated)) return;
    if (frame.type === 'authenticated') this.isAuthenticated = true;
    for (const listener of this.listeners) listener(frame);
  }

  /** A connection can die silently when the signal goes, so an unanswered ping replaces it. */
  private checkLiveness(): void {
    if (this.isAwaitingReply) {
      this.closeConnection();
      this.openConnection();
    } else {
      this.isAwaitingReply = true;
      this.send({ type: 'ping' });
    }
  }
}
