export const reports = {
  add: ['Report conditions', 'Informar condições'],
  count_one: ['{{count}} report', '{{count}} boletim'],
  count_other: ['{{count}} reports', '{{count}} boletins'],
  crowd: ['Crowd', 'Lotação'],
  crowdLevels: {
    empty: ['Empty', 'Vazio'],
    some: ['Some riders', 'Pouca gente'],
    busy: ['Busy', 'Cheio'],
  },
  empty: [
    'No reports yet. On the beach? Tell the others.',
    'Nenhum boletim ainda. Está na praia? Conte para a galera.',
  ],
  period: ['Last 6 h', 'Últimas 6 h'],
  post: ['Post report', 'Publicar boletim'],
  recent: {
    more: [
      'Riders report {{knots}} kn more than forecast',
      'Na praia, {{knots}} kn a mais que a previsão',
    ],
    less: [
      'Riders report {{knots}} kn less than forecast',
      'Na praia, {{knots}} kn a menos que a previsão',
    ],
    same: ['Riders agree with the forecast', 'A praia confirma a previsão'],
  },
  title: ['Reports from riders', 'Boletins da praia'],
  usual: {
    more: [
      'Usually {{knots}} kn more than forecast here',
      'Aqui costuma dar {{knots}} kn a mais que a previsão',
    ],
    less: [
      'Usually {{knots}} kn less than forecast here',
      'Aqui costuma dar {{knots}} kn a menos que a previsão',
    ],
    same: ['The forecast usually holds here', 'Aqui a previsão costuma acertar'],
  },
  water: ['Water', 'Água'],
  waterStates: {
    flat: ['Flat', 'Lisa'],
    chop: ['Chop', 'Mexida'],
    waves: ['Waves', 'Ondas'],
  },
  wind: ['Wind in knots (optional)', 'Vento em nós (opcional)'],
} as const;

export const spotAccounts = {
  edit: ['Edit account', 'Editar relato'],
  empty: ['Sailed here? Tell others what to expect.', 'Já velejou aqui? Conte como é.'],
  hint: ['From 20 to 2,000 characters', 'De 20 a 2.000 caracteres'],
  prompt: ['What is it like to ride here?', 'Como é velejar aqui?'],
  remove: ['Remove what I wrote', 'Remover meu relato'],
  title: ["Riders' accounts", 'Relatos'],
  write: ['Write account', 'Escrever relato'],
} as const;
