import type { Schema } from 'yup';
import { getRetryAfterSeconds, parseJson } from '../../api/responseParsing';
import { ApiError } from '../apiError';

const MAX_REPLY_BYTES = 1_000_000;
const BUSY_STATUSES = [429, 503];

interface JsonRequest<Reply> extends RequestInit {
  /** Identifies the upstream in errors, which never hold its URL. */
  upstreamName: string;
  replySchema: Schema<Reply>;
  signal: AbortSignal;
  /** The statuses with which this protocol reports that it has no data for the request. */
  noDataStatuses?: readonly number[];
}

/** Returns undefined, and cancels the download, once the body exceeds `MAX_REPLY_BYTES`. */
async function readBoundedBody(response: Response): Promise<string | undefined> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) return undefined;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Makes one request, without retries, and maps every failure to an `ApiError`. */
export async function fetchJson<Reply>(
  url: string,
  { upstreamName, replySchema, noDataStatuses = [], ...init }: JsonRequest<Reply>,
): Promise<Reply> {
  const subject = `The ${upstreamName} upstream`;
  const throwNetworkError = (): never => {
    throw init.signal.aborted
      ? new ApiError('timeout', `${subject} did not reply within UPSTREAM_TIMEOUT_MS`)
      : new ApiError('upstreamFailed', `${subject} is unreachable or closed the connection`);
  };
  // A redirect could carry a question to a host that the operator did not configure.
  const response = await fetch(url, { ...init, redirect: 'manual' }).catch(throwNetworkError);
  const body = await readBoundedBody(response).catch(throwNetworkError);

  const statusMessage = `${subject} replied with status ${response.status}`;
  if (BUSY_STATUSES.includes(response.status))
    throw new ApiError('upstreamBusy', statusMessage, getRetryAfterSeconds(response));
  if (noDataStatuses.includes(response.status))
    throw new ApiError('noData', `${subject} has no data for this query`);
  if (!response.ok) throw new ApiError('upstreamFailed', statusMessage);
  if (body === undefined)
    throw new ApiError('upstreamFailed', `${subject} sent more than ${MAX_REPLY_BYTES} bytes`);

  const reply = parseJson(body, replySchema);
  if (!reply) throw new ApiError('upstreamFailed', `${subject} sent a malformed reply`);
  return reply;
}
