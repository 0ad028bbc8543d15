import { createCodeKey, DomainError, parseDecimal } from '@standbook/domain';
import Papa from 'papaparse';
import type {
  RawFeature,
  RawLayer,
  ReadContext,
  SourceFile,
} from './raw-layer';
import {
  areAxesSwapped,
  checkSample,
  createCrsQuestion,
  getTypicalPosition,
  listPositions,
  reprojectFeatures,
} from './reprojection';
import { checkFeatureCount, getBaseName, readText } from './source-files';

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_TITLE_ROW_COUNT = 50;

/** Headings of the east-west and north-south coordinates, best first. */
const AXIS_HEADINGS: [x: RegExp, y: RegExp][] = [
  [
    /^(wgs84|gps|decimal)?(lon|long|lng|longitude|langengrad|laengengrad|geografischelange)(wgs84|dd|deg)?$/,
    /^(wgs84|gps|decimal)?(lat|latitude|breitengrad|geografischebreite)(wgs84|dd|deg)?$/,
  ],
  [
    /^(utm|gk)?(rechtswert|ostwert|easting|east|rechts|ost|rw)(utm|gk|etrs89)?\d*$/,
    /^(utm|gk)?(hochwert|nordwert|northing|north|hoch|nord|hw)(utm|gk|etrs89)?\d*$/,
  ],
  [
    /^(point|coord|koord|koordinate|utm|gk)?x(coord|coordinate|koord|koordinate|wert|utm)?$/,
    /^(point|coord|koord|koordinate|utm|gk)?y(coord|coordinate|koord|koordinate|wert|utm)?$/,
  ],
  [/^(lange|laenge)$/, /^breite$/],
  [/^(utm)?e$/, /^(utm)?n$/],
];

interface Header {
  delimiter: string;
  rowIndex: number;
  names: string[];
  xIndex: number;
  yIndex: number;
}

function findAxes(cells: string[]): Pick<Header, 'xIndex' | 'yIndex'> | null {
  const headings = cells.map((cell) =>
    createCodeKey(cell.replace(/\(.*\)|\[.*\]/, '')),
  );
  const axes = AXIS_HEADINGS.map(([xPattern, yPattern]) => ({
    xIndex: headings.findIndex((heading) => xPattern.test(heading)),
    yIndex: headings.findIndex((heading) => yPattern.test(heading)),
  }));
  return axes.find(({ xIndex, yIndex }) => xIndex >= 0 && yIndex >= 0) ?? null;
}

function toUniqueNames(cells: string[]): string[] {
  const names = cells.map((cell) => cell.replace(/\s+/g, ' ').trim());
  return names.map((name, index) =>
    name && names.indexOf(name) === index
      ? name
      : `${name} (${index + 1})`.trim(),
  );
}

/** The header is the first row with both coordinate columns, which also reveals the delimiter. */
function findHeader(text: string, file: SourceFile): Header {
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_TITLE_ROW_COUNT,
    });
    for (const [rowIndex, cells] of rows.entries()) {
      const axes = findAxes(cells);
      if (axes) {
        return { ...axes, delimiter, rowIndex, names: toUniqueNames(cells) };
      }
    }
  }
  throw new DomainError('IMPORT_COORDINATE_COLUMNS_MISSING', {
    fileName: file.name,
  });
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function parseRows(text: string, header: Header, file: SourceFile): string[][] {
  const { delimiter, names } = header;
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter });
  const lastIndex = rows.length - 1;
  // A file that ends inside a row was cut off, and that row's last number may be too.
  const malformedIndex =
    errors.find(({ row = 0 }) => row > header.rowIndex)?.row ??
    rows.findIndex(
      (cells, index) =>
        index > header.rowIndex &&
        (hasContent(cells.slice(names.length)) ||
          (index === lastIndex &&
            hasContent(cells) &&
            cells.length < names.length)),
    );
  if (malformedIndex >= 0) {
    throw new DomainError('IMPORT_ROW_MALFORMED', {
      fileName: file.name,
      rowNumber: malformedIndex + 1,
    });
  }
  return rows.slice(header.rowIndex + 1).filter(hasContent);
}

function toFeature(
  cells: string[],
  { names, xIndex, yIndex }: Header,
): RawFeature {
  const texts = [cells[xIndex] ?? '', cells[yIndex] ?? ''];
  const coordinates = texts.map((text) => parseDecimal(text.replace('°', '')));
  // Spreadsheets write zeros for a position that was never measured.
  const hasPosition =
    hasContent(texts) && !coordinates.every((value) => value === 0);
  return {
    properties: Object.fromEntries(
      names
        .map((name, index) => [name, cells[index]] as const)
        .filter((_entry, index) => index !== xIndex && index !== yIndex),
    ),
    geometry: hasPosition ? { type: 'Point', coordinates } : null,
  };
}

async function locateFeatures(
  features: RawFeature[],
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer['features']> {
  const { epsgCode } = context;
  const positions = listPositions(features);
  if (positions.length === 0) return features;
  const sample = getTypicalPosition(positions);
  if (epsgCode === undefined) {
    throw await createCrsQuestion(
      file,
      [sample, [sample[1], sample[0]]],
      context,
    );
  }
  if (await areAxesSwapped(sample, epsgCode, context)) {
    [sample, ...positions].forEach((position) => position.reverse());
  }
  await checkSample(file, sample, epsgCode, context);
  return reprojectFeatures(file, features, epsgCode, context);
}

export async function readCsv(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const text = (await readText(file, context)).replace(/\r\n?/g, '\n');
  const header = findHeader(text, file);
  const rows = parseRows(text, header, file);
  checkFeatureCount(rows.length);
  const features = rows.map((cells) => toFeature(cells, header));
  const hasDecimalCommas = rows.some((cells) =>
    /^[^,]*,\d+\s*$/.test(cells[header.xIndex] ?? ''),
  );
  return [
    {
      name: getBaseName(file),
      features: await locateFeatures(features, file, context),
      decimalSeparator: hasDecimalCommas ? ',' : '.',
    },
  ];
}
