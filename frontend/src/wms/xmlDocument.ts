import {
  isomorphicDecode,
  legacyHookDecode,
} from '@exodus/bytes/encoding-lite.js';
import { XMLParser } from 'fast-xml-parser';

import { WmsError } from './wmsError';

const PROLOGUE_BYTE_COUNT = 1024;
const MAX_EXCEPTION_LENGTH = 300;

/** Child elements are arrays under their name; attributes start with `@`. */
export type XmlElement = Record<string, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  // Also enables numeric character references.
  htmlEntities: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Follows `path` down from `element`, and returns every element at its end. */
export function listElements(
  element: XmlElement | undefined,
  ...path: string[]
): XmlElement[] {
  return path.reduce(
    (parents, name) =>
      parents.flatMap((parent) => (parent[name] ?? []) as XmlElement[]),
    element ? [element] : [],
  );
}

function normaliseText(value: unknown): string {
  return typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '';
}

/** The text of the first element at `path`, or empty. */
export function getText(
  element: XmlElement | undefined,
  ...path: string[]
): string {
  return normaliseText(listElements(element, ...path)[0]?.['#text']);
}

export function getAttribute(
  element: XmlElement | undefined,
  name: string,
): string {
  return normaliseText(element?.[`@${name}`]);
}

function parseDocument(bytes: Uint8Array): XmlElement {
  const prologue = isomorphicDecode(bytes.subarray(0, PROLOGUE_BYTE_COUNT));
  if (/<(!doctype\s+html|html|body)[\s>]/i.test(prologue)) {
    throw new WmsError({ kind: 'htmlResponse' });
  }
  const encoding = /<\?xml[^>]*encoding=["']([^"']+)/.exec(prologue)?.[1];
  try {
    const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
    return parser.parse(text.trimStart(), true) as XmlElement;
  } catch {
    throw new WmsError({ kind: 'invalidResponse' });
  }
}

function findExceptionText(document: XmlElement): string | null {
  const [exception] = [
    ...listElements(document, 'ServiceExceptionReport', 'ServiceException'),
    ...listElements(document, 'ExceptionReport', 'Exception'),
  ];
  if (!exception) return null;
  const text =
    getText(exception) ||
    getText(exception, 'ExceptionText') ||
    getAttribute(exception, 'code');
  return text.slice(0, MAX_EXCEPTION_LENGTH);
}

/** Decodes `bytes` as they declare. Throws `WmsError` for HTML, malformed XML or an exception report. */
export function readXmlResponse(bytes: Uint8Array): XmlElement {
  const document = parseDocument(bytes);
  const detail = findExceptionText(document);
  if (detail !== null) throw new WmsError({ kind: 'serviceException', detail });
  return document;
}
