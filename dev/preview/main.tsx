import { createRoot } from 'react-dom/client';
import App from '../../src/App';
import { createDevSettings } from '../fakes/devSettings';
import FakeCardSheet from '../fakes/FakeCardSheet';
import { FakePaymentGateway } from '../fakes/FakePaymentGateway';
import { createBrowserServices } from './browserServices';
import DevControls from './DevControls';
import './setUpBrowser';
import './preview.css';

const SETTINGS_KEY = 'dev-settings';

// Stored, so that reloading the page restarts the app while it is still offline.
const settings = createDevSettings(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'));
settings.subscribe(state => localStorage.setItem(SETTINGS_KEY, JSON.stringify(state)));

const paymentGateway = new FakePaymentGateway(settings);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <main className="phone">
      <App services={createBrowserServices(settings, paymentGateway)} />
      <FakeCardSheet gateway={paymentGateway} />
    </main>
    <DevControls settings={settings} />
  </>,
);
