export const account = {
  appeal: [
    'If you think this is a mistake, write to us.',
    'Se você acha que foi um engano, escreva para nós.',
  ],
  confirmDeletion: ['Delete my account', 'Excluir minha conta'],
  delete: ['Delete account', 'Excluir conta'],
  deletionWarning: [
    'This removes your profile, highlights, listings and private messages for good, and cancels the sessions you host. Your session messages stay, as "Deleted rider".',
    'Isso remove de vez seu perfil, destaques, anúncios e mensagens privadas, e cancela as sessões que você organiza. Suas mensagens em sessões ficam como "Velejador excluído".',
  ],
  download: ['Download my data', 'Baixar meus dados'],
  signOut: ['Sign out', 'Sair'],
  signOutWarning: [
    'Saved forecasts, drafts and unsent messages are removed from this phone.',
    'Previsões salvas, rascunhos e mensagens não enviadas são apagados deste celular.',
  ],
  typeToConfirm: ['Type DELETE to confirm', 'Digite DELETE para confirmar'],
} as const;
