import type {} from 'gdal3.js';
import initGdalJs from 'gdal3.js/node';
import { ALLOWED_DRIVERS, SKIPPED_DRIVERS } from './gdal-drivers';

export type GdalApi = Awaited<ReturnType<typeof initGdalJs>>;

/**
 * Only for tasks of the geodata worker. GDAL starts once per process, so the first
 * call decides `outputDirectory`, into which `ogr2ogr` writes.
 */
export async function loadGdal(outputDirectory: string): Promise<GdalApi> {
  const gdal = await initGdalJs({
    dest: outputDirectory,
    env: { GDAL_SKIP: SKIPPED_DRIVERS },
  });
  const unexpectedDrivers = Object.keys({
    ...gdal.drivers.raster,
    ...gdal.drivers.vector,
  }).filter((name) => !ALLOWED_DRIVERS.includes(name));
  if (unexpectedDrivers.length > 0) {
    throw new Error(`SKIPPED_DRIVERS lacks ${unexpectedDrivers.join(', ')}`);
  }
  return gdal;
}
