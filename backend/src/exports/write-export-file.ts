import { EXPORT_FILE_TYPES, type ExportFormat } from '@standbook/domain';
import path from 'node:path';
import { convertLayers } from './convert-layers';
import type { ExportSource } from './export-source';
import { writeGpx } from './write-gpx';
import { writeGeoJson } from './write-json';
import { writeShapefiles } from './write-shapefiles';

const LAYER_NAME = 'objects';
const GDAL_DRIVERS = { geopackage: 'GPKG', kml: 'KML' };

/** Returns the path of the file, which lies in `directory`. */
export async function writeExportFile(
  format: ExportFormat,
  source: ExportSource,
  directory: string,
): Promise<string> {
  const fileName = `${LAYER_NAME}.${EXPORT_FILE_TYPES[format].extension}`;
  const filePath = path.join(directory, fileName);
  switch (format) {
    case 'geopackage':
    case 'kml': {
      const conversion = {
        companyId: source.companyId,
        layers: [{ name: LAYER_NAME, features: source.readFeatures() }],
        options: ['-f', GDAL_DRIVERS[format]],
      };
      return path.join(await convertLayers(conversion, directory), fileName);
    }
    case 'shapefile':
      await writeShapefiles(filePath, source);
      return filePath;
    case 'geojson':
      await writeGeoJson(filePath, source.readFeatures());
      return filePath;
    case 'gpx':
      await writeGpx(filePath, source);
      return filePath;
  }
}
