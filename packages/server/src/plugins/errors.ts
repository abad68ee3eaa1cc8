// Turns every failure into the documented `{ error, message }` response.
import type { Socket } from 'node:net';
import {
  API_ERROR_STATUS,
  RequestError,
  type ApiErrorCode,
} from '@throughline/shared';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { MAX_BODY_BYTES } from '../config/limits';
import type { Logger } from '../services/logger';

/** The conventional status for a response that the client no longer reads. */
const CLIENT_CLOSED_STATUS = 499;

// Fastify's own messages for these and other errors can quote the URL.
const MESSAGES_BY_FASTIFY_CODE: Record<string, string> = {
  FST_ERR_CTP_BODY_TOO_LARGE: `body must be at most ${MAX_BODY_BYTES} bytes`,
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Content-Type must be application/json',
  FST_ERR_CTP_EMPTY_JSON_BODY: 'body must not be empty',
  FST_ERR_CTP_INVALID_JSON_BODY: 'body must be valid JSON',
  FST_ERR_BAD_URL: 'path must be valid percent-encoded UTF-8',
};

export function sendError(
  reply: FastifyReply,
  code: ApiErrorCode,
  message: string
): void {
  reply
    .code(API_ERROR_STATUS[code])
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: code, message });
}

function isApiErrorCode(code: string): code is ApiErrorCode {
  return code in API_ERROR_STATUS;
}

function describeInvalidRequest(error: FastifyError): string {
  const [issue] = error.validation ?? [];
  if (!issue) {
    return MESSAGES_BY_FASTIFY_CODE[error.code] ?? 'the request is malformed';
  }
  // An index into a comma-separated list is not part of the name.
  const parameterName = issue.instancePath
    .split('/')
    .filter(segment => /^[a-z]/.test(segment))
    .join('.');
  return `${parameterName || error.validationContext}: ${issue.message}`;
}

export function createErrorHandler(
  logger: Logger
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const route = request.routeOptions.url;
    const cause: unknown = error;
    if (cause instanceof RequestError) {
      if (!isApiErrorCode(cause.code)) {
        reply.code(CLIENT_CLOSED_STATUS).send();
        return;
      }
      if (API_ERROR_STATUS[cause.code] >= 500) {
        logger.warn({ route, error }, 'upstream request failed');
      }
      sendError(reply, cause.code, cause.message);
    } else if (error.statusCode !== undefined && error.statusCode < 500) {
      sendError(reply, 'invalid_request', describeInvalidRequest(error));
    } else {
      logger.error({ route, error }, 'request handler failed');
      sendError(reply, 'internal_error', 'the server failed to respond');
    }
  };
}

/** Closes a connection that timed out or that Node's HTTP parser refused. */
export function handleClientError(
  error: ConnectionError,
  socket: Socket
): void {
  if (socket.writable && error.code !== 'ERR_HTTP_REQUEST_TIMEOUT') {
    const body = JSON.stringify({
      error: 'invalid_request',
      message: 'the request must be valid HTTP with at most 16 kB of headers',
    });
    socket.write(
      [
        'HTTP/1.1 400 Bad Request',
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        '',
        body,
      ].join('\r\n')
    );
  }
  socket.destroy();
}
