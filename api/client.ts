// SCAFFOLD: not implemented yet.
import type { RemoteServices } from '../src/services/remote';

export function createApiClient(_baseUrl: string): RemoteServices | undefined {
  return undefined;
}
