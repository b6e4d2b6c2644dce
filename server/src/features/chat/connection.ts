import type { Socket } from 'node:net';
import type { ServerFrame } from '@kitesurf/domain/chat';
import type { WebSocket } from '@fastify/websocket';
import type { Caller } from '../../access/viewer';

const MAX_UNSENT_BYTES = 1_000_000;

/** One client socket. */
export class Connection {
  /** Null until the client authenticates. */
  caller: Caller | null = null;
  /** The threads that it has joined or asked to join. */
  readonly threadIds = new Set<string>();

  constructor(
    private readonly webSocket: WebSocket,
    private readonly tcpSocket: Socket,
  ) {}

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.sendEncoded(encodeFrame(frame));
  }

  sendEncoded(frame: Buffer): void {
    if (!this.isOpen) return;
    // A client that has stopped reading is dropped, and catches up from the history later.
    if (this.webSocket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.webSocket.terminate();
      return;
    }
    // Frames sent in the same tick share one system call.
    if (!this.tcpSocket.writableCorked) {
      this.tcpSocket.cork();
      process.nextTick(() => this.tcpSocket.uncork());
    }
    this.webSocket.send(frame, { binary: false });
  }

  close(code: number): void {
    this.webSocket.close(code);
  }
}

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}
