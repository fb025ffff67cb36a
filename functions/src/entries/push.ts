import { Provider } from '@parse/node-apn';
import { getMessaging } from 'firebase-admin/messaging';
import { defineSecret, defineString } from 'firebase-functions/params';
import { baseOptions } from '../handlers/baseOptions';
import { createPushFunctions } from '../handlers/createPushFunctions';
import { createApnsSender } from '../providers/push/createApnsSender';
import { createFcmSender } from '../providers/push/createFcmSender';
import { createRateAlertQueue } from '../providers/push/createRateAlertQueue';
import type { PushSender } from '../providers/push/PushSender';
import { createLazyGetter } from './createLazyGetter';
import { productionContext } from './productionContext';

const apnsKey = defineSecret('APNS_KEY');
const apnsKeyId = defineString('APNS_KEY_ID');
const apnsTeamId = defineString('APNS_TEAM_ID');
const bundleId = defineString('IOS_BUNDLE_ID', { default: 'ch.senkli.app' });

function createAppleSender(isProduction: boolean): PushSender {
  const token = { key: apnsKey.value(), keyId: apnsKeyId.value(), teamId: apnsTeamId.value() };
  return createApnsSender({
    provider: new Provider({ token, production: isProduction }),
    bundleId: bundleId.value(),
    clock: productionContext.clock,
  });
}

// Each sender is created on first use, so a wrong APNs key does not stop pushes to Android.
const senderGetters = {
  fcm: createLazyGetter(() => createFcmSender(getMessaging())),
  apns: createLazyGetter(() => createAppleSender(true)),
  apnsSandbox: createLazyGetter(() => createAppleSender(false)),
};

export const {
  updateInstallation,
  deleteInstallation,
  sendMailingPush,
  retryMailingPushes,
  startRateAlert,
  sendRateAlert,
} = createPushFunctions({
  context: productionContext,
  pushSender: {
    sendPush: (token, message) => senderGetters[token.service]().sendPush(token, message),
  },
  rateAlertQueue: createRateAlertQueue(baseOptions.region),
  secrets: [apnsKey],
});
