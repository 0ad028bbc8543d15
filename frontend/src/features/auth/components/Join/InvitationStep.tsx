import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AuthLayout,
  Divider,
  ListRow,
  useRoleName,
} from '../../../../components';
import {
  selectIsSessionExpired,
  selectSession,
  useAppSelector,
} from '../../../../store';
import { useEnterApp } from '../../hooks/useEnterApp';
import type { OpenInvitation } from '../../lib/openInvitation';
import { StepHeader } from '../StepHeader/StepHeader';
import { AcceptForm } from './AcceptForm';
import { OtherAccountNotice } from './OtherAccountNotice';
import { RegisterForm } from './RegisterForm';
import { SignInAndAcceptForm } from './SignInAndAcceptForm';

export function InvitationStep({
  invitation,
}: {
  invitation: OpenInvitation;
}): ReactElement {
  const { t } = useTranslation('auth');
  const getRoleName = useRoleName();
  const session = useAppSelector(selectSession);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  // Read once, so that a form stays mounted while it signs the user in.
  const [isInviteeSignedIn] = useState(
    session?.email === invitation.email && !isSessionExpired,
  );
  const formProps = { invitation, onJoined: useEnterApp() };

  function renderForm(): ReactElement {
    if (session && session.email !== invitation.email) {
      return <OtherAccountNotice email={session.email} />;
    }
    if (session && isInviteeSignedIn) return <AcceptForm {...formProps} />;
    return invitation.hasAccount ? (
      <SignInAndAcceptForm {...formProps} />
    ) : (
      <RegisterForm {...formProps} />
    );
  }

  return (
    <AuthLayout
      header={
        <StepHeader
          title={t('join.companyTitle', { name: invitation.companyName })}
          subtitle={t('join.role', { name: getRoleName(invitation.role) })}
        />
      }
    >
      <ListRow
        icon="mail-open-outline"
        title={invitation.email}
        subtitle={t(invitation.hasAccount ? 'join.hasAccount' : 'join.isNew')}
      />
      <Divider />
      {renderForm()}
    </AuthLayout>
  );
}
