import type { ServerFrame } from '@kitesurf/domain/chat';
import { encodeFrame, type Connection } from './connection';
import type { Audience, Member, SequenceRange, StoredMessage } from './room-queries';

/** This instance's connections to one thread, and a cached copy of who may receive what. */
export class Room {
  private readonly connections = new Set<Connection>();
  private readonly applicants = new Set<Connection>();
  private members = new Map<string, Member>();
  private participantIds: string[] = [];
  /** Null until the first audience arrives. */
  private deliveredSequence: number | null = null;
  private audienceExpiresAtMs = Infinity;

  constructor(private readonly threadId: string) {}

  get isEmpty(): boolean {
    return this.connections.size + this.applicants.size === 0;
  }

  hasAnyParticipant(riderIds: Set<string>): boolean {
    return this.participantIds.some((riderId) => riderIds.has(riderId));
  }

  isAudienceExpired(now: Date): boolean {
    return now.getTime() >= this.audienceExpiresAtMs;
  }

  addApplicant(connection: Connection): void {
    this.applicants.add(connection);
    connection.threadIds.add(this.threadId);
  }

  removeConnection(connection: Connection): void {
    this.applicants.delete(connection);
    this.connections.delete(connection);
    connection.threadIds.delete(this.threadId);
  }

  /** Replaces the cached audience, and removes the connections that are no longer in it. */
  applyAudience({ members, participantIds, lastSequence }: Audience): void {
    this.participantIds = participantIds;
    this.members = new Map(members.map((member) => [member.rider.id, member]));
    this.audienceExpiresAtMs = Math.min(
      ...members.map(({ plusExpiresAt }) => (plusExpiresAt ? Date.parse(plusExpiresAt) : Infinity)),
    );
    this.deliveredSequence ??= lastSequence;
    for (const connection of this.connections) {
      if (!this.findMember(connection)) this.refuseConnection(connection);
    }
  }

  /** Call only after applying an audience that was read after the connection applied. */
  decideApplicant(connection: Connection): void {
    if (!this.applicants.delete(connection)) return;
    if (this.findMember(connection)) {
      this.connections.add(connection);
      connection.send({
        type: 'joined',
        threadId: this.threadId,
        sequence: this.deliveredSequence ?? 0,
      });
    } else {
      this.refuseConnection(connection);
    }
  }

  findUndeliveredRange(throughSequence: number): SequenceRange | null {
    const afterSequence = this.deliveredSequence;
    return afterSequence === null || afterSequence >= throughSequence
      ? null
      : { threadId: this.threadId, afterSequence, throughSequence };
  }

  markDelivered(range: SequenceRange): void {
    this.deliveredSequence = range.throughSequence;
  }

  /** After a gap in the announcements, the table decides instead. */
  deliverIfNext(message: StoredMessage): void {
    if (message.sequence - 1 !== this.deliveredSequence) return;
    this.deliveredSequence = message.sequence;
    this.deliverMessage(message);
  }

  deliverMessage(message: StoredMessage): void {
    const sender = message.senderId ? this.members.get(message.senderId) : undefined;
    // The cache cannot judge a sender who has just left, so clients reload the history instead.
    if (sender) {
      this.broadcast({ type: 'message', ...message, sender: sender.rider }, sender.rider.id);
    } else this.requestResync();
  }

  deliverTyping(riderId: string): void {
    const rider = this.members.get(riderId)?.rider;
    if (rider) this.broadcast({ type: 'typing', threadId: this.threadId, rider }, riderId);
  }

  requestResync(): void {
    for (const connection of this.connections) {
      connection.send({ type: 'resync', threadId: this.threadId });
    }
  }

  private broadcast(frame: ServerFrame, senderId: string): void {
    const encoded = encodeFrame(frame);
    for (const connection of this.connections) {
      const member = this.findMember(connection);
      if (member && !member.excludedSenderIds.includes(senderId)) connection.sendEncoded(encoded);
    }
  }

  private findMember({ caller }: Connection): Member | undefined {
    const member = caller && this.members.get(caller.riderId);
    return caller && member?.loginIds.includes(caller.loginId) ? member : undefined;
  }

  private refuseConnection(connection: Connection): void {
    this.removeConnection(connection);
    connection.send({ type: 'refused', threadId: this.threadId });
  }
}
