import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';
import { Parser } from 'htmlparser2';
import type { SourceFile } from './raw-layer';
import { checkFeatureCount, createDamagedError } from './source-files';

const NAMESPACE_PREFIX = 'xmlns:';

interface ElementRanges {
  ranges: [start: number, end: number][];
  namespaces: Record<string, string>;
}

function findElementRanges(
  text: string,
  tagName: string,
  file: SourceFile,
): ElementRanges {
  const result: ElementRanges = { ranges: [], namespaces: {} };
  const startIndexes: number[] = [];
  let isRootClosed = false;
  const parser = new Parser(
    {
      onattribute(name, value) {
        if (!name.startsWith(NAMESPACE_PREFIX)) return;
        result.namespaces[name.slice(NAMESPACE_PREFIX.length)] = value;
      },
      onopentag() {
        // After an end tag such as `</a >`, both indexes of the parser are short of the bracket.
        startIndexes.push(text.indexOf('<', parser.startIndex));
      },
      onclosetag(name) {
        const start = startIndexes.pop() ?? 0;
        const end = text.indexOf('>', parser.endIndex) + 1;
        if (name === tagName) result.ranges.push([start, end]);
        isRootClosed = startIndexes.length === 0;
      },
    },
    { xmlMode: true, decodeEntities: false },
  );
  // Without `end`, which would close the open elements of a truncated file.
  parser.write(text);
  if (!isRootClosed) throw createDamagedError(file);
  return result;
}

/** Parses each element named `tagName` on its own, because a whole file's DOM takes many times its size. */
export function* parseElements(
  text: string,
  tagName: string,
  file: SourceFile,
): Generator<Document> {
  const { ranges, namespaces } = findElementRanges(text, tagName, file);
  checkFeatureCount(ranges.length);
  const parser = new DOMParser({
    onError: onErrorStopParsing,
    xmlns: namespaces,
  });
  function parseRange([start, end]: [number, number]): Document {
    try {
      return parser.parseFromString(text.slice(start, end), 'text/xml');
    } catch {
      throw createDamagedError(file);
    }
  }
  for (const range of ranges) yield parseRange(range);
}
