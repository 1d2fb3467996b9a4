import { WEBSITE_PLACEHOLDER } from '../../../src/reference/emergency/missions';

/** Every way to replace the text between two separators of `url` with the placeholder. */
function listCandidatePatterns(url: string): string[] {
  const separatorIndexes = [...url.matchAll(/(?<!:)[/.-]|$/g)].map(({ index }) => index);
  return separatorIndexes.flatMap((start) =>
    separatorIndexes
      .filter((end) => end > start + 1)
      .map((end) => url.slice(0, start + 1) + WEBSITE_PLACEHOLDER + url.slice(end)),
  );
}

/** Returns the pattern, such as `https://*.example.org/`, that saves the most characters. */
export function findBestPattern(urls: string[]): string | undefined {
  const savings = new Map<string, number>();
  for (const pattern of urls.flatMap(listCandidatePatterns))
    savings.set(pattern, (savings.get(pattern) ?? 0) + pattern.length - 1);
  return [...savings].sort(([, left], [, right]) => right - left)[0]?.[0];
}

/** Returns the part of `url` that fills `pattern`, or all of it when the pattern does not fit. */
export function abbreviateWebsite(url: string, pattern: string = ''): string {
  const [prefix = '', suffix = ''] = pattern.split(WEBSITE_PLACEHOLDER);
  const fitsPattern = url.startsWith(prefix) && url.endsWith(suffix);
  return (fitsPattern && url.slice(prefix.length, url.length - suffix.length)) || url;
}
