import { loadGdal } from './load-gdal';

export interface ConvertFileInput {
  /** Absolute. */
  inputPath: string;
  /** Open options of the input's driver, such as `DATE_AS_STRING=YES`. */
  openOptions?: string[];
  /** Absolute; must exist. */
  outputDirectory: string;
  /** Without an extension; the driver adds its own. */
  outputName: string;
  /** Arguments of ogr2ogr, such as `['-f', 'GPKG']`. */
  options: string[];
}

/** Runs ogr2ogr for each of `conversions`, which must share one `outputDirectory`. */
export async function convertFiles(
  conversions: ConvertFileInput[],
): Promise<null> {
  for (const conversion of conversions) {
    const gdal = await loadGdal(conversion.outputDirectory);
    const { datasets } = await gdal.open(
      conversion.inputPath,
      conversion.openOptions,
    );
    for (const dataset of datasets) {
      await gdal.ogr2ogr(dataset, conversion.options, conversion.outputName);
      await gdal.close(dataset);
    }
  }
  return null;
}
