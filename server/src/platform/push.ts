export const MAX_PUSH_BATCH_SIZE = 100;

interface PushMessage {
  token: string;
  id: string;
  title: string;
  body: string;
  path: string;
  staleAt: Date;
}

export type PushOutcome =
  { status: 'accepted'; ticketId: string } | { status: 'unregistered' | 'failed' };

export interface PushSender {
  /** Outcomes are in the order of `messages`. Rejects if the whole request failed. */
  send(messages: PushMessage[]): Promise<PushOutcome[]>;
  /** Keyed by ticket id. Receipts that are not ready are absent. */
  readReceipts(ticketIds: string[]): Promise<Map<string, PushOutcome>>;
}
