import {
  DomainError,
  IMPORT_LIMITS,
  type ReadOptions,
} from '@standbook/domain';
import { useEffect, useRef, useState } from 'react';
import type { ImportReadResult, ImportScope } from '../../../api';
import { isExpectedError, useFormat } from '../../../locales';
import { useServices, type PickedDocument } from '../../../platform';
import { useApiClient } from '../../../store';

const MAX_UPLOAD_BYTES = IMPORT_LIMITS.uploadMb * 1024 * 1024;

export interface Reading {
  importId: string;
  fileName: string;
  options: ReadOptions;
  result: ImportReadResult;
}

export type Activity =
  { kind: 'uploading'; progress: number } | { kind: 'reading' };

interface ImportSource {
  /** The latest reading: a question or the layers. */
  reading: Reading | undefined;
  activity: Activity | null;
  error: unknown;
  chooseFiles: () => Promise<void>;
  answerQuestion: (answer: ReadOptions) => Promise<void>;
  cancelActivity: () => void;
  /** Returns to the previous question, or to the choice of files. */
  goBack: () => void;
}

function countBytes(documents: PickedDocument[]): number {
  return documents.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
}

/** Uploads the user's files and has the server read them, until no question is left. */
export function useImportSource(scope: ImportScope): ImportSource {
  const api = useApiClient();
  const { language } = useFormat();
  const { documentPicker, crashReporter } = useServices();
  const [readings, setReadings] = useState<Reading[]>([]);
  const [activity, setActivity] = useState<Activity | null>(null);
  const [error, setError] = useState<unknown>();
  const controllerRef = useRef<AbortController>(null);
  const reading = readings.at(-1);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelActivity(): void {
    controllerRef.current?.abort();
  }

  async function runActivity(
    work: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(undefined);
    try {
      await work(signal);
    } catch (caughtError) {
      if (signal.aborted) return;
      if (!isExpectedError(caughtError)) crashReporter.reportError(caughtError);
      setError(caughtError);
    } finally {
      setActivity(null);
    }
  }

  async function readFiles(
    request: Omit<Reading, 'result'>,
    signal: AbortSignal,
  ): Promise<void> {
    setActivity({ kind: 'reading' });
    const result = await api.imports.read(
      request.importId,
      {
        ...request.options,
        language,
      },
      signal,
    );
    const isSameQuestion = result.status === reading?.result.status;
    if (isSameQuestion) {
      throw new DomainError('IMPORT_FILE_DAMAGED', {
        fileName: request.fileName,
      });
    }
    setReadings([...readings, { ...request, result }]);
  }

  async function uploadFiles(signal: AbortSignal): Promise<void> {
    const documents = await documentPicker.pickDocuments();
    if (documents.length === 0) return;
    const byteCount = countBytes(documents);
    if (byteCount > MAX_UPLOAD_BYTES) {
      throw new DomainError('IMPORT_TOO_LARGE', {
        limitMb: IMPORT_LIMITS.uploadMb,
      });
    }
    setActivity({ kind: 'uploading', progress: 0 });
    const { id, fileName } = await api.imports.upload(
      scope,
      documents.map(({ uploadPart }) => uploadPart),
      {
        byteCount,
        signal,
        // axios throttles progress events, so the last one can follow the response.
        onProgress: (progress) =>
          setActivity((current) =>
            current?.kind === 'uploading' ? { ...current, progress } : current,
          ),
      },
    );
    await readFiles({ importId: id, fileName, options: {} }, signal);
  }

  return {
    reading,
    activity,
    error,
    chooseFiles: () => runActivity(uploadFiles),
    answerQuestion: (answer) =>
      runActivity(async (signal) => {
        if (!reading) return;
        await readFiles(
          {
            ...reading,
            options: { ...reading.options, ...answer },
          },
          signal,
        );
      }),
    cancelActivity,
    goBack() {
      cancelActivity();
      setError(undefined);
      setReadings(readings.slice(0, -1));
    },
  };
}
