export const safety = {
  alsoBlock: ['Also block {{name}}', 'Bloquear {{name}} também'],
  block: ['Block', 'Bloquear'],
  blockWarning: [
    "You won't see each other anywhere in the app. Your private messages and connection are removed.",
    'Vocês não vão mais se ver no app. As mensagens privadas e a conexão são removidas.',
  ],
  blocked: ['{{name}} is blocked.', 'Você bloqueou {{name}}.'],
  blockedRiders: ['Blocked users', 'Pessoas bloqueadas'],
  contact: ['Contact us', 'Fale conosco'],
  details: ['Details (optional)', 'Detalhes (opcional)'],
  noneBlocked: ['Nobody is blocked', 'Ninguém bloqueado'],
  noneBlockedHint: [
    'You can block a rider from their profile.',
    'Você pode bloquear alguém pelo perfil da pessoa.',
  ],
  reason: ['Reason', 'Motivo'],
  reasons: {
    spam: ['Spam', 'Spam'],
    harassment: ['Harassment', 'Assédio'],
    unsafeInfo: ['Unsafe info', 'Informação perigosa'],
    other: ['Other', 'Outro'],
  },
  report: ['Report', 'Denunciar'],
  reportHighlight: ['Report a highlight', 'Denunciar um destaque'],
  reportHint: [
    "You won't see it again, and its author isn't told who reported it.",
    'Você não verá isso de novo, e quem publicou não sabe quem denunciou.',
  ],
  reported: ['Reported. A moderator will review it.', 'Denúncia enviada. A moderação vai revisar.'],
  policies: ['Community rules and privacy', 'Regras e privacidade'],
  rules: {
    respect: [
      'Treat riders with respect. No harassment, threats or hate.',
      'Trate todos com respeito. Nada de assédio, ameaças ou ódio.',
    ],
    honesty: [
      'Report conditions honestly. Others go on the water because of them.',
      'Informe as condições com honestidade. Tem gente que entra na água por causa delas.',
    ],
    content: [
      "No spam, scams, sexual content or other people's private details.",
      'Nada de spam, golpes, conteúdo sexual ou dados privados de terceiros.',
    ],
    judgement: [
      'Forecasts and kite sizes are estimates. Judge the conditions yourself.',
      'Previsões e tamanhos de kite são estimativas. Avalie você mesmo as condições.',
    ],
    moderation: [
      'Moderators hide content and suspend accounts that break these rules.',
      'A moderação oculta conteúdo e suspende contas que quebram estas regras.',
    ],
  },
  rulesTitle: ['Community rules', 'Regras da comunidade'],
  sendReport: ['Send report', 'Enviar denúncia'],
  stored: {
    profile: [
      "Your email, a hash of your password, your profile and your phone's notification token. Other riders never see your email or weight.",
      'Seu e-mail, um hash da senha, seu perfil e o token de notificações do celular. Ninguém mais vê seu e-mail nem seu peso.',
    ],
    posts: [
      'What you post, send and save. Moderators see a private message only if it is reported.',
      'O que você publica, envia e salva. A moderação só vê uma mensagem privada se ela for denunciada.',
    ],
    location: [
      'Your city and the spots where you check in. Your coordinates are never stored, and location is removed from photos and videos.',
      'Sua cidade e os picos onde você faz check-in. Suas coordenadas nunca são guardadas, e a localização é removida de fotos e vídeos.',
    ],
    retention: [
      'You can download or delete your data in Profile. Deletion finishes within 30 days.',
      'Você pode baixar ou excluir seus dados no Perfil. A exclusão termina em até 30 dias.',
    ],
  },
  storedTitle: ['What we store', 'O que guardamos'],
  unblock: ['Unblock', 'Desbloquear'],
} as const;
