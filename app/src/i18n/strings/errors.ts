import type { ErrorCode } from '@kitesurf/domain/error';

export const errors = {
  already_decided: [
    'Another moderator has already decided this.',
    'Outra pessoa da moderação já decidiu isso.',
  ],
  already_verified: ['You are already verified.', 'Seu perfil já é verificado.'],
  body_too_large: ['That is too long to send.', 'Isso é longo demais para enviar.'],
  camera_denied: [
    'Allow the camera in Settings to take a selfie.',
    'Permita a câmera nos Ajustes para tirar a selfie.',
  ],
  cannot_undo: [
    'Something has changed since. Undo any later decision first.',
    'Algo mudou depois. Desfaça antes as decisões mais recentes.',
  ],
  check_in_outside_window: ["Check-in isn't open now.", 'O check-in não está aberto agora.'],
  check_in_too_far: ['You are too far from the spot.', 'Você está longe demais do pico.'],
  conflict: ['That already exists.', 'Isso já existe.'],
  email_taken: [
    'That email already has an account. Sign in instead.',
    'Esse e-mail já tem conta. Entre com ele.',
  ],
  file_too_large: ['Files can be up to {{limit}} MB.', 'O arquivo pode ter até {{limit}} MB.'],
  forbidden: ["You can't do that.", 'Você não pode fazer isso.'],
  forecast_unavailable: ['Forecast unavailable.', 'Previsão indisponível.'],
  highlight_limit: [
    'You can have up to {{limit}} highlights.',
    'Você pode ter até {{limit}} destaques.',
  ],
  host_cannot_leave: [
    'As the host, cancel the session instead.',
    'Como você organiza, cancele a sessão.',
  ],
  internal: ['Something went wrong. Try again.', 'Algo deu errado. Tente de novo.'],
  invalid_credentials: ["That email and password don't match.", 'O e-mail e a senha não conferem.'],
  invalid_input: [
    "Something there isn't valid. Check it and try again.",
    'Algum dado não é válido. Confira e tente de novo.',
  ],
  invalid_media: [
    'That photo is no longer available. Add it again.',
    'Essa foto não está mais disponível. Adicione de novo.',
  ],
  invalid_range: ["That video can't be played.", 'Não deu para reproduzir esse vídeo.'],
  invalid_reset_code: ['That code is wrong or has expired.', 'Esse código está errado ou venceu.'],
  invitee_needs_plus: [
    "{{name}} doesn't have Plus, so can't join an exclusive session.",
    '{{name}} não tem Plus e não pode entrar em uma sessão exclusiva.',
  ],
  invitee_unavailable: [
    "One of those riders can't be invited.",
    'Uma dessas pessoas não pode ser convidada.',
  ],
  location_unavailable: [
    "Can't find your location. Check that it is turned on.",
    'Não achamos sua localização. Veja se ela está ativada.',
  ],
  network: [
    'No connection. Try again when you have signal.',
    'Sem conexão. Tente de novo quando tiver sinal.',
  ],
  not_found: ['This is no longer available.', 'Isso não está mais disponível.'],
  password_too_common: [
    'That password is too common. Choose another.',
    'Essa senha é muito comum. Escolha outra.',
  ],
  plus_required: ['That needs Plus.', 'Isso é só para Plus.'],
  rate_limited: [
    'Too many tries. Wait a few minutes.',
    'Muitas tentativas. Espere alguns minutos.',
  ],
  report_too_soon: [
    'You can report on this spot again in {{waitMinutes}} min.',
    'Você pode mandar outro boletim deste pico em {{waitMinutes}} min.',
  ],
  self_target: ['That is your own.', 'Isso é seu.'],
  session_closed: [
    'This session is over or was cancelled.',
    'Esta sessão já acabou ou foi cancelada.',
  ],
  spot_pending: [
    'Sessions open once the spot is approved.',
    'As sessões abrem quando o pico for aprovado.',
  ],
  start_in_past: ['Pick a time in the future.', 'Escolha um horário no futuro.'],
  start_too_far: ['Pick a date within 60 days.', 'Escolha uma data nos próximos 60 dias.'],
  storage_unavailable: [
    "Uploads aren't working right now. Try again later.",
    'Os envios estão fora do ar. Tente mais tarde.',
  ],
  suspended: ['Your account is suspended', 'Sua conta está suspensa'],
  too_many_pixels: [
    'Photos can be up to {{limit}} megapixels.',
    'A foto pode ter até {{limit}} megapixels.',
  ],
  trip_item_limit: [
    'A trip holds up to {{limit}} spots and places.',
    'Uma viagem tem até {{limit}} picos e lugares.',
  ],
  unauthenticated: ['Sign in again.', 'Entre de novo.'],
  unavailable: [
    'The server is busy. Try again in a moment.',
    'O servidor está ocupado. Tente daqui a pouco.',
  ],
  under_review: [
    "This is hidden for moderation and can't be changed.",
    'Isso está oculto pela moderação e não pode ser alterado.',
  ],
  unsupported_media: [
    'Use a JPEG, PNG or WebP photo, or an MP4 or MOV video.',
    'Use foto JPEG, PNG ou WebP, ou vídeo MP4 ou MOV.',
  ],
  video_too_long: [
    'Videos can be up to {{limit}} seconds.',
    'O vídeo pode ter até {{limit}} segundos.',
  ],
  wrong_password: ["That isn't your current password.", 'Essa não é sua senha atual.'],
} as const satisfies Record<ErrorCode, unknown> & Record<string, unknown>;

export const validation = {
  dateOrder: ["Can't be before the first day", 'Não pode ser antes do primeiro dia'],
  email: ['Enter an email like name@example.com', 'Digite um e-mail como nome@exemplo.com'],
  invalid: ['Check this value', 'Confira este valor'],
  max: ['At most {{limit}}', 'No máximo {{limit}}'],
  maxLength: ['At most {{limit}} characters', 'No máximo {{limit}} caracteres'],
  min: ['At least {{limit}}', 'No mínimo {{limit}}'],
  minLength: ['At least {{limit}} characters', 'No mínimo {{limit}} caracteres'],
  number: ['Enter a number', 'Digite um número'],
  phoneNumber: [
    'Include the area code, and +country outside Brazil',
    'Inclua o DDD, e +país fora do Brasil',
  ],
  price: [
    'Enter a price like 1,234.56, up to a million',
    'Digite um preço como 1.234,56, até um milhão',
  ],
  rangeOrder: ["Can't be less than the minimum", 'Não pode ser menor que o mínimo'],
  required: ['Required', 'Obrigatório'],
  tripTooLong: ['A trip can last up to 180 days', 'A viagem pode durar até 180 dias'],
  website: ['Enter an address like example.com', 'Digite um endereço como exemplo.com'],
  wholeNumber: ['Enter a whole number', 'Digite um número inteiro'],
} as const;
