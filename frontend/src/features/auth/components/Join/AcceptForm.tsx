import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, useRunAction } from '../../../../components';
import { acceptInvitation, useAppDispatch } from '../../../../store';
import type { JoinFormProps } from '../../lib/openInvitation';

export function AcceptForm({
  invitation: { code, companyId },
  onJoined,
}: JoinFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [isJoining, setIsJoining] = useState(false);

  async function joinCompany(): Promise<void> {
    setIsJoining(true);
    if (await runAction(() => dispatch(acceptInvitation(code, companyId)))) {
      onJoined();
    } else {
      setIsJoining(false);
    }
  }

  return (
    <>
      <Text color="textMuted">{t('join.switchHint')}</Text>
      <Button
        label={t('join.submit')}
        isLoading={isJoining}
        onPress={joinCompany}
      />
    </>
  );
}
