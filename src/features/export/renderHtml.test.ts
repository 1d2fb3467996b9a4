import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { DocumentGroup } from '../../planning/export/documentModel';
import { renderHtml } from './renderHtml';

/** Renders a document that has `text` in every field, and parses it back. */
function renderElements(text: string) {
  const citation = {
    sourceName: text,
    sourceUrl: text,
    reviewedOn: '2026-08-22',
    basis: 'official',
  } as const;
  const group: DocumentGroup = {
    heading: text,
    rows: [{ label: text, title: text, details: [text], citations: [citation] }],
  };
  const html = renderHtml({
    overline: text,
    title: text,
    subtitle: text,
    footnote: text,
    summary: [group],
    sections: [{ title: text, groups: [{ ...group, isCompact: true }] }],
  });
  return DomUtils.findAll(() => true, parseDocument(html).children);
}

const markupArbitrary = fc.string({
  unit: fc.constantFrom('<b>', '</p>', '</title>', '<!--', '">', "'", '&amp;', '&', '東京', 'a'),
  minLength: 1,
});

test('no text changes the structure of the page', () => {
  const expected = renderElements('plain').map(({ name }) => name);
  fc.assert(
    fc.property(markupArbitrary, (text) => {
      expect(renderElements(text).map(({ name }) => name)).toEqual(expected);
    }),
  );
});

test('text reads back as it was typed', () => {
  fc.assert(
    fc.property(markupArbitrary, (text) => {
      const title = renderElements(text).find(({ name }) => name === 'h1')!;
      expect(DomUtils.textContent(title)).toBe(text);
    }),
  );
});
