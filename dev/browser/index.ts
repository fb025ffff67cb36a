import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../../src/createApp';
import { withNotificationTray } from '../shared/withNotificationTray';
import { setUpAutomation } from './automation/setUpAutomation';
import { createBrowserServices } from './services/createBrowserServices';
import { BrowserDatePicker } from './views/BrowserDatePicker';
import { BrowserPdfView } from './views/BrowserPdfView';
import { restyleSwitches } from './views/restyleSwitches';

async function startApp() {
  restyleSwitches();
  const services = await createBrowserServices();
  await setUpAutomation(services);
  performance.mark('createApp');
  const App = createApp({
    services,
    views: { PdfView: BrowserPdfView, DatePicker: BrowserDatePicker },
  });
  registerRootComponent(withNotificationTray(App, services.pushChannel));
}

void startApp();
