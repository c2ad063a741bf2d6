import type {TokenStore} from '../types';

const STORAGE_KEY = 'lendcrate.tokens';

export const tokenStore: TokenStore = {
  async loadTokens() {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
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
        listener();
      }
    };
    // A page in the back/forward cache can miss storage events.
    const handlePageShow = (event: PageTransitionEvent): void => {
      if (event.persisted) {
        listener();
      }
    };
    window.addEventListener('storage', handleStorage);
    window.addEventListener('pageshow', handlePageShow);
    return () => {
      window.removeEventListener('storage', handleStorage);
      window.removeEventListener('pageshow', handlePageShow);
    };
  },
};
