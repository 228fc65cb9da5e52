import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { routes } from '@harvest/domain';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import manifest from '../package.json' with { type: 'json' };
import { servePhoneSessions } from './accounts/phone-sessions.ts';
import { serveFeed } from './bags/feed.ts';
import { serveUpload } from './bags/upload.ts';
import { serveCheckOut } from './checkouts/check-out.ts';
import { serveHandIn } from './checkouts/hand-in.ts';
import type { Context } from './context.ts';
import { readJsonBodies } from './http/bodies.ts';
import { answerError, logRequests } from './http/errors.ts';
import { SESSION_COOKIE } from './http/office-api.ts';
import { createPhoneApi } from './http/phone-api.ts';
import { serveInstructions } from './instructions/routes.ts';
import { serveOffice } from './office.ts';
import { servePages } from './pages/pages.ts';
import { servePay } from './pay/routes.ts';
import { Problem } from './problem.ts';

/** Unpacked. A full batch is under a tenth of this. */
const MAX_BODY_BYTES = 1_000_000;
const REQUEST_TIMEOUT_MS = 120_000;
/** Longer than a phone's poll interval, so that a poll costs no new handshake. */
const KEEP_ALIVE_MS = 72_000;

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** The address of map tiles for the console, with `{z}`, `{x}` and `{y}`. */
  mapTiles?: string;
}

/** A compiled schema checks a batch several times as fast, but compiling them all would slow the start. */
const compileWhenUsed: typeof validatorCompiler = (route) => {
  let validate: ReturnType<typeof validatorCompiler> | undefined;
  return (data) =>
    (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(data);
};

async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Harvest', version: manifest.version },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
          consoleSession: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE },
        },
      },
    },
  });
  app.get('/openapi.json', { schema: { summary: 'Describes every route.' } }, () => app.swagger());
}

/** The whole server, not yet listening. */
export async function buildApp(
  context: Context,
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: options.logger ?? false,
    trustProxy: options.trustProxy ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
    frameworkErrors: answerError,
    // An id has up to 100 characters, of up to nine each once they are escaped.
    routerOptions: { maxParamLength: 1000 },
  });
  app.setValidatorCompiler(compileWhenUsed);
  // Handlers are typed by their reply's schema, so checking it again would only cost time.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Problem('not_found');
  });
  logRequests(app);
  readJsonBodies(app);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    threshold: 250,
  });
  await describeRoutes(app);

  const api = createPhoneApi(app, context);
  api.open(routes.health, async () => {
    await context.db
      .selectFrom('server')
      .select('name')
      .execute()
      .catch(() => {
        throw new Problem('unavailable');
      });
    return { service: 'field-harvest' as const };
  });
  for (const serve of [
    servePhoneSessions,
    serveInstructions,
    serveCheckOut,
    serveUpload,
    serveFeed,
    serveHandIn,
    servePay,
  ]) {
    serve(api, context);
  }
  await app.register((scope) => serveOffice(scope, context, options.mapTiles ?? null));
  await app.register((scope) => servePages(scope, context, options.mapTiles));
  return app;
}
