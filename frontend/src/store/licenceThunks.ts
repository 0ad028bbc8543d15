import { isApiError } from '../api';
import { storeLicenceSnapshot } from '../database';
import type { AppThunk } from './createAppStore';

/** Stores the server's licence figures on the device. Resolves to whether it did; never rejects. */
export function refreshLicence(companyId: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, context) => {
    const { user, services } = context;
    if (!user) return false;
    try {
      const snapshot = await user.api.licence.getSnapshot(companyId);
      // A sign-out during the request has closed the database.
      if (context.user !== user) return false;
      const receivedAt = new Date().toISOString();
      await user.database.write(
        (transaction) =>
          storeLicenceSnapshot(transaction, companyId, {
            ...snapshot,
            receivedAt,
          }),
        { isDurable: false },
      );
      return true;
    } catch (error) {
      if (!isApiError(error)) services.crashReporter.reportError(error);
      return false;
    }
  };
}
