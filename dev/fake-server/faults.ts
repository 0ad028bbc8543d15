import { parseInput } from '@standbook/domain';
import express, { Router } from 'express';
import type { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';

const faultsSchema = z.object({
  /** Added before every request is handled. */
  delayMs: z.int().min(0),
  /** Drops every connection, open long polls included. */
  isOffline: z.boolean(),
  /** Answers every new change set and upload with 403. */
  isRefusing: z.boolean(),
});

export type Faults = z.infer<typeof faultsSchema>;

export interface FaultInjector {
  faults: Readonly<Faults>;
  setFaults: (changes: Partial<Faults>) => void;
  /** Serves `PUT /fake/faults`, and applies the faults to all later routes. */
  router: Router;
}

export function createFaultInjector(): FaultInjector {
  const faults: Faults = { delayMs: 0, isOffline: false, isRefusing: false };
  const busySockets = new Set<Socket>();

  function setFaults(changes: Partial<Faults>): void {
    Object.assign(faults, changes);
    if (faults.isOffline) {
      busySockets.forEach((socket) => socket.destroy());
    }
  }

  const router = Router();
  router.put('/fake/faults', express.json(), (request, response) => {
    setFaults(parseInput(faultsSchema.partial(), request.body));
    response.json(faults);
  });
  router.use(async ({ socket }, response, next) => {
    if (faults.delayMs > 0) {
      await delay(faults.delayMs, undefined, { ref: false });
    }
    if (faults.isOffline) {
      socket.destroy();
      return;
    }
    busySockets.add(socket);
    response.once('close', () => busySockets.delete(socket));
    next();
  });
  return { faults, setFaults, router };
}
