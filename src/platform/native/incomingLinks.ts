import {Linking} from 'react-native';
import type {IncomingLink, IncomingLinks} from '../types';

const LINK_PATTERN = /^lendcrate:\/\/\/?([^#]*)#?(.*)$/i;

function parseLink(url: string): IncomingLink | null {
  const match = LINK_PATTERN.exec(url);
  return match && {path: match[1] ?? '', fragment: match[2] || null};
}

export const incomingLinks: IncomingLinks = {
  async getInitialLink() {
    return parseLink((await Linking.getInitialURL()) ?? '');
  },
  subscribeToLinks(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => {
      const link = parseLink(url);
      if (link) {
        listener(link);
      }
    });
    return () => subscription.remove();
  },
};
