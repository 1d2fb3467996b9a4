import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from './types';

const EXPORT_DIRECTORY = 'exports';
/** Ours, and the cache directories that expo-document-picker and expo-print write to. */
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'DocumentPicker', 'Print'];

/** Resolves to undefined when the user cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const cachedCopy = new File(asset.uri);
  const discard = (): void => {
    if (cachedCopy.exists) cachedCopy.delete();
  };
  return {
    byteCount: cachedCopy.size,
    readBytes: () => cachedCopy.bytes().finally(discard),
    discard,
  };
}

/** A vacant path for a file to share. The next export, or deleting a trip, removes it. */
export function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name);
}

export async function shareTextFile({ name, content, mimeType, uti }: TextFile): Promise<void> {
  const file = prepareExportFile(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}

export function deleteGeneratedFiles(): void {
  for (const name of CACHE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
