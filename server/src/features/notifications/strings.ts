import type { Caution } from '@kitesurf/domain/cautions';
import type { ModerationAction, ModerationTargetType } from '@kitesurf/domain/moderation';
import type { Language } from '@kitesurf/domain/rider';

export interface NotificationStrings {
  windAlert: (spotName: string) => string;
  sessionInvite: (hostName: string) => string;
  sessionRescheduled: string;
  sessionCancelled: string;
  sessionReminder: string;
  sessionWindChanged: string;
  outOfRange: (speedKn: number) => string;
  connectionRequested: string;
  connectionAccepted: string;
  moderation: string;
  moderationWork: string;
  sampleData: string;
  aboveLevel: string;
  caution: string;
  cautions: Record<Caution, string>;
  /** A decision's title is one of `actions` followed by one of `targets`. */
  actions: Record<ModerationAction | 'undo', string>;
  targets: Record<ModerationTargetType, string>;
}

export const NOTIFICATION_STRINGS: Record<Language, NotificationStrings> = {
  en: {
    windAlert: (spotName) => `Wind at ${spotName}`,
    sessionInvite: (hostName) => `${hostName} invited you to a session`,
    sessionRescheduled: 'Your session has a new time',
    sessionCancelled: 'Session cancelled',
    sessionReminder: 'Your session starts soon',
    sessionWindChanged: 'The wind changed for your session',
    outOfRange: (speedKn) => `The forecast is now ${speedKn} kn, outside the spot's range`,
    connectionRequested: 'Wants to connect with you',
    connectionAccepted: 'Accepted your connection request',
    moderation: 'Moderation',
    moderationWork: 'There is something new to review',
    sampleData: "Sample data, not today's weather",
    aboveLevel: 'above your level',
    caution: 'Caution',
    cautions: {
      offshore: 'offshore',
      gusty: 'gusty',
      direction: 'outside the ideal direction',
      dark: 'includes dark hours',
    },
    actions: {
      hide: 'A moderator hid',
      dismiss: 'A moderator kept',
      suspend: 'A moderator suspended',
      approve: 'A moderator approved',
      reject: 'A moderator declined',
      edit: 'A moderator edited',
      undo: 'A moderator reversed a decision about',
    },
    targets: {
      rider: 'your account',
      highlight: 'your highlight',
      session: 'your session',
      message: 'your message',
      conditionReport: 'your report',
      spotAccount: 'your written account',
      listing: 'your listing',
      place: 'the place you suggested',
      spot: 'the spot you added',
      correction: 'your correction',
      verification: 'your verification',
    },
  },
  pt: {
    windAlert: (spotName) => `Vento em ${spotName}`,
    sessionInvite: (hostName) => `${hostName} convidou você para uma sessão`,
    sessionRescheduled: 'Sua sessão mudou de horário',
    sessionCancelled: 'Sessão cancelada',
    sessionReminder: 'Sua sessão começa em breve',
    sessionWindChanged: 'O vento mudou para a sua sessão',
    outOfRange: (speedKn) => `A previsão agora é de ${speedKn} kn, fora da faixa do pico`,
    connectionRequested: 'Quer se conectar com você',
    connectionAccepted: 'Aceitou seu pedido de conexão',
    moderation: 'Moderação',
    moderationWork: 'Há algo novo para revisar',
    sampleData: 'Dados de exemplo, não é o tempo de hoje',
    aboveLevel: 'acima do seu nível',
    caution: 'Atenção',
    cautions: {
      offshore: 'terral',
      gusty: 'rajado',
      direction: 'fora da direção ideal',
      dark: 'inclui horas sem luz',
    },
    actions: {
      hide: 'A moderação ocultou',
      dismiss: 'A moderação manteve',
      suspend: 'A moderação suspendeu',
      approve: 'A moderação aprovou',
      reject: 'A moderação recusou',
      edit: 'A moderação editou',
      undo: 'A moderação desfez uma decisão sobre',
    },
    targets: {
      rider: 'sua conta',
      highlight: 'seu destaque',
      session: 'sua sessão',
      message: 'sua mensagem',
      conditionReport: 'seu boletim',
      spotAccount: 'seu relato',
      listing: 'seu anúncio',
      place: 'o lugar que você sugeriu',
      spot: 'o pico que você adicionou',
      correction: 'sua correção',
      verification: 'sua verificação',
    },
  },
};
