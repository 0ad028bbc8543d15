import type { Region } from '@standbook/domain';

import { useListRegionDownloadsQuery } from '../../../store';

interface DownloadProgress {
  /** True while the server has objects that this device has not received yet. */
  isIncomplete: boolean;
  receivedCount: number;
}

/** Undefined while loading. */
export function useRegionDownload(
  region: Region,
): DownloadProgress | undefined {
  const { data: downloads } = useListRegionDownloadsQuery();
  const download = downloads?.find(
    (candidate) => candidate.region.id === region.id,
  );
  return (
    download && {
      // A region has no bounding box until it has an object.
      isIncomplete: download.state !== 'downloaded' && region.bbox !== null,
      receivedCount: download.receivedCount,
    }
  );
}
