import { RemoteError, type RemoteServices } from '../../src/services/remote';

const rejectAsUnreachable = () => Promise.reject(new RemoteError('unreachable'));

/** Every service that `overrides` omits is unreachable. */
export function buildRemoteServices(overrides: Partial<RemoteServices> = {}): RemoteServices {
  return {
    assistant: { ask: rejectAsUnreachable },
    weather: { forecast: rejectAsUnreachable, historical: rejectAsUnreachable },
    rates: { getRate: rejectAsUnreachable },
    ...overrides,
  };
}
