import type { Random } from '@standbook/dev/demo/random';
import type { AnyDocument } from '@standbook/domain';
import type { TestDevice } from '../support/test-device';
import type { UnreliableNetwork } from './unreliable-network';

/** One simulated user, with the record of what the app showed as saved. */
export interface Participant {
  device: TestDevice;
  random: Random;
  network: UnreliableNetwork;
  regionIds: string[];
  savedRevisions: AnyDocument[];
}
