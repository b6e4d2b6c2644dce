import { pointQuerySchema } from '@kitesurf/domain/city';
import { idParamsSchema } from '@kitesurf/domain/fields';
import { spotFieldsSchema } from '@kitesurf/domain/spot';
import { addHours, timestampSchema } from '@kitesurf/domain/time';
import type { FastifyReply } from 'fastify';
import createCalendar from 'ical-generator';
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

const EVENT_DURATION_HOURS = 3;

const eventQuerySchema = pointQuerySchema.extend({
  name: spotFieldsSchema.shape.name,
  startsAt: timestampSchema,
});

/** Browsers open these without a token, so they read nothing from the database. */
export function registerPublicSessionRoutes(api: Api, { settings }: Context): void {
  api.get(
    '/s/:id/event.ics',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Turn the given details into a calendar file',
        params: idParamsSchema,
        querystring: eventQuerySchema,
      },
    },
    ({ params: { id }, query: { name, startsAt, lat, lng } }, reply): FastifyReply => {
      const start = new Date(startsAt);
      const event = {
        id,
        start,
        end: addHours(start, EVENT_DURATION_HOURS),
        summary: `${name} · Kitesurf Community`,
        location: { title: name, geo: { lat, lon: lng } },
        url: `${settings.publicUrl}/s/${id}`,
      };
      return reply.type('text/calendar; charset=utf-8').send(
        createCalendar({
          prodId: '//Kitesurf Community//Sessions//EN',
          events: [event],
        }).toString(),
      );
    },
  );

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
