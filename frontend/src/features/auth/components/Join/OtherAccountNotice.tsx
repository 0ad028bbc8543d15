import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useSignOut } from '../../../../components';

/** `email` is the address of the signed-in user, who is not the invited one. */
export function OtherAccountNotice({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['auth', 'menu']);
  const requestSignOut = useSignOut();

  return (
    <>
      <Notice tone="warning" message={t('join.otherAccount', { email })} />
      <Button label={t('menu:signOut.action')} onPress={requestSignOut} />
    </>
  );
}
