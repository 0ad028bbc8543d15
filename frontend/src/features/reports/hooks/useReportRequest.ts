import { useState } from 'react';
import { useRunAction } from '../../../components';
import { useFormat } from '../../../locales';
import { useApiClient, useWorkspace } from '../../../store';

export const REPORT_SCOPES = ['region', 'operation', 'company'] as const;
export type ReportScope = (typeof REPORT_SCOPES)[number];

export interface ReportRequestState {
  scope: ReportScope;
  selectScope: (scope: ReportScope) => void;
  isSending: boolean;
  /** True when the last accepted request was for the selected scope. */
  isRequested: boolean;
  requestReport: () => Promise<void>;
}

export function useReportRequest(): ReportRequestState {
  const api = useApiClient();
  const runAction = useRunAction();
  const { language } = useFormat();
  const workspace = useWorkspace();
  const [scope, selectScope] = useState<ReportScope>('region');
  const [isSending, setIsSending] = useState(false);
  const [requestedScopeId, setRequestedScopeId] = useState<string | null>(null);
  const companyId = workspace.company?.id;
  const scopeId = workspace[scope]?.id;

  async function requestReport(): Promise<void> {
    if (!companyId || !scopeId) return;
    setRequestedScopeId(null);
    setIsSending(true);
    const isAccepted = await runAction(() =>
      api.reports.requestReport(companyId, { scopeId, language }),
    );
    setIsSending(false);
    if (isAccepted) setRequestedScopeId(scopeId);
  }

  return {
    scope,
    selectScope,
    isSending,
    isRequested: requestedScopeId === scopeId,
    requestReport,
  };
}
