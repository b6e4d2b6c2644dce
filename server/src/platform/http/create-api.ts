import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { CLOSE_CODES } from '@kitesurf/domain/chat';
import { errorBodySchema } from '@kitesurf/domain/error';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ApiError } from '../api-error';
import { NO_CONTENT, type Api } from './api';
import { handleError } from './error-handler';

const MAX_BODY_BYTES = 64_000;
const MAX_SYNC_COMPRESSION_BYTES = 256_000;
const MAX_FRAME_BYTES = 8000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;
// Long enough for a 20 MB video on a weak connection.
const REQUEST_TIMEOUT_MS = 10 * 60_000;

const COMMON_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export interface NetworkSettings {
  /** Browser origins that may call the API. */
  allowedOrigins: string[];
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
}

function setNoContentStatus(_: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.code(204);
  done();
}

function setCommonHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.headers(COMMON_HEADERS).header('x-request-id', request.id);
  done();
}

/** Logs the route pattern, never the URL: query strings hold coordinates and search text. */
function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request',
  );
  done();
}

/** A phone without signal never answers a close frame, and would hold up the shutdown. */
function closeSockets(this: FastifyInstance, done: () => void): void {
  const { clients } = this.websocketServer;
  for (const client of clients) client.close(CLOSE_CODES.restarting);
  setTimeout(
    () => clients.forEach((client) => client.terminate()),
    CLOSE_HANDSHAKE_TIMEOUT_MS,
  ).unref();
  this.websocketServer.close(() => done());
}

/** A Fastify instance with what every route shares, and no routes. */
export async function createApi(
  logger: FastifyBaseLogger,
  { allowedOrigins, trustedProxies }: NetworkSettings,
): Promise<Api> {
  const api = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  api.addHook('onRoute', (route) => {
    const response = route.schema?.response as object | undefined;
    if (response === NO_CONTENT) route.preValidation = setNoContentStatus;
    route.schema = {
      ...route.schema,
      response: { ...response, '4xx': errorBodySchema, '5xx': errorBodySchema },
    };
  });
  api.addHook('onRequest', setCommonHeaders);
  api.addHook('onResponse', logResponse);

  if (allowedOrigins.length > 0) {
    await api.register(cors, {
      origin: allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  }
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Under load, a compression stream for each response holds over 100 MB.
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    zlibOptions: { level: 3 },
  });
  await api.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    preClose: closeSockets,
  });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kitesurf Community', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  return api;
}
