import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { ErrorReply } from '../api/replies';
import { ApiError } from './apiError';
import type { ServerDependencies } from './dependencies';

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator throws this for a body or a Content-Type that it cannot parse.
  if (error instanceof HTTPException) return new ApiError('invalidRequest', error.message);
  return new ApiError('internalError', `Unexpected ${error.name}`);
}

/** Omits the error's message, which could quote the request. */
function listStackFrames({ stack = '', message }: Error): string[] {
  const [, ...frames] = stack.replace(message, '').split('\n');
  return frames.map((frame) => frame.trim());
}

export function createErrorHandler({ writeLog }: ServerDependencies): ErrorHandler {
  return (error, context) => {
    const { status, code, message, retryAfterSeconds } = toApiError(error);
    if (status >= 500 || code === 'dailyLimitReached') {
      const entry = { event: 'requestFailed', route: routePath(context), status, code, message };
      writeLog(code === 'internalError' ? { ...entry, stack: listStackFrames(error) } : entry);
    }
    if (retryAfterSeconds) context.header('Retry-After', String(retryAfterSeconds));
    return context.json({ error: { code, message } } satisfies ErrorReply, status);
  };
}
