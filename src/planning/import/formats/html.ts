import { Parser } from 'htmlparser2';
import { parseJson, type JsonObject } from './json';

/** Struck-through text is an old time or price that the page replaces. */
const HIDDEN_TAGS = new Set(['script', 'style', 'title', 'template', 'del', 's', 'strike']);
const HIDDEN_STYLE = /line-through/i;
const BLOCK_TAG =
  /^(?:p|div|br|hr|tr|li|d[dt]|h\d|table|section|article|header|footer|address|blockquote|center|pre)$/;
/** Bounds the text of a microdata property, so that nested properties stay linear. */
const MAX_PROPERTY_LENGTH = 500;

interface HtmlContent {
  /** JSON-LD blocks and top-level microdata items. */
  items: unknown[];
  /** The visible text, with a line for each block and a tab between table cells. */
  text: string;
}

interface OpenElement {
  /** The microdata item that the element's descendants describe. */
  scope: JsonObject | undefined;
  isHidden: boolean;
  isPreformatted: boolean;
  /** Receives the element's text when it closes. */
  onText?: (text: string) => void;
  firstChunkIndex: number;
  textOffset: number;
}

function getSeparator(tagName: string): string {
  if (tagName === 'td' || tagName === 'th') return '\t';
  return BLOCK_TAG.test(tagName) ? '\n' : '';
}

export function parseHtml(html: string): HtmlContent {
  const items: unknown[] = [];
  const visibleChunks: string[] = [];
  const allChunks: string[] = [];
  const root: OpenElement = {
    scope: undefined,
    isHidden: false,
    isPreformatted: false,
    firstChunkIndex: 0,
    textOffset: 0,
  };
  const stack: OpenElement[] = [];
  let textLength = 0;

  function openElement(tagName: string, attributes: Record<string, string>): void {
    const parent = stack.at(-1) ?? root;
    const element: OpenElement = {
      scope: parent.scope,
      isHidden:
        parent.isHidden || HIDDEN_TAGS.has(tagName) || HIDDEN_STYLE.test(attributes.style ?? ''),
      isPreformatted: parent.isPreformatted || tagName === 'pre',
      firstChunkIndex: allChunks.length,
      textOffset: textLength,
    };
    const propertyName = attributes.itemprop?.toLowerCase();
    const addProperty = (value: unknown): void => {
      if (!parent.scope || !propertyName) items.push(value);
      else ((parent.scope[propertyName] ??= []) as unknown[]).push(value);
    };

    if (attributes.type?.toLowerCase() === 'application/ld+json') {
      element.onText = (text) => items.push(parseJson(text));
    } else if ('itemscope' in attributes || attributes.itemtype) {
      element.scope = Object.assign(Object.create(null), { '@type': [attributes.itemtype] });
      addProperty(element.scope);
    } else if (propertyName) {
      const literal =
        attributes.content ??
        attributes.datetime ??
        (tagName === 'link' ? attributes.href : undefined);
      element.onText = (text) => addProperty(literal ?? text.replace(/\s+/g, ' '));
    }
    stack.push(element);
    visibleChunks.push(getSeparator(tagName));
  }

  new Parser({
    onopentag: openElement,
    ontext(text) {
      const { isHidden, isPreformatted } = stack.at(-1) ?? root;
      allChunks.push(text);
      textLength += text.length;
      if (!isHidden) visibleChunks.push(isPreformatted ? text : text.replace(/\s+/g, ' '));
    },
    onclosetag(tagName) {
      const { onText, firstChunkIndex, textOffset } = stack.pop() ?? root;
      if (tagName === 'script' || textLength - textOffset <= MAX_PROPERTY_LENGTH)
        onText?.(allChunks.slice(firstChunkIndex).join(''));
      visibleChunks.push(getSeparator(tagName));
    },
  }).end(html);

  return { items, text: visibleChunks.join('') };
}
