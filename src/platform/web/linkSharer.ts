import type {LinkSharer} from '../types';

export const linkSharer: LinkSharer = {
  canShare: 'share' in navigator,
  async shareLink(link) {
    try {
      await navigator.share(link);
    } catch (error) {
      const isDismissed =
        error instanceof DOMException && error.name === 'AbortError';
      if (!isDismissed) {
        throw error;
      }
    }
  },
};
