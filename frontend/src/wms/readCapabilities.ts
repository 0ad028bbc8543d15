import type { WmsVersion } from '@standbook/domain';

import { readLayers, type OfferedLayer } from './readLayers';
import { WmsError } from './wmsError';
import { findWmsVersion } from './wmsUrls';
import {
  getAttribute,
  getText,
  listElements,
  readXmlResponse,
  type XmlElement,
} from './xmlDocument';

export type { OfferedLayer, OfferedStyle } from './readLayers';

/** What phones decode, those with transparency first. */
const PREFERRED_FORMATS = [
  /^image\/png$/,
  /^image\/png/,
  /^image\/gif/,
  /^image\/jpeg/,
];

export interface WmsCapabilities {
  version: WmsVersion;
  title: string;
  imageFormat: string;
  layers: OfferedLayer[];
}

function chooseImageFormat(root: XmlElement): string {
  const formats = listElements(
    root,
    'Capability',
    'Request',
    'GetMap',
    'Format',
  ).map((element) => getText(element));
  const [format = 'image/png'] = PREFERRED_FORMATS.flatMap((pattern) =>
    formats.filter((candidate) => pattern.test(candidate)),
  );
  return format;
}

/** Reads the answer to GetCapabilities. Throws `WmsError`. */
export function readCapabilities(bytes: Uint8Array): WmsCapabilities {
  const document = readXmlResponse(bytes);
  const [root] = [
    ...listElements(document, 'WMS_Capabilities'),
    ...listElements(document, 'WMT_MS_Capabilities'),
  ];
  if (!root) throw new WmsError({ kind: 'invalidResponse' });

  const declaredVersion = getAttribute(root, 'version');
  const version = findWmsVersion(declaredVersion);
  if (!version) {
    throw new WmsError({ kind: 'unsupportedVersion', detail: declaredVersion });
  }

  const title = getText(root, 'Service', 'Title');
  const provider = getText(
    root,
    'Service',
    'ContactInformation',
    'ContactPersonPrimary',
    'ContactOrganization',
  );
  const layers = readLayers(
    listElements(root, 'Capability', 'Layer'),
    provider || title,
  );
  if (layers.length === 0) throw new WmsError({ kind: 'noLayers' });
  return { version, title, imageFormat: chooseImageFormat(root), layers };
}
