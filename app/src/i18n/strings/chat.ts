export const chat = {
  empty: ['No messages yet. Say hello.', 'Nenhuma mensagem ainda. Diga oi.'],
  failed: ['failed · tap to retry', 'falhou · toque para reenviar'],
  message: ['Message', 'Mensagem'],
  messages: ['Messages', 'Mensagens'],
  noThreads: ['No conversations yet', 'Nenhuma conversa ainda'],
  noThreadsHint: [
    "Start one from a rider's profile or a gear listing.",
    'Comece uma pelo perfil de alguém ou por um anúncio.',
  ],
  notSent: ['Message not sent', 'Mensagem não enviada'],
  peerReadOnly: [
    "{{name}} doesn't have Plus, so they can read but not reply.",
    '{{name}} não tem Plus: pode ler, mas não responder.',
  ],
  readOnly: ['Read-only without Plus', 'Só leitura sem o Plus'],
  sending: ['sending', 'enviando'],
  typing: ['{{name}} is typing…', '{{name}} está digitando…'],
} as const;

export const notifications = {
  empty: ['Nothing new', 'Nada de novo'],
  emptyHint: [
    'Follow a spot to hear when the wind is up.',
    'Siga um pico para saber quando o vento entrar.',
  ],
  title: ['Notifications', 'Notificações'],
  unread: ['New', 'Nova'],
} as const;
