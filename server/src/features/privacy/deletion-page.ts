import formBody from '@fastify/formbody';
import { accountDeletionSchema, signInSchema } from '@kitesurf/domain/auth';
import { ERROR_STATUSES } from '@kitesurf/domain/error';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { ApiError } from '../../platform/api-error';
import type { Api } from '../../platform/http/api';
import { getPageLanguage, sendWebPage } from '../../platform/http/web-page';
import { verifyCredentials } from '../auth/credentials';
import { consumeAttempt } from '../auth/throttle';
import { deleteAccount } from './deletion';

const STRINGS = {
  en: {
    title: 'Delete your account',
    explanation:
      'This removes your profile, highlights, listings and private messages for good. Your session messages stay, as "Deleted rider".',
    email: 'Email',
    password: 'Password',
    confirm: 'Type DELETE to confirm',
    submit: 'Delete my account',
    help: 'Forgot your password? Write to',
    incomplete: 'Enter your email and password, and type DELETE in capitals.',
    refused: 'That email and password do not match.',
    throttled: 'Too many attempts. Try again in 15 minutes.',
    done: 'Your account has been deleted',
  },
  pt: {
    title: 'Excluir sua conta',
    explanation:
      'Isso remove de vez seu perfil, destaques, anúncios e mensagens privadas. Suas mensagens em sessões ficam como "Velejador excluído".',
    email: 'E-mail',
    password: 'Senha',
    confirm: 'Digite DELETE para confirmar',
    submit: 'Excluir minha conta',
    help: 'Esqueceu a senha? Escreva para',
    incomplete: 'Informe seu e-mail e senha, e digite DELETE em maiúsculas.',
    refused: 'O e-mail e a senha não conferem.',
    throttled: 'Muitas tentativas. Tente de novo em 15 minutos.',
    done: 'Sua conta foi excluída',
  },
};

const formSchema = signInSchema.extend(accountDeletionSchema.shape);

function sendForm(
  { settings }: Context,
  reply: FastifyReply,
  problem?: 'incomplete' | 'refused' | 'throttled',
): FastifyReply {
  const strings = STRINGS[getPageLanguage(reply.request)];
  return sendWebPage(
    reply,
    strings.title,
    `<p>${strings.explanation}</p>
    ${problem ? `<p role="alert">${strings[problem]}</p>` : ''}
    <form method="post">
      <label>${strings.email}<input name="email" type="email" autocomplete="email" required></label>
      <label>${strings.password}<input name="password" type="password" required></label>
      <label>${strings.confirm}<input name="confirm" autocapitalize="characters" required></label>
      <button class="action">${strings.submit}</button>
    </form>
    <p>${strings.help} ${settings.contactEmail}.</p>`,
  );
}

export async function registerDeletionPage(api: Api, context: Context): Promise<void> {
  await api.register(formBody);
  const config = { access: 'public' } as const;

  api.get(
    '/delete-account',
    { config, schema: { summary: 'Web page that deletes an account without the app' } },
    (_, reply) => sendForm(context, reply),
  );

  api.post(
    '/delete-account',
    { config, schema: { summary: "Submit that page's form" } },
    async (request, reply) => {
      const form = formSchema.safeParse(request.body);
      if (!form.success) return sendForm(context, reply.code(400), 'incomplete');
      try {
        await consumeAttempt(context, 'address', request.ip);
        const account = await verifyCredentials(context, form.data);
        await deleteAccount(context.db, account.id, context.clock.now());
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return sendForm(
          context,
          reply.code(ERROR_STATUSES[error.code]),
          error.code === 'rate_limited' ? 'throttled' : 'refused',
        );
      }
      return sendWebPage(reply, STRINGS[getPageLanguage(request)].done, '');
    },
  );
}
