import { idParamsSchema } from '@kitesurf/domain/fields';
import type { Context } from '../../context';
import type { Api } from '../../platform/http/api';
import { getPageLanguage, sendWebPage } from '../../platform/http/web-page';

const STRINGS = {
  en: {
    title: "You're invited to ride",
    text: 'Open the app to see the spot, the wind and who is going.',
    action: 'Open the session',
  },
  pt: {
    title: 'Bora velejar?',
    text: 'Abra o app para ver o pico, o vento e quem vai.',
    action: 'Abrir a sessão',
  },
};

/** The page is the same for every id, so a link reveals nothing to someone who is not signed in. */
export function registerSessionSharePage(api: Api, { settings }: Context): void {
  api.get(
    '/s/:id',
    {
      config: { access: 'public' },
      schema: { summary: 'Web page that opens a session in the app', params: idParamsSchema },
    },
    (request, reply) => {
      const { title, text, action } = STRINGS[getPageLanguage(request)];
      const link = encodeURI(`${settings.appUrl}sessions/${request.params.id}`);
      return sendWebPage(
        reply,
        title,
        `<p>${text}</p><a class="action" href="${link}">${action}</a>`,
      );
    },
  );
}
