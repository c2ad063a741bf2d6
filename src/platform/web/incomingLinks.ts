import type {IncomingLink, IncomingLinks} from '../types';

function parseLink(href: string): IncomingLink {
  const {pathname, search, hash} = new URL(href);
  return {
    path: pathname.replace(/^\/app\/?/, '') + search,
    fragment: hash.slice(1) || null,
  };
}

function removeFragment(): void {
  if (location.hash) {
    history.replaceState(
      history.state,
      '',
      location.pathname + location.search,
    );
  }
}

/** Removes the page's fragment at once, before the navigator copies it into its history. */
export function createIncomingLinks(): IncomingLinks {
  const initialLink = parseLink(location.href);
  removeFragment();
  window.addEventListener('popstate', removeFragment);

  return {
    async getInitialLink() {
      return initialLink;
    },
    subscribeToLinks(listener) {
      // popstate precedes hashchange, so only newURL still has the fragment.
      const handleHashChange = (event: HashChangeEvent): void => {
        const link = parseLink(event.newURL);
        if (link.fragment) {
          listener(link);
        }
      };
      window.addEventListener('hashchange', handleHashChange);
      return () => window.removeEventListener('hashchange', handleHashChange);
    },
  };
}
