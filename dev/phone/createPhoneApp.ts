import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { phoneViews } from '../../src/components/platform/phoneViews';
import { createApp } from '../../src/createApp';
import { createPhoneServices } from '../../src/services/createPhoneServices';
import { createFakePushChannel } from '../fakes/push/app/createFakePushChannel';
import { officialDataFixture } from '../shared/officialDataFixture';
import { createRemoteClock } from '../shared/remoteClock';
import { sampleReleaseInfo } from '../shared/sampleReleaseInfo';
import { getFunctionsUrl, getServiceUrl, parseStackAddress } from '../shared/stackAddresses';
import { withNotificationTray } from '../shared/withNotificationTray';

/** The phone's own services against the dev stack, with the dev clock and the fake push channel. */
export async function createPhoneApp(): Promise<ComponentType> {
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('hostUri is not set: load this entry from "npm run dev"');
  const address = parseStackAddress(`http://${metroHost}`, 'phoneMetro');

  const phoneServices = createPhoneServices({
    functionsUrl: getFunctionsUrl(address),
    releaseInfo: sampleReleaseInfo,
  });
  const clock = createRemoteClock(getServiceUrl(address, 'devServer'));
  await clock.synchronize();
  const pushChannel = createFakePushChannel({
    relayUrl: getServiceUrl(address, 'push'),
    clock,
    secretStore: phoneServices.secretStore,
  });

  const services = {
    ...phoneServices,
    clock,
    pushChannel,
    bundledOfficialData: officialDataFixture,
  };
  const App = createApp({ services, views: phoneViews });
  return withNotificationTray(App, pushChannel);
}
