import type { Credentials } from '@standbook/dev/company/account';
import { App } from '@standbook/frontend/src/App';
import {
  closeStore,
  createAppStore,
  signIn,
} from '@standbook/frontend/src/store';
import { render, waitFor } from '@testing-library/react-native';

import type { TestServices } from './createTestServices';

/** One phone, whose storage survives a restart. Only one can run at a time. */
export class TestDevice {
  private unmountApp: (() => void) | null = null;

  constructor(public services: TestServices) {}

  /** Signs in without the form, while the app is not running. */
  async storeSession({ email, password }: Credentials): Promise<void> {
    const store = createAppStore(this.services);
    await store.dispatch(signIn({ email, password }));
    await store.dispatch(closeStore());
  }

  launch(): void {
    this.unmountApp = render(<App services={this.services} />).unmount;
  }

  async quit(): Promise<void> {
    this.unmountApp?.();
    this.unmountApp = null;
    await waitFor(() =>
      expect(this.services.sqlite.getOpenConnectionCount()).toBe(0),
    );
  }

  async restart(): Promise<void> {
    await this.quit();
    this.launch();
  }
}
