export const media = {
  addPhotos_one: ['Add photo', 'Adicionar foto'],
  addPhotos_other: ['Add photos', 'Adicionar fotos'],
  open: ['View full screen', 'Ver em tela cheia'],
  photos_one: ['Photo', 'Foto'],
  photos_other: ['Photos', 'Fotos'],
  removePhoto: ['Remove photo', 'Remover foto'],
  unplayable: ["That video can't be played.", 'Não deu para reproduzir esse vídeo.'],
  uploading: ['Uploading {{percent}}%', 'Enviando {{percent}}%'],
} as const;

export const profile = {
  avatar: ['Profile photo', 'Foto de perfil'],
  bio: ['Bio', 'Bio'],
  calculator: ['Kite size calculator', 'Calculadora de kite'],
  calculatorHint: [
    'A starting point. Your board, your skill and the gusts all matter.',
    'É um ponto de partida. Prancha, experiência e rajadas também contam.',
  ],
  chartLegend: [
    'Kite size in m² by wind in knots. * Held at the limit of 5 or 17 m².',
    'Tamanho do kite em m² por vento em nós. * No limite de 5 ou 17 m².',
  ],
  edit: ['Edit profile', 'Editar perfil'],
  highlights: {
    add: ['Add highlight', 'Adicionar destaque'],
    dragHint: [
      'Hold and drag to reorder. Tap to view or remove.',
      'Segure e arraste para ordenar. Toque para ver ou remover.',
    ],
    hint: ['Photos, or videos of up to 30 seconds.', 'Fotos ou vídeos de até 30 segundos.'],
    moveEarlier: ['Move earlier', 'Mover para antes'],
    moveLater: ['Move later', 'Mover para depois'],
    photo: ['Photo {{position}}', 'Foto {{position}}'],
    title: ['Highlights', 'Destaques'],
    video: ['Video {{position}}', 'Vídeo {{position}}'],
  },
  hours: {
    alerts: ['Alert me only for good windows', 'Avisar só de janelas boas'],
    alertsHint: [
      'Skips wind alerts that have no good window in your hours.',
      'Pula os alertas de vento sem janela boa nos seus horários.',
    ],
    allDay: ['Free all day', 'Livre o dia todo'],
    earlier: ['Earlier', 'Mais cedo'],
    from: ['From', 'Das'],
    hint: [
      "Good windows are narrowed to when you are free, in the spot's time.",
      'As janelas boas se ajustam a quando você está livre, no horário do pico.',
    ],
    later: ['Later', 'Mais tarde'],
    title: ['My hours', 'Meus horários'],
    until: ['Until', 'Até'],
    weekdays: ['Weekdays', 'Dias de semana'],
    weekends: ['Weekends', 'Fins de semana'],
  },
  kiteOnly: ['This calculator is for kites', 'Esta calculadora é para kites'],
  kiteOnlyHint: [
    'Switch your sport to kitesurf in Profile to use it.',
    'Mude seu esporte para kitesurf no Perfil para usar.',
  ],
  language: ['Language', 'Idioma'],
  quiver: ['My quiver', 'Meus kites'],
  quiverHint: [
    'Pick the kites you own, and forecasts name the one to bring.',
    'Marque os kites que você tem, e a previsão diz qual levar.',
  ],
  saveWeight: ['Save as my weight', 'Salvar como meu peso'],
  weight: ['Weight (kg)', 'Peso (kg)'],
  weightHint: [
    'Optional and private. It gives your kite size.',
    'Opcional e privado. Serve para o tamanho do kite.',
  ],
  wind: ['Wind (kn)', 'Vento (kn)'],
} as const;

export const riders = {
  accept: ['Accept', 'Aceitar'],
  connect: ['Connect', 'Conectar'],
  connection: {
    sent: ['Requested', 'Pedido enviado'],
    received: ['Wants to connect', 'Quer se conectar'],
    connected: ['Connected', 'Conectados'],
  },
  connections: ['My connections', 'Minhas conexões'],
  deleted: ['Deleted rider', 'Velejador excluído'],
  find: ['Find riders', 'Encontrar velejadores'],
  noMatches: ['No riders found', 'Ninguém encontrado'],
  noMatchesHint: ['Try searching for another name.', 'Tente buscar outro nome.'],
  remove: {
    sent: ['Withdraw request', 'Cancelar pedido'],
    connected: ['Remove connection', 'Remover conexão'],
  },
  search: ['Search riders by name', 'Buscar por nome'],
  verified: ['Verified', 'Verificado'],
  viewProfile: ['View profile', 'Ver perfil'],
} as const;
