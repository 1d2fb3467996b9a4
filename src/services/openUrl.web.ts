/** expo-linking's web version would replace the app's own page. */
export async function openUrl(url: string): Promise<void> {
  window.open(url, url.startsWith('tel:') ? '_self' : '_blank', 'noopener,noreferrer');
}
