import type {StoredTokens, TokenStore} from '../types';

const STORAGE_KEY = 'lendcrate.tokens';

function readTokens(): StoredTokens | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

export const tokenStore: TokenStore = {
  async loadTokens() {
    return readTokens();
  },
  async saveTokens(tokens) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  },
  async clearTokens() {
    localStorage.removeItem(STORAGE_KEY);
  },
  subscribeToChanges(listener) {
    const handleStorage = (event: StorageEvent): void => {
      // key is null after localStorage.clear().
      if (event.key === STORAGE_KEY || event.key === null) {
        listener(readTokens());
      }
    };
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  },
};
