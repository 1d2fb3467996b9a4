/** "Rain jacket" gives "rain jacket". A leading acronym, as in "SIM tray pin", keeps its case. */
export function formatNameInSentence({ name }: { name: string }): string {
  return name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}
