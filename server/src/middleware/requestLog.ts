import type { Request, RequestHandler, Response } from 'express';
import morgan from 'morgan';

/** A query can hold what people typed, and a customer page's path holds its secret. */
const redacted = (url: string): string =>
  url.replace(/\?.*/, '').replace(/(\/c\/)(?:([a-z-]{1,16}\/)(?=.))?.*/i, '$1$2[hidden]');

export const logRequests = (log: (line: string) => void): RequestHandler =>
  morgan<Request, Response>(
    (tokens, request, response) =>
      [
        new Date().toISOString(),
        request.method,
        redacted(request.originalUrl),
        tokens.status?.(request, response) ?? 'aborted',
        `${tokens['total-time']?.(request, response, 0) ?? '-'} ms`,
      ].join(' '),
    {
      stream: { write: (line) => log(line.trimEnd()) },
      skip: (request, response) => request.path.endsWith('/health') && response.statusCode === 200,
    },
  );
