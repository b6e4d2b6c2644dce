import type { ContentType, NewFlag } from '@kitesurf/domain/flag';
import type { ModerationAction, ModerationTargetType } from '@kitesurf/domain/moderation';
import type { Generated, GeneratedAlways } from 'kysely';

export interface SafetyTables {
  moderationActions: {
    id: Generated<string>;
    sequence: GeneratedAlways<string>;
    moderatorId: string | null;
    subjectId: string | null;
    action: ModerationAction;
    targetType: ModerationTargetType;
    targetId: string;
    reason: string;
    changedTarget: boolean;
    previousFields: object | null;
    createdAt: Date;
    undoneAt: Date | null;
    undoneBy: string | null;
  };
  flags: Omit<NewFlag, 'targetType'> & {
    id: Generated<string>;
    targetType: ModerationTargetType;
    reporterId: string | null;
    status: Generated<'open' | 'actioned' | 'dismissed'>;
    actionId: string | null;
    createdAt: Date;
    closedAt: Date | null;
  };
  flagCopies: { flagId: string; authorId: string | null; text: string; mediaIds: string[] };
  contentItems: {
    type: ContentType;
    id: string;
    authorId: string | null;
    text: string;
    mediaIds: string[];
    hidden: boolean;
    updatedAt: Date;
  };
}
