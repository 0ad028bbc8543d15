import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useWmsProblemText } from '../../../components';
import type { WmsProblem } from '../../../wms';

interface ProblemNoticeProps {
  problem: WmsProblem;
  onRetry?: () => void;
}

export function ProblemNotice({
  problem,
  onRetry,
}: ProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useWmsProblemText()(problem);

  return problem.kind === 'offline' ? (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      title={title}
      message={message}
    />
  ) : (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={title}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
