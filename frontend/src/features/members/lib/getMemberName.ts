import type { Member } from '@standbook/domain';

/** An invited member is known only by their address. */
export function getMemberName({ status, name, email }: Member): string {
  return status === 'invited' && email ? email : name;
}
