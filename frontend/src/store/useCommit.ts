import { type DocumentChange, DomainError } from '@standbook/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { useErrorMessage } from '../locales';
import { useServices } from '../platform';
import type { CommitOptions, DocumentEdit } from '../sync';
import { createUndoEdits } from './createUndoEdits';
import { useAppSelector, useSyncClient } from './hooks';
import { selectCompanyId } from './workspaceSlice';

export interface CommitFeedback extends CommitOptions {
  /** Shown as a toast once the edits are on disk. */
  successMessage?: string;
  /** Adds Undo to the toast of `successMessage`. */
  canUndo?: boolean;
  /** Error codes that the caller shows itself, such as beside a field. */
  handledErrorCodes?: DomainError['code'][];
}

export type CommitResult =
  { ok: true; changes: DocumentChange[] } | { ok: false; error: DomainError };

export type Commit = (
  edits: DocumentEdit[],
  options?: CommitFeedback,
) => Promise<CommitResult>;

/** Saves edits in the current company. Never rejects: a failure shows a toast. */
export function useCommit(): Commit {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { crashReporter, haptics } = useServices();
  const syncClient = useSyncClient();
  const companyId = useAppSelector(selectCompanyId);

  const saveEdits = useCallback(
    async (
      edits: DocumentEdit[],
      options: CommitOptions,
    ): Promise<CommitResult> => {
      if (!companyId) {
        return { ok: false, error: new DomainError('NOT_A_MEMBER') };
      }
      try {
        return {
          ok: true,
          changes: await syncClient.commitChangeSet(companyId, edits, options),
        };
      } catch (error) {
        if (error instanceof DomainError) {
          return { ok: false, error };
        }
        crashReporter.reportError(error);
        return { ok: false, error: new DomainError('INTERNAL_ERROR') };
      }
    },
    [companyId, crashReporter, syncClient],
  );

  return useCallback<Commit>(
    async function commitEdits(edits, feedback = {}): Promise<CommitResult> {
      const { successMessage, canUndo, handledErrorCodes, ...options } =
        feedback;
      const result = await saveEdits(edits, options);
      haptics.playFeedback(result.ok ? 'success' : 'error');
      if (!result.ok && !handledErrorCodes?.includes(result.error.code)) {
        showToast({ message: getErrorMessage(result.error), tone: 'danger' });
      }
      if (result.ok && successMessage) {
        const undoAction = {
          label: t('undo'),
          onPress: () => commitEdits(createUndoEdits(result.changes)),
        };
        showToast({
          message: successMessage,
          action: canUndo ? undoAction : undefined,
        });
      }
      return result;
    },
    [getErrorMessage, haptics, saveEdits, t],
  );
}
