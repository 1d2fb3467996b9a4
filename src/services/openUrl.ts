import { openURL } from 'expo-linking';

/** Rejects when no app handles the URL. */
export async function openUrl(url: string): Promise<void> {
  await openURL(url);
}
