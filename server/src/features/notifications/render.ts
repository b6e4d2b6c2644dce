import { forecastSourceNameSchema } from '@kitesurf/domain/forecast';
import { formatLocalDate, getLocalTime, type DateStyle } from '@kitesurf/domain/local-time';
import { decisionNoticeSchema } from '@kitesurf/domain/moderation';
import type { Notification } from '@kitesurf/domain/notification';
import { LOCALES } from '@kitesurf/domain/rider';
import { windAlertSchema } from '@kitesurf/domain/wind-alert';
import * as z from 'zod';
import type { NotificationFacts } from './facts';
import { NOTIFICATION_STRINGS, type NotificationStrings } from './strings';

// Keeps a push far below Expo's limit of 4,096 bytes.
const MAX_MESSAGE_PREVIEW_LENGTH = 200;

const windChangeSchema = z.object({ speedKn: z.int(), source: forecastSourceNameSchema });
export type WindChange = z.infer<typeof windChangeSchema>;

type Content = Pick<Notification, 'title' | 'body' | 'path'> &
  Partial<Pick<Notification, 'suggestedSession'>>;

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join('. ');
}

function formatSpotTime(instant: string, facts: NotificationFacts, style: DateStyle): string {
  const { date, time } = getLocalTime(new Date(instant), facts.timeZone);
  return `${formatLocalDate(date, LOCALES[facts.language], style)} ${time}`;
}

function renderWindAlert(facts: NotificationFacts, strings: NotificationStrings): Content {
  const alert = windAlertSchema.parse(facts.details);
  const hours = alert.intervals.map(({ startsAt, endsAt }) => {
    const endTime = getLocalTime(new Date(endsAt), facts.timeZone).time;
    return `${formatSpotTime(startsAt, facts, 'weekday')}–${endTime}`;
  });
  const speeds = [...new Set([alert.minKn, alert.maxKn])].join('–');
  const cautions = alert.cautions.map((caution) => strings.cautions[caution]);
  if (alert.isAboveLevel) cautions.push(strings.aboveLevel);
  const { windowStartsAt } = alert;
  return {
    title: strings.windAlert(facts.spotName),
    body: joinSentences([
      `${speeds} kn, ${hours.join(', ')}`,
      cautions.length > 0 && `${strings.caution}: ${cautions.join(', ')}`,
      alert.source === 'bundled' && strings.sampleData,
    ]),
    path: `/spots/${facts.spotId}${windowStartsAt ? `?hour=${windowStartsAt}` : ''}`,
    suggestedSession: windowStartsAt ? { spotId: facts.spotId, startsAt: windowStartsAt } : null,
  };
}

function renderSessionNotice(
  title: string,
  facts: NotificationFacts,
  remarks: (string | false)[] = [],
): Content {
  const startTime = formatSpotTime(facts.sessionStartsAt, facts, 'short');
  return {
    title,
    body: joinSentences([facts.spotName, startTime, ...remarks]),
    path: `/sessions/${facts.sessionId}`,
  };
}

function renderDecision(facts: NotificationFacts, strings: NotificationStrings): Content {
  const { action, targetType, reason, isUndone } = decisionNoticeSchema.parse(facts.details);
  const target = strings.targets[action === 'suspend' ? 'rider' : targetType];
  const profilePath = targetType === 'verification' ? '/verification' : '/profile';
  return {
    title: `${strings.actions[isUndone ? 'undo' : action]} ${target}`,
    body: isUndone ? '' : joinSentences([facts.spotName, reason]),
    path: facts.spotId ? `/spots/${facts.spotId}` : profilePath,
  };
}

function renderContent(facts: NotificationFacts): Content {
  const strings = NOTIFICATION_STRINGS[facts.language];
  switch (facts.kind) {
    case 'windAlert':
      return renderWindAlert(facts, strings);
    case 'sessionInvite':
      return renderSessionNotice(strings.sessionInvite(facts.actorName), facts);
    case 'sessionRescheduled':
    case 'sessionReminder':
      return renderSessionNotice(strings[facts.kind], facts);
    case 'sessionCancelled':
      // The session itself may be invisible by now.
      return { ...renderSessionNotice(strings.sessionCancelled, facts), path: '/sessions' };
    case 'sessionWindChanged': {
      const { speedKn, source } = windChangeSchema.parse(facts.details);
      return renderSessionNotice(strings.sessionWindChanged, facts, [
        strings.outOfRange(speedKn),
        source === 'bundled' && strings.sampleData,
      ]);
    }
    case 'connectionRequested':
    case 'connectionAccepted':
      return {
        title: facts.actorName,
        body: strings[facts.kind],
        path: `/riders/${facts.actorId}`,
      };
    case 'message':
      return {
        title: facts.actorName,
        body: Array.from(facts.messageText).slice(0, MAX_MESSAGE_PREVIEW_LENGTH).join(''),
        path: `${facts.isDirectMessage ? '/messages' : '/sessions'}/${facts.threadId}`,
      };
    case 'moderationWork':
      return { title: strings.moderation, body: strings.moderationWork, path: '/moderation' };
    case 'moderationDecision':
      return renderDecision(facts, strings);
  }
}

export function renderNotification(facts: NotificationFacts): Notification {
  const { id, kind, isRead, createdAt } = facts;
  return { id, kind, isRead, createdAt, suggestedSession: null, ...renderContent(facts) };
}
