import type { AnyDocument } from '@standbook/domain';
import { useEffect, useState } from 'react';
import type { DocumentsApi, HistoryPage } from '../../api';
import { selectSyncStatus, useApiClient, useAppSelector } from '../../store';

interface RevisionsState {
  /** All loaded pages as one. It survives a failed refresh. */
  history?: HistoryPage;
  error?: unknown;
  isFetching: boolean;
}

interface Revisions extends RevisionsState {
  retry: () => void;
  loadNextPage: () => void;
}

async function fetchPages(
  documentsApi: DocumentsApi,
  { companyId, id }: Pick<AnyDocument, 'companyId' | 'id'>,
  pageCount: number,
): Promise<HistoryPage> {
  let history = await documentsApi.getHistory(companyId, id);
  for (let index = 1; index < pageCount && history.nextCursor; index += 1) {
    const page = await documentsApi.getHistory(
      companyId,
      id,
      history.nextCursor,
    );
    history = { ...page, revisions: [...history.revisions, ...page.revisions] };
  }
  return history;
}

/** Loads the document's history from the server, and again after each sync. */
export function useRevisions({ companyId, id }: AnyDocument): Revisions {
  const api = useApiClient();
  const lastSyncedAt = useAppSelector(
    (state) => selectSyncStatus(state).lastSyncedAt,
  );
  const [request, setRequest] = useState({ pageCount: 1 });
  const [state, setState] = useState<RevisionsState>({ isFetching: true });

  useEffect(() => {
    let isCurrent = true;
    fetchPages(api.documents, { companyId, id }, request.pageCount).then(
      (history) => {
        if (isCurrent) setState({ history, isFetching: false });
      },
      (error: unknown) => {
        if (isCurrent)
          setState(({ history }) => ({ history, error, isFetching: false }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [api, companyId, id, lastSyncedAt, request]);

  function requestPages(pageCount: number): void {
    setState({ history: state.history, isFetching: true });
    setRequest({ pageCount });
  }

  return {
    ...state,
    retry: () => {
      requestPages(request.pageCount);
    },
    loadNextPage: () => {
      requestPages(request.pageCount + 1);
    },
  };
}
