import PostalMime, { type Email } from 'postal-mime';
import { sumBy } from '../../../model/collections';
import { createLazy } from '../../../model/memoize';
import { ImportError } from '../importFailure';

const getPlatformBlob = createLazy(() => globalThis.Blob);

/** The part of `Blob` that postal-mime uses: joining byte arrays. */
class ByteBlob {
  constructor(private readonly chunks: Uint8Array[]) {}

  async arrayBuffer(): Promise<ArrayBuffer> {
    const bytes = new Uint8Array(sumBy(this.chunks, ({ length }) => length));
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes.buffer;
  }
}

/**
 * postal-mime builds a `Blob` from byte arrays, which React Native's `Blob` refuses. The parse awaits
 * only microtasks, so no timer, event or network callback runs while the global is replaced.
 */
export async function parseMail(source: Uint8Array | string): Promise<Email> {
  const PlatformBlob = getPlatformBlob();
  globalThis.Blob = ByteBlob as unknown as typeof Blob;
  try {
    return await PostalMime.parse(source);
  } catch {
    throw new ImportError('damaged');
  } finally {
    globalThis.Blob = PlatformBlob;
  }
}
