import './configureZod';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {i18n} from '../src/i18n';
import {webAdapters} from '../src/platform/web';

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

createRoot(document.getElementById('root')!).render(
  <App adapters={webAdapters} />,
);
