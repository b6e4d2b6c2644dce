import { idParamsSchema } from '@kitesurf/domain/fields';
import { highlightOrderSchema, newHighlightSchema } from '@kitesurf/domain/media';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { addHighlight, removeHighlight, reorderHighlights } from './highlights';

export function registerHighlightRoutes(api: Api, { db }: Context): void {
  api.post(
    '/me/highlights',
    {
      schema: {
        summary: 'Add a highlight at the end',
        body: newHighlightSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => addHighlight(db, caller, body.mediaId),
  );

  api.put(
    '/me/highlights/order',
    { schema: { summary: 'Reorder highlights', body: highlightOrderSchema, response: NO_CONTENT } },
    ({ caller, body }) => reorderHighlights(db, caller, body.ids),
  );

  api.delete(
    '/me/highlights/:id',
    { schema: { summary: 'Remove a highlight', params: idParamsSchema, response: NO_CONTENT } },
    ({ caller, params }) => removeHighlight(db, caller, params.id),
  );
}
