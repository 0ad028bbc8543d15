import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CodeStep } from '../components/Join/CodeStep';
import { InvitationStep } from '../components/Join/InvitationStep';
import type { OpenInvitation } from '../lib/openInvitation';

function JoinSteps({ linkCode }: { linkCode?: string }): ReactElement {
  const [invitation, setInvitation] = useState<OpenInvitation | null>(null);

  return invitation ? (
    <InvitationStep invitation={invitation} />
  ) : (
    <CodeStep linkCode={linkCode} onFound={setInvitation} />
  );
}

/** Outside both route groups, because it serves signed-in and signed-out users. */
export function JoinScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <JoinSteps key={code} linkCode={code} />;
}
