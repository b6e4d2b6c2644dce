import type { ServerFrame } from '@kitesurf/domain/chat';
import * as z from 'zod';
import { createStore } from 'zustand';
import type { RiderStorage } from './rider-storage';
import type { Socket } from './socket';

const STORAGE_KEY = 'outbox';

const outgoingMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  text: z.string(),
  createdAt: z.string(),
  /** A `sent` message stays on screen from here until the thread's history has it. */
  status: z.enum(['sending', 'sent', 'failed']),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** Saves each message before sending it, and sends one at a time so that their order holds. */
export class Outbox {
  readonly store = createStore<{ messages: OutgoingMessage[] }>(() => ({ messages: [] }));
  private inFlightId: string | null = null;

  constructor(
    private readonly socket: Pick<Socket, 'send' | 'subscribe'>,
    private readonly storage: Pick<RiderStorage, 'getItem' | 'setItem'>,
  ) {
    socket.subscribe((frame) => this.handleFrame(frame));
  }

  async restoreMessages(): Promise<void> {
    const stored = await this.storage.getItem(STORAGE_KEY);
    if (stored) {
      this.store.setState({ messages: z.array(outgoingMessageSchema).parse(JSON.parse(stored)) });
    }
  }

  /** Also retries a failed message, which moves to the end. */
  enqueueMessage(message: Omit<OutgoingMessage, 'status'>): Promise<void> {
    return this.updateMessages((messages) => [
      ...messages.filter(({ id }) => id !== message.id),
      { ...message, status: 'sending' },
    ]);
  }

  removeMessages(shouldRemove: (message: OutgoingMessage) => boolean): Promise<void> {
    if (!this.store.getState().messages.some(shouldRemove)) return Promise.resolve();
    return this.updateMessages((messages) => messages.filter((message) => !shouldRemove(message)));
  }

  private async updateMessages(
    update: (messages: OutgoingMessage[]) => OutgoingMessage[],
  ): Promise<void> {
    const messages = update(this.store.getState().messages);
    this.store.setState({ messages });
    await this.storage.setItem(
      STORAGE_KEY,
      JSON.stringify(messages.filter(({ status }) => status !== 'sent')),
    );
    this.sendNextMessage();
  }

  private sendNextMessage(): void {
    const next = this.store.getState().messages.find(({ status }) => status === 'sending');
    if (!next || this.inFlightId) return;
    if (
      this.socket.send({ type: 'message', id: next.id, threadId: next.threadId, text: next.text })
    ) {
      this.inFlightId = next.id;
    }
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'authenticated') {
      // The reply may have been lost with the old connection. The server ignores a repeated id.
      this.inFlightId = null;
      this.sendNextMessage();
    } else if (
      (frame.type === 'acknowledged' || frame.type === 'error') &&
      frame.id === this.inFlightId
    ) {
      this.inFlightId = null;
      const status = frame.type === 'acknowledged' ? 'sent' : 'failed';
      void this.updateMessages((messages) =>
        messages.map((message) => (message.id === frame.id ? { ...message, status } : message)),
      );
    }
  }
}
