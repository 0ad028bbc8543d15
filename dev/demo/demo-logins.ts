import type { BuiltinRoleKey } from '@standbook/domain';

export const DEMO_PASSWORD = 'forest-demo-2027';

export const DEMO_LOGINS: Record<
  BuiltinRoleKey,
  { email: string; name: string }
> = {
  administrator: { email: 'admin@example.com', name: 'Anna Brandt' },
  forester: { email: 'forester@example.com', name: 'Jonas Keller' },
  fieldWorker: { email: 'worker@example.com', name: 'Mira Vogel' },
  contractor: { email: 'contractor@example.com', name: 'Tomasz Wolski' },
};
