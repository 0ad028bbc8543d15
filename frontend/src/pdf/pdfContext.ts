import type { Bounds, Company, MapSize } from '@standbook/domain';
import type { i18n } from 'i18next';

import type { LocalDatabase, ObjectScope } from '../database';
import type { Formatter } from '../locales';
import type { PrintFonts } from '../platform';

export interface PlateBackground {
  /** An image that covers the plate's bounds in Web Mercator. */
  dataUri: string;
  attribution: string;
}

/** What a document needs to render itself. */
export interface PdfContext {
  i18n: i18n;
  format: Formatter;
  company: Pick<Company, 'name' | 'address'>;
  fonts: PrintFonts;
  database: Pick<LocalDatabase, 'read'>;
  /** The active objects that the user may read. */
  scope: ObjectScope;
  /** Resolves to null when there is no image, which leaves the plain background. */
  loadBackground?: (
    bounds: Bounds,
    size: MapSize,
  ) => Promise<PlateBackground | null>;
  /** `progress` is from 0 to 1. Throws once the user has cancelled the export. */
  reportProgress: (progress: number) => void;
}
