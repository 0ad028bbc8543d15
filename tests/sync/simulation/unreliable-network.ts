import type { Random } from '@standbook/dev/demo/random';
import { setTimeout as delay } from 'node:timers/promises';
import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  respondWith,
  type Exchange,
  type Fault,
} from '../support/transport';

const MAX_DELAY_MS = 15;
const FAULT_PROBABILITY = 0.25;

export interface UnreliableNetwork {
  fault: Fault;
  /** Delivers the requests that their senders gave up on. */
  deliverLateRequests(): Promise<void>;
}

export function createUnreliableNetwork(random: Random): UnreliableNetwork {
  const lateExchanges: Exchange[] = [];

  const postponeRequest: Fault = (exchange) => {
    lateExchanges.push(exchange);
    return dropRequest(exchange);
  };
  const delayExchange: Fault = async ({ send }) => {
    await delay(random.getInteger(0, MAX_DELAY_MS));
    const response = await send();
    await delay(random.getInteger(0, MAX_DELAY_MS));
    return response;
  };
  const faults = [
    dropRequest,
    dropResponse,
    duplicateRequest,
    postponeRequest,
    delayExchange,
    respondWith(503),
  ];

  return {
    fault: (exchange) =>
      random.getNumber(0, 1) < FAULT_PROBABILITY
        ? random.pickItem(faults)(exchange)
        : exchange.send(),
    async deliverLateRequests() {
      await Promise.allSettled(
        lateExchanges.splice(0).map(({ send }) => send()),
      );
    },
  };
}
