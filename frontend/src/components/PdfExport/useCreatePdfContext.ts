import { useTranslation } from 'react-i18next';

import { useFormat } from '../../locales';
import type { PdfContext } from '../../pdf';
import { useServices } from '../../platform';
import {
  NO_FILTERS,
  useDatabase,
  useObjectScope,
  useWorkspace,
} from '../../store';
import { useCreateBackgroundLoader } from './useCreateBackgroundLoader';

type CreatePdfContext = (
  reportProgress?: PdfContext['reportProgress'],
) => Promise<PdfContext>;

export function useCreatePdfContext(): CreatePdfContext {
  const { i18n } = useTranslation();
  const format = useFormat();
  const { printer } = useServices();
  const { company } = useWorkspace();
  const database = useDatabase();
  const scope = useObjectScope(NO_FILTERS);
  const createBackgroundLoader = useCreateBackgroundLoader();

  return async (reportProgress = () => undefined) => {
    if (!company) throw new Error('Cannot render a PDF without a company.');
    const fonts = await printer.loadFonts();
    return {
      i18n,
      format,
      company,
      fonts,
      database,
      scope,
      loadBackground: createBackgroundLoader(),
      reportProgress,
    };
  };
}
