import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { Problem } from '../problem.ts';

const MAX_MESSAGE_LENGTH = 500;

function problemOf(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Problem('too_large');
  if (statusCode === 415) return new Problem('unsupported_media');
  if (statusCode === 404 || statusCode === 414) return new Problem('not_found');
  if (statusCode >= 500) return new Problem('internal');
  return new Problem('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
}

/** Answers any error as `{code, message}`, and logs those that are the server's own fault. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = problemOf(error);
  // A database error's other fields can quote the row, and with it somebody's name.
  if (status >= 500) request.log.error({ code: error.code, stack: error.stack }, 'failed');
  reply.removeHeader('content-disposition');
  void reply.code(status).type('application/json').send({ code, message });
}

/** Logs each request by its route, which unlike its address has no id or query in it. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const level = method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    const facts = {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[level](facts, 'answered');
    done();
  });
}
