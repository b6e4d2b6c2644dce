import type { ContentType } from '@kitesurf/domain/flag';
import type { MediaKind } from '@kitesurf/domain/media';
import type { FreeHours, Language, Level, Me, Sport } from '@kitesurf/domain/rider';
import type { Generated, GeneratedAlways } from 'kysely';

export interface RiderTables {
  riders: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    name: string;
    bio: Generated<string>;
    avatarId: string | null;
    sport: Generated<Sport>;
    level: Generated<Level>;
    weightKg: number | null;
    cityId: number | null;
    language: Generated<Language>;
    quiver: Generated<number[]>;
    freeHours: Generated<FreeHours>;
    alertsOnlyForWindows: Generated<boolean>;
    role: Generated<Me['role']>;
    status: Generated<Me['status']>;
    suspensionReason: string | null;
    plusExpiresAt: Date | null;
    verified: Generated<boolean>;
    createdAt: Date;
    profileUpdatedAt: Date;
    searchText: GeneratedAlways<string>;
  };
  riderTombstones: { id: string; status: Generated<'deleted'>; deletedAt: Date };
  logins: {
    id: Generated<string>;
    riderId: string;
    lastUsedTokenHash: string | null;
    refreshedAt: Date;
  };
  refreshTokens: { hash: string; loginId: string; parentHash: string | null; createdAt: Date };
  passwordResets: {
    riderId: string;
    codeHash: string;
    attemptCount: Generated<number>;
    expiresAt: Date;
  };
  throttles: { key: string; points: number; expire: number | null };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  connections: {
    requesterId: string;
    addresseeId: string;
    accepted: Generated<boolean>;
    createdAt: Date;
  };
  media: {
    id: Generated<string>;
    ownerId: string;
    kind: MediaKind;
    contentType: ContentType | 'verification' | null;
    contentId: string | null;
    createdAt: Date;
  };
  highlights: {
    id: string;
    riderId: string;
    position: number;
    hidden: Generated<boolean>;
    createdAt: Date;
  };
  verificationRequests: {
    id: string;
    riderId: string;
    selfieId: string | null;
    status: 'pending' | 'approved' | 'rejected';
    rejectionReason: string | null;
    createdAt: Date;
  };
}
