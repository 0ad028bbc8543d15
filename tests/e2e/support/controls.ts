import type { Locator } from '@playwright/test';
import type { Device } from './device';

export function getButton({ page }: Device, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}
