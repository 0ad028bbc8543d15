import type { ReadOptions } from '@standbook/domain';

/** A feature as a reader finds it. Nothing in it is validated. */
export interface RawFeature {
  properties: Record<string, unknown>;
  /** GeoJSON. */
  geometry: unknown;
}

export interface RawLayer {
  name: string;
  /** In WGS 84. */
  features: Iterable<RawFeature> | AsyncIterable<RawFeature>;
  decimalSeparator?: '.' | ',';
}

export interface SourceFile {
  /** The name that the user knows. It is never used as a path. */
  name: string;
  path: string;
}

export interface ReadContext extends ReadOptions {
  /** All files of the upload, unpacked. */
  files: SourceFile[];
  scratchDirectory: string;
}

export type Reader = (
  file: SourceFile,
  context: ReadContext,
) => Promise<RawLayer[]>;

export interface CrsSuggestion {
  epsgCode: number;
  name: string;
  /** Where the data would lie, in WGS 84. */
  position: [number, number];
}

export type Question =
  | { status: 'needsCrs'; fileName: string; suggestions: CrsSuggestion[] }
  | { status: 'needsEncoding'; fileName: string };

/** Reading stops until the user has answered. */
export class QuestionError extends Error {
  override name = 'QuestionError';

  constructor(readonly question: Question) {
    super(`${question.fileName} ${question.status}`);
  }
}
