import { gunzipSync } from 'node:zlib';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { messageOf, Problem } from '../problem.ts';

/** In one call: setting up a stream takes several times as long as unpacking a batch. */
function unpack({ headers, routeOptions }: FastifyRequest, bytes: Buffer): Buffer | Problem {
  const { 'content-encoding': encoding = 'identity' } = headers;
  if (encoding === 'identity') return bytes;
  if (encoding !== 'gzip') return new Problem('unsupported_media');
  try {
    return gunzipSync(bytes, { maxOutputLength: routeOptions.bodyLimit });
  } catch (error) {
    return error instanceof RangeError
      ? new Problem('too_large')
      : new Problem('invalid_request', messageOf(error));
  }
}

/** Has the app read JSON, plain or gzipped. A route's limit holds for the unpacked size too. */
export function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      const unpacked = unpack(request, bytes);
      if (unpacked instanceof Problem) done(unpacked);
      else void parse(request, unpacked.toString(), done);
    },
  );
}
