import './configureZod';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {i18n} from '../src/i18n';
import {loadScreen} from '../src/navigation/screenLoader';
import {webAdapters} from '../src/platform/web';
import {registerServiceWorker} from './serviceWorker';
import {waitUntilIdle} from './waitUntilIdle';

const PRELOADED_ROUTE_NAMES = [
  'Home',
  'ItemDetail',
  'MyLoans',
  'Reserve',
] as const;

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

createRoot(document.getElementById('root')!).render(
  <App adapters={webAdapters} />,
);

// Background downloads wait, so that they do not delay the first screens of a first visit.
const idle = waitUntilIdle();
void idle.then(() => Promise.allSettled(PRELOADED_ROUTE_NAMES.map(loadScreen)));
if (navigator.serviceWorker?.controller) {
  registerServiceWorker();
} else {
  void idle.then(registerServiceWorker);
}
