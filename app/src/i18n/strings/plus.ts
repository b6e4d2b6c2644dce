export const plus = {
  active: ['You have Plus', 'Você tem o Plus'],
  benefits: {
    messages: [
      'Private messages with riders and sellers',
      'Mensagens privadas com velejadores e vendedores',
    ],
    exclusive: ['Exclusive sessions', 'Sessões exclusivas'],
    trips: ['A trip planner that works offline', 'Planejador de viagens que funciona offline'],
    verification: ['A verified badge', 'Selo de perfil verificado'],
  },
  end: ['End Plus', 'Encerrar o Plus'],
  endWarning: [
    'Your conversations become read-only. Your trips are kept for when you come back.',
    'Suas conversas ficam só para leitura. Suas viagens ficam guardadas para quando você voltar.',
  ],
  endedOn: ['Your Plus ended on {{date}}.', 'Seu Plus terminou em {{date}}.'],
  freePlan: ['You are on the free plan.', 'Você está no plano gratuito.'],
  get: ['Get Plus', 'Assinar o Plus'],
  name: ['Plus', 'Plus'],
  noPurchases: [
    "Purchases aren't available in this version of the app.",
    'As compras não estão disponíveis nesta versão do app.',
  ],
  nothingToRestore: ['No active purchase was found.', 'Nenhuma compra ativa foi encontrada.'],
  pitch: ['Ride more with Plus', 'Veleje mais com o Plus'],
  plans: {
    monthly: ['Monthly · {{price}}', 'Mensal · {{price}}'],
    yearly: ['Yearly · {{price}}', 'Anual · {{price}}'],
  },
  restore: ['Restore purchases', 'Restaurar compras'],
  restored: ['Plus is restored.', 'Plus restaurado.'],
  seePlans: ['See Plus plans', 'Ver planos do Plus'],
  subscription: ['Subscription', 'Assinatura'],
  until: ['Active until {{date}}.', 'Ativo até {{date}}.'],
  upsell: {
    messages: ['Private chat comes with Plus', 'A conversa privada vem com o Plus'],
    exclusive: ['Exclusive sessions come with Plus', 'As sessões exclusivas vêm com o Plus'],
    trips: ['The trip planner comes with Plus', 'O planejador vem com o Plus'],
    verification: ['The verified badge comes with Plus', 'O selo verificado vem com o Plus'],
  },
} as const;

export const trips = {
  add: {
    spot: ['Add spots', 'Incluir picos'],
    place: ['Add places', 'Incluir lugares'],
  },
  arrival: ['First day', 'Primeiro dia'],
  delete: ['Delete trip', 'Excluir viagem'],
  departure: ['Last day', 'Último dia'],
  destination: ['Destination', 'Destino'],
  edit: ['Edit trip', 'Editar viagem'],
  empty: ['No trips yet', 'Nenhuma viagem ainda'],
  emptyHint: [
    'Pick a destination, then save spots and places to it.',
    'Escolha um destino e salve picos e lugares.',
  ],
  forecastPending: [
    'The forecast for {{from}} onwards starts arriving on {{on}}.',
    'A previsão de {{from}} em diante começa a chegar em {{on}}.',
  ],
  gridLegend: [
    "Each day's strongest daylight wind, in knots. A tick marks a good window for you.",
    'O vento mais forte de cada dia, em nós. O visto marca uma janela boa para você.',
  ],
  new: ['New trip', 'Nova viagem'],
  noSpots: [
    'Add spots to compare their wind by day.',
    'Inclua picos para comparar o vento por dia.',
  ],
  saveTo: ['Save to a trip', 'Salvar em uma viagem'],
  title: ['Trip planner', 'Planejador de viagens'],
} as const;

export const verification = {
  addAvatar: ['Add a profile photo first', 'Adicione antes uma foto de perfil'],
  hint: [
    'A moderator compares a selfie with your profile photo. No other rider sees it, and it is erased after the decision.',
    'A moderação compara uma selfie com sua foto de perfil. Ninguém mais vê, e ela é apagada após a decisão.',
  ],
  resetWarning: [
    'A new name or profile photo needs a new verification.',
    'Um novo nome ou foto de perfil exige nova verificação.',
  ],
  selfie: ['Selfie', 'Selfie'],
  selfieErased: ['Selfie erased', 'Selfie apagada'],
  send: ['Send a selfie', 'Enviar uma selfie'],
  sendAnother: ['Send another selfie', 'Enviar outra selfie'],
  statuses: {
    none: ['Get the verified badge', 'Ganhe o selo verificado'],
    pending: ['Waiting for review', 'Aguardando revisão'],
    approved: ['You are verified', 'Seu perfil é verificado'],
    rejected: ['Not approved', 'Não aprovada'],
  },
  title: ['Verification', 'Verificação'],
} as const;
