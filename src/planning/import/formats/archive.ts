import { unzipSync } from 'fflate';
import { ImportError, MAX_SOURCE_BYTES, parseOrFail } from '../importFailure';

const PASS_JSON = /(?:^|\/)pass\.json$/i;
const NESTED_PASS = /\.pkpass$/i;

/** The `pass.json` of a .pkpass file, or of each pass in a .pkpasses bundle. */
export function unpackPasses(archive: Uint8Array): Uint8Array[] {
  let unpackedByteCount = 0;

  // fflate never writes more than an entry's declared size, so the declared sizes bound memory.
  function unpack(bytes: Uint8Array, namePatterns: RegExp[]): [string, Uint8Array][] {
    const files = unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        unpackedByteCount += Math.max(size, originalSize);
        if (unpackedByteCount > MAX_SOURCE_BYTES) throw new ImportError('tooLargeUnpacked');
        return namePatterns.some((pattern) => pattern.test(name));
      },
    });
    return Object.entries(files);
  }

  const passFiles = parseOrFail(() =>
    unpack(archive, [PASS_JSON, NESTED_PASS]).flatMap((file) =>
      NESTED_PASS.test(file[0]) ? unpack(file[1], [PASS_JSON]) : [file],
    ),
  );
  if (passFiles.length === 0) throw new ImportError('unsupportedFile');
  return passFiles.map(([, bytes]) => bytes);
}
