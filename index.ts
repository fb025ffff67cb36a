import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { phoneViews } from './src/components/platform/phoneViews';
import { createApp } from './src/createApp';
import { createPhoneServices } from './src/services/createPhoneServices';
import { readReleaseConfiguration } from './src/services/device/readReleaseConfiguration';

// The app hides the splash screen once its fonts and cases are loaded.
void preventAutoHideAsync();

const services = createPhoneServices(readReleaseConfiguration());
registerRootComponent(createApp({ services, views: phoneViews }));
