import { EXPORT_FILE_TYPES, type ExportRequest } from '@standbook/domain';

import { createGeoJsonFile } from '../../database';
import { getToday } from '../../locales';
import { useServices } from '../../platform';
import {
  useApiClient,
  useDatabase,
  useReadableTypes,
  useSyncClient,
  useWorkspace,
} from '../../store';

type ShareObjects = (
  request: ExportRequest,
  signal: AbortSignal,
) => Promise<void>;

/** GeoJSON is written on the device; the server writes the other formats. */
export function useShareObjects(): ShareObjects {
  const { shareSheet } = useServices();
  const { company, region } = useWorkspace();
  const readableTypes = useReadableTypes();
  const database = useDatabase();
  const api = useApiClient();
  const syncClient = useSyncClient();

  function writeGeoJson(
    companyId: string,
    objectIds: string[],
  ): Promise<Uint8Array> {
    return database.read((reader) =>
      createGeoJsonFile(reader, { companyId, objectIds, readableTypes }),
    );
  }

  async function requestFile(
    companyId: string,
    request: ExportRequest,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    if (syncClient.getStatus().pendingCount > 0) await syncClient.syncNow();
    return api.exports.exportObjects(companyId, request, signal);
  }

  return async (request, signal) => {
    if (!company || !region) throw new Error('Cannot export without a region.');
    const bytes =
      request.format === 'geojson'
        ? await writeGeoJson(company.id, request.objectIds)
        : await requestFile(company.id, request, signal);
    if (signal.aborted) return;
    const { extension, mimeType } = EXPORT_FILE_TYPES[request.format];
    const name = `${region.name} ${getToday()}.${extension}`;
    await shareSheet.shareFile({ name, mimeType, bytes });
  };
}
