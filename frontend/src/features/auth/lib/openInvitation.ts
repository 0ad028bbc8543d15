import type { Invitation } from '../../../api';

export type OpenInvitation = Invitation & { code: string };

export interface JoinFormProps {
  invitation: OpenInvitation;
  onJoined: () => void;
}
