/** The keychain. On iOS its items outlive a reinstall. Keys match `[\w.-]+`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
