import { toBase64 } from '@exodus/bytes/base64.js';
import axios, { AxiosError, isAxiosError } from 'axios';

import { readCapabilities, type WmsCapabilities } from './readCapabilities';
import { WmsError, type WmsProblem } from './wmsError';
import { buildCapabilitiesUrl, type WmsAddress } from './wmsUrls';
import { readXmlResponse } from './xmlDocument';

const DEFAULT_TIMEOUT_MS = 20_000;

// Separate from the API client, so that no request to a WMS carries the session token.
const http = axios.create({
  responseType: 'arraybuffer',
  validateStatus: () => true,
  withCredentials: false,
  transitional: { clarifyTimeoutError: true },
});

interface WmsResponse {
  mimeType: string;
  bytes: Uint8Array;
}

function toConnectionProblem(url: string, error: AxiosError): WmsProblem {
  if (error.code === AxiosError.ETIMEDOUT) return { kind: 'timeout' };
  // Release builds for iOS and Android refuse cleartext HTTP.
  return { kind: url.startsWith('http:') ? 'unencrypted' : 'unreachable' };
}

/** What a body says that is not the expected document or image. */
function readBodyProblem(bytes: Uint8Array): WmsProblem {
  try {
    readXmlResponse(bytes);
    return { kind: 'invalidResponse' };
  } catch (error) {
    if (error instanceof WmsError) return error.problem;
    throw error;
  }
}

function toStatusProblem(status: number, bytes: Uint8Array): WmsProblem {
  const problem = readBodyProblem(bytes);
  if (problem.kind === 'serviceException') return problem;
  if (status === 401 || status === 403) return { kind: 'accessDenied' };
  return { kind: 'httpError', detail: String(status) };
}

async function fetchResponse(
  url: string,
  timeoutMs: number,
): Promise<WmsResponse> {
  const { status, headers, data } = await http
    .get<ArrayBuffer>(url, { timeout: timeoutMs })
    .catch((error: unknown) => {
      throw isAxiosError(error)
        ? new WmsError(toConnectionProblem(url, error))
        : error;
    });
  const bytes = new Uint8Array(data);
  if (status >= 300) throw new WmsError(toStatusProblem(status, bytes));
  const [mimeType = ''] = String(headers['content-type']).split(';');
  return { mimeType, bytes };
}

/** Rejects with `WmsError`. */
export async function fetchCapabilities(
  address: WmsAddress,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<WmsCapabilities> {
  const url = buildCapabilitiesUrl(address);
  return readCapabilities((await fetchResponse(url, timeoutMs)).bytes);
}

/** Resolves to a data URI. Rejects with `WmsError`, also for an exception sent with status 200. */
export async function fetchImage(url: string): Promise<string> {
  const { mimeType, bytes } = await fetchResponse(url, DEFAULT_TIMEOUT_MS);
  if (!/^image\/[\w.+-]+$/.test(mimeType)) {
    throw new WmsError(readBodyProblem(bytes));
  }
  return `data:${mimeType};base64,${toBase64(bytes)}`;
}
