import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { idParamsSchema } from '@kitesurf/domain/fields';
import { BYTES_PER_MB, MAX_UPLOAD_MB, mediaSchema } from '@kitesurf/domain/media';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { findRequestCaller } from '../../access/guard';
import { isMediaServed } from '../../access/media';
import type { Context } from '../../context';
import { ApiError, requireFound } from '../../platform/api-error';
import type { Api } from '../../platform/http/api';
import { getMediaPath, VARIANTS } from './files';
import { storeUpload } from './upload';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('file_too_large', `file exceeds ${MAX_UPLOAD_MB} MB`, {
        limit: MAX_UPLOAD_MB,
      });
    }
  }
  throw new ApiError(
    'invalid_input',
    'The body must be multipart/form-data with a part named file',
  );
}

export async function registerMediaRoutes(api: Api, context: Context): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_MB * BYTES_PER_MB, files: 1, fields: 5, fieldSize: 1000 },
  });
  await api.register(fastifyStatic, {
    root: context.media.directory,
    serve: false,
    cacheControl: false,
    suppressWarning: true,
  });

  api.post(
    '/media',
    {
      config: { rateLimit: { max: 100, timeWindow: '10 minutes' } },
      schema: {
        summary: 'Upload a photo or video as the multipart part "file"',
        consumes: ['multipart/form-data'],
        response: { 200: mediaSchema },
      },
    },
    async (request) => storeUpload(context, request.caller, await readUploadedFile(request)),
  );

  api.get(
    '/media/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download media. A selfie needs the token of its owner or a moderator',
        params: idParamsSchema,
        querystring: z.object({ variant: z.enum(VARIANTS).default('full') }),
      },
    },
    async (request, reply) => {
      const caller = await findRequestCaller(context.authenticator, request);
      const media = await context.db
        .selectFrom('media')
        .select(['id', 'kind'])
        .where('id', '=', request.params.id)
        .where(isMediaServed(caller))
        .executeTakeFirst();
      const path = getMediaPath(requireFound(media, 'media'), request.query.variant);
      if (!caller) reply.header('cache-control', 'private, max-age=3600');
      return reply.sendFile(path);
    },
  );
}
