import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { serverFrameSchema, type ClientFrame, type ServerFrame } from '@kitesurf/domain/chat';
import { WebSocket } from 'ws';
import type { ApiClient } from './api-client';

const FRAME_TIMEOUT_MS = 20_000;

/** A chat socket that records every frame it receives. */
export class ChatClient {
  readonly frames: ServerFrame[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (data: Buffer) =>
      this.frames.push(serverFrameSchema.parse(JSON.parse(data.toString()))),
    );
    socket.on('error', () => undefined);
    this.closed = new Promise((resolve) => socket.on('close', resolve));
  }

  /** Authenticates too, if `rider` is signed in. */
  static async connect(rider: ApiClient, baseUrl = rider.baseUrl): Promise<ChatClient> {
    const client = new ChatClient(new WebSocket(`${baseUrl}/chat`));
    await once(client.socket, 'open');
    if (rider.tokens) {
      await client.exchangeFrame({ type: 'authenticate', accessToken: rider.tokens.accessToken }, [
        'authenticated',
      ]);
    }
    return client;
  }

  get messageTexts(): string[] {
    return this.frames.flatMap((frame) => (frame.type === 'message' ? [frame.text] : []));
  }

  sendFrame(frame: ClientFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  /** Sends `frame` and returns the next frame whose type is one of `replyTypes`. */
  async exchangeFrame(frame: ClientFrame, replyTypes: ServerFrame['type'][]): Promise<ServerFrame> {
    const startIndex = this.frames.length;
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    this.sendFrame(frame);
    for (;;) {
      const reply = this.frames.slice(startIndex).find(({ type }) => replyTypes.includes(type));
      if (reply) return reply;
      if (this.socket.readyState === WebSocket.CLOSED) {
        throw new Error(`The socket closed with code ${await this.closed}`);
      }
      await Promise.race([once(this.socket, 'message', { signal }), this.closed]);
    }
  }

  joinThread(threadId: string): Promise<ServerFrame> {
    return this.exchangeFrame({ type: 'join', threadId }, ['joined', 'refused', 'error']);
  }

  sendMessage(threadId: string, text: string, id: string = randomUUID()): Promise<ServerFrame> {
    return this.exchangeFrame({ type: 'message', threadId, text, id }, ['acknowledged', 'error']);
  }
}
