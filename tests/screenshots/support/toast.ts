import { expect, type Device } from './fixtures';

/** Keeps the toast of an earlier step from covering the next capture. */
export async function waitUntilToastHides({ page }: Device): Promise<void> {
  await expect(page.getByRole('status')).toBeHidden();
}
