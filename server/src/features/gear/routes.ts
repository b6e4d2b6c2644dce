import { idParamsSchema } from '@kitesurf/domain/fields';
import {
  listingFieldsSchema,
  listingQuerySchema,
  listingSchema,
  listingStatusSchema,
  listingSummarySchema,
  newListingSchema,
} from '@kitesurf/domain/listing';
import { createPageSchema } from '@kitesurf/domain/page';
import type { Context } from '../../context';
import { planForSearch } from '../../db/search';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { editListing, postListing, updateOwnListing } from './commands';
import { getListing, listListings } from './queries';

export function registerGearRoutes(api: Api, { db }: Context): void {
  api.get(
    '/listings',
    {
      schema: {
        summary: 'List gear near an origin or everywhere, newest first',
        querystring: listingQuerySchema,
        response: { 200: createPageSchema(listingSummarySchema) },
      },
    },
    ({ caller, query }) =>
      planForSearch(db, query.q, (planned) => listListings(planned, caller, query)),
  );

  api.get(
    '/listings/:id',
    {
      schema: {
        summary: 'Get a listing',
        params: idParamsSchema,
        response: { 200: listingSchema },
      },
    },
    ({ caller, params }) => getListing(db, caller, params.id),
  );

  api.post(
    '/listings',
    { schema: { summary: 'Post gear', body: newListingSchema, response: NO_CONTENT } },
    ({ caller, body }) => postListing(db, caller, body),
  );

  api.put(
    '/listings/:id',
    {
      schema: {
        summary: 'Edit an own listing',
        params: idParamsSchema,
        body: listingFieldsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => editListing(db, caller, params.id, body),
  );

  api.put(
    '/listings/:id/status',
    {
      schema: {
        summary: 'Mark an own listing as sold or active',
        params: idParamsSchema,
        body: listingStatusSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }) => updateOwnListing(db, caller, params.id, body),
  );

  api.delete(
    '/listings/:id',
    { schema: { summary: 'Remove an own listing', params: idParamsSchema, response: NO_CONTENT } },
    ({ caller, params }) =>
      updateOwnListing(db, caller, params.id, { status: 'removed', photoIds: [], whatsapp: null }),
  );
}
