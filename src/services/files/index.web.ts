import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextFile } from './types';

const objectUrls = new Set<string>();

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // A browser makes no copy.
    discard: () => undefined,
  };
}

/** A browser has no share sheet for files, so the file is downloaded. */
export async function shareTextFile({ name, content, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  objectUrls.add(link.href);
}

export function deleteGeneratedFiles(): void {
  for (const url of objectUrls) URL.revokeObjectURL(url);
  objectUrls.clear();
}
