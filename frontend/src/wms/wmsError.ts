export type WmsProblemKind =
  | 'accessDenied'
  | 'htmlResponse'
  | 'httpError'
  | 'invalidResponse'
  | 'noLayers'
  | 'offline'
  | 'serviceException'
  | 'timeout'
  | 'unencrypted'
  | 'unreachable'
  | 'unsupportedVersion';

export interface WmsProblem {
  kind: WmsProblemKind;
  /** The server's own words, HTTP status or version. */
  detail?: string;
}

export class WmsError extends Error {
  constructor(readonly problem: WmsProblem) {
    super(`WMS request failed: ${problem.kind} ${problem.detail ?? ''}`.trim());
    this.name = 'WmsError';
  }
}
