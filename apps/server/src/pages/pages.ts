import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context.ts';
import { Problem } from '../problem.ts';
import { frontPage } from './front-page.ts';

/** The same from here and from the bundle's `dist/chunks`. */
const BUILDS = { '/app': '../../../mobile/dist', '/office': '../../../office/dist' };
/** The folders in which each file's name has a hash of its content. */
const HASHED = /[\\/]dist[\\/](_expo|assets)[\\/]/;

/** The phone app shares this origin with the console, so one policy covers both. */
function policy(mapTiles: string | undefined): Record<string, string[]> {
  const tileHost = /^https?:\/\/[^/]+/.exec(mapTiles ?? '')?.[0].replace('{s}', '*');
  return {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web and Mantine write their styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:', ...(tileHost ? [tileHost] : [])],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}

async function serveBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && !/^\/office\/api\/|^[^?]*\.\w+($|\?)/.test(request.url);
    if (!isScreen) throw new Problem('not_found');
    if (existsSync(join(root, 'index.html'))) return reply.sendFile('index.html');
    return reply
      .code(503)
      .type('text/plain')
      .send('This part has not been built. Start the server with npm start.');
  });
}

/** Everything that a browser shows: the front page, the phone app and the console. */
export async function servePages(
  app: FastifyInstance,
  context: Context,
  mapTiles: string | undefined,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: policy(mapTiles) },
    // SQLite in the browser needs an isolated origin. Unlike the stricter value, this one lets tiles load.
    crossOriginEmbedderPolicy: { policy: 'credentialless' },
    // Tile servers want to know which site is asking.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  const hidden = { schema: { hide: true } };
  app.get('/', hidden, async (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(await frontPage(context, request)),
  );
  for (const [prefix, folder] of Object.entries(BUILDS)) {
    app.get(prefix, hidden, (_request, reply) => reply.redirect(`${prefix}/`));
    await app.register(
      (scope) => serveBuild(scope, fileURLToPath(new URL(folder, import.meta.url))),
      { prefix },
    );
  }
}
