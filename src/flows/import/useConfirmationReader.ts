import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_SOURCE_BYTES, type ImportFailure } from '../../planning/import/importFailure';
import { readConfirmation, type ReadResult } from '../../planning/import/readConfirmation';
import { pickFile } from '../../services/files';
import { useToday } from '../../store/planContext';

export interface ConfirmationReader {
  isBusy: boolean;
  readText: (text: string) => void;
  readClipboard: () => void;
  readFile: () => void;
}

/** `onResult` is not called when the user cancels the file picker. */
export function useConfirmationReader(onResult: (result: ReadResult) => void): ConfirmationReader {
  const today = useToday();
  const [isBusy, setIsBusy] = useState(false);

  async function readSource(source: string | Uint8Array): Promise<void> {
    Keyboard.dismiss();
    setIsBusy(true);
    // Reading blocks the JavaScript thread, so the busy state has to render first.
    await new Promise((resolve) => setTimeout(resolve));
    onResult(await readConfirmation(source, today).finally(() => setIsBusy(false)));
  }

  function reportFailure(failure: ImportFailure): void {
    onResult({ status: 'failed', failure });
  }

  async function readPickedFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    if (file.byteCount <= MAX_SOURCE_BYTES) return readSource(await file.readBytes());
    file.discard();
    reportFailure('tooLarge');
  }

  function readText(text: string): void {
    if (text.trim() === '') reportFailure('noText');
    else readSource(text).catch(() => reportFailure('damaged'));
  }

  return {
    isBusy,
    readText,
    readClipboard: () => void getStringAsync().then(readText, () => reportFailure('noText')),
    readFile: () => void readPickedFile().catch(() => reportFailure('damaged')),
  };
}
