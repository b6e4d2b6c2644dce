import { CLOSE_CODES } from '@kitesurf/domain/chat';
import { setTimeout as delay } from 'node:timers/promises';
import type { Context } from '../../context';
import type { Connection } from './connection';
import { Room } from './room';
import {
  loadActiveLoginIds,
  loadAudiences,
  loadMessages,
  type StoredMessage,
} from './room-queries';

const RETRY_DELAY_MS = 500;

export type HubEvent =
  | { type: 'riderChanged'; riderId: string }
  | { type: 'threadChanged'; threadId: string }
  | { type: 'messageStored'; threadId: string; message: StoredMessage }
  | { type: 'typing'; threadId: string; riderId: string }
  | { type: 'joinRequested'; threadId: string; connection: Connection };

/**
 * Delivers thread events to this instance's sockets.
 *
 * PostgreSQL announces commits in order, so an access change is always queued before any later
 * message. Each batch refreshes the affected audiences first and then delivers messages only up
 * to the announced sequence. A message therefore never meets an audience older than itself.
 */
export class Hub {
  private readonly rooms = new Map<string, Room>();
  private readonly connectionsByRider = new Map<string, Set<Connection>>();
  private queue: HubEvent[] = [];
  private isDraining = false;

  constructor(
    private readonly context: Context,
    private readonly signal: AbortSignal,
  ) {}

  addConnection(connection: Connection, riderId: string): void {
    this.connectionsByRider.set(
      riderId,
      (this.connectionsByRider.get(riderId) ?? new Set<Connection>()).add(connection),
    );
  }

  removeConnection(connection: Connection, riderId: string): void {
    for (const threadId of connection.threadIds) this.leaveRoom(connection, threadId);
    const connections = this.connectionsByRider.get(riderId);
    connections?.delete(connection);
    if (connections?.size === 0) this.connectionsByRider.delete(riderId);
  }

  joinRoom(connection: Connection, threadId: string): void {
    const room = this.rooms.get(threadId) ?? new Room(threadId);
    this.rooms.set(threadId, room);
    room.addApplicant(connection);
    this.enqueueEvent({ type: 'joinRequested', threadId, connection });
  }

  leaveRoom(connection: Connection, threadId: string): void {
    this.rooms.get(threadId)?.removeConnection(connection);
    this.dropRoomIfEmpty(threadId);
  }

  notifyRider(riderId: string): void {
    for (const connection of this.connectionsByRider.get(riderId) ?? []) {
      connection.send({ type: 'notified' });
    }
  }

  /** Rechecks every login and room, for when announcements may have been lost. */
  refreshEverything(): void {
    for (const riderId of this.connectionsByRider.keys()) {
      this.enqueueEvent({ type: 'riderChanged', riderId });
    }
  }

  refreshExpiredRooms(): void {
    for (const threadId of this.filterExpired(this.rooms.keys())) {
      this.enqueueEvent({ type: 'threadChanged', threadId });
    }
  }

  enqueueEvent(event: HubEvent): void {
    if ('threadId' in event && !this.rooms.has(event.threadId)) return;
    this.queue.push(event);
    if (this.isDraining) return;
    this.isDraining = true;
    // Deferred, so that the announcements of one commit form one batch.
    queueMicrotask(() => void this.drainQueue());
  }

  private async drainQueue(): Promise<void> {
    while (this.queue.length > 0 && !this.signal.aborted) {
      const events = this.queue.splice(0);
      try {
        await this.processEvents(events);
      } catch (error) {
        this.context.logger.error({ err: error }, 'chat delivery failed');
        this.queue = events.concat(this.queue);
        await delay(RETRY_DELAY_MS);
      }
    }
    this.isDraining = false;
  }

  private async processEvents(events: HubEvent[]): Promise<void> {
    const riderIds = events
      .filter((event) => event.type === 'riderChanged')
      .map((event) => event.riderId);
    const joins = events.filter((event) => event.type === 'joinRequested');
    const changedThreadIds = this.findChangedThreadIds(events, new Set(riderIds));
    const messages = events
      .filter((event) => event.type === 'messageStored')
      .map((event) => event.message);
    const sequences = new Map(messages.map((message) => [message.threadId, message.sequence]));

    await this.closeRevokedConnections(riderIds);
    const staleThreadIds = new Set([...changedThreadIds, ...joins.map((join) => join.threadId)]);
    for (const audience of await loadAudiences(
      this.context.db,
      [...staleThreadIds],
      this.context.clock.now(),
    )) {
      this.rooms.get(audience.threadId)?.applyAudience(audience);
      sequences.set(audience.threadId, audience.lastSequence);
    }
    for (const message of messages) this.rooms.get(message.threadId)?.deliverIfNext(message);
    await this.deliverMissedMessages(sequences);

    for (const threadId of changedThreadIds) this.rooms.get(threadId)?.requestResync();
    for (const { threadId, connection } of joins) {
      this.rooms.get(threadId)?.decideApplicant(connection);
    }
    for (const threadId of staleThreadIds) this.dropRoomIfEmpty(threadId);
    for (const event of events) {
      if (event.type === 'typing') this.rooms.get(event.threadId)?.deliverTyping(event.riderId);
    }
  }

  private findChangedThreadIds(events: HubEvent[], riderIds: Set<string>): Set<string> {
    const threadEvents = events.filter((event) => 'threadId' in event);
    const roomsOfRiders =
      riderIds.size === 0
        ? []
        : [...this.rooms].filter(([, room]) => room.hasAnyParticipant(riderIds));
    return new Set([
      ...threadEvents
        .filter((event) => event.type === 'threadChanged')
        .map((event) => event.threadId),
      ...this.filterExpired(threadEvents.map((event) => event.threadId)),
      ...roomsOfRiders.map(([threadId]) => threadId),
    ]);
  }

  private filterExpired(threadIds: Iterable<string>): string[] {
    const now = this.context.clock.now();
    return [...threadIds].filter((threadId) => this.rooms.get(threadId)?.isAudienceExpired(now));
  }

  private async closeRevokedConnections(riderIds: string[]): Promise<void> {
    const connections = riderIds.flatMap((riderId) => [
      ...(this.connectionsByRider.get(riderId) ?? []),
    ]);
    if (connections.length === 0) return;
    const activeLoginIds = await loadActiveLoginIds(this.context.db, riderIds);
    for (const connection of connections) {
      if (connection.caller && !activeLoginIds.has(connection.caller.loginId)) {
        connection.close(CLOSE_CODES.unauthenticated);
      }
    }
  }

  private async deliverMissedMessages(sequences: Map<string, number>): Promise<void> {
    // Captured before the read, because a room can be dropped and recreated while it runs.
    const rooms = new Map(
      [...sequences.keys()].map((threadId) => [threadId, this.rooms.get(threadId)]),
    );
    const ranges = [...sequences].flatMap(
      ([threadId, sequence]) => rooms.get(threadId)?.findUndeliveredRange(sequence) ?? [],
    );
    for (const message of await loadMessages(this.context.db, ranges)) {
      rooms.get(message.threadId)?.deliverMessage(message);
    }
    for (const range of ranges) rooms.get(range.threadId)?.markDelivered(range);
  }

  private dropRoomIfEmpty(threadId: string): void {
    if (this.rooms.get(threadId)?.isEmpty) this.rooms.delete(threadId);
  }
}
