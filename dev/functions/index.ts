import { onRequest } from 'firebase-functions/https';
import * as v from 'valibot';
import { baseOptions } from '../../functions/src/handlers/baseOptions';
import { createPushFunctions } from '../../functions/src/handlers/createPushFunctions';
import { createOfficialDataFunctions } from '../../functions/src/handlers/officialData/createOfficialDataFunctions';
import { createOfficialDataSource } from '../../functions/src/providers/officialData/createOfficialDataSource';
import { createRateAlertQueue } from '../../functions/src/providers/push/createRateAlertQueue';
import { createFakePushSender } from '../fakes/push/createFakePushSender';
import { jobNames } from '../shared/jobNames';
import { getServiceUrl } from '../shared/stackAddresses';
import { address, devContext } from './devContext';
import { orderFunctions } from './orderFunctions';

const officialDataSource = createOfficialDataSource({
  bwoBaseUrl: getServiceUrl(address, 'officialData'),
  bfsBaseUrl: getServiceUrl(address, 'officialData'),
  timeoutMs: 5000,
  retryDelayMs: 50,
});

const functions = {
  ...orderFunctions,
  ...createOfficialDataFunctions(devContext, officialDataSource),
  ...createPushFunctions({
    context: devContext,
    pushSender: createFakePushSender(getServiceUrl(address, 'push')),
    rateAlertQueue: createRateAlertQueue(baseOptions.region),
    secrets: [],
  }),
};

const runJob = onRequest({ ...baseOptions, timeoutSeconds: 300 }, async (request, response) => {
  const jobName = v.parse(v.picklist(jobNames), request.query.name);
  await functions[jobName].run({ jobName, scheduleTime: devContext.clock.getNow().toISOString() });
  response.sendStatus(204);
});

// Exporting the object keeps this entry complete when a factory gains a function.
module.exports = { ...functions, runJob };
