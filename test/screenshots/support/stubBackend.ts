import path from 'node:path';
import type { Browser, BrowserContext, Route } from '@playwright/test';
import { printHtmlToPdf } from '../../../dev/chromium/printHtmlToPdf';
import { pdfJsDirectory } from '../../../dev/server/pdfJsDirectory';
import { getFunctionsUrl } from '../../../dev/shared/stackAddresses';
import type { ServerErrorCode } from '../../../src/utils/api/ApiError';
import type {
  EndpointName,
  EndpointRequest,
  EndpointResponse,
} from '../../../src/utils/api/endpoints';
import { devServerUrl, metroUrl, testStackAddress } from '../../support/testServers';

type ServerAnswer<Name extends EndpointName> =
  EndpointResponse<Name> | { errorCode: ServerErrorCode } | 'pending';

/** Answers by function name. A call without one fails as if the server were unreachable. */
export type ServerStubs = {
  [Name in EndpointName]?:
    ServerAnswer<Name> | ((request: EndpointRequest<Name>) => ServerAnswer<Name>);
};

async function answerCall(route: Route, stubs: ServerStubs) {
  const name = path.posix.basename(route.request().url()) as EndpointName;
  const stub = stubs[name];
  const answer = typeof stub === 'function' ? stub(route.request().postDataJSON().data) : stub;
  if (answer === 'pending') return;
  if (answer === undefined) return route.abort();
  if (!('errorCode' in answer)) return route.fulfill({ json: { result: answer } });
  const error = { message: `Stubbed refusal of ${name}`, details: { code: answer.errorCode } };
  return route.fulfill({ status: 400, json: { error } });
}

/** Answers everything that the app asks of the dev stack, so that a scene needs only Metro. */
export async function stubBackend(
  browser: Browser,
  context: BrowserContext,
  { now, stubs }: { now: Date; stubs: ServerStubs },
) {
  const offsetMs = now.getTime() - Date.now();
  let isOnline = true;
  let printCount = 0;

  // The route that is added last takes precedence.
  await context.route(
    ({ protocol, origin }) => protocol === 'http:' && origin !== metroUrl,
    (route) => route.abort(),
  );
  await context.route(`${getFunctionsUrl(testStackAddress)}/*`, (route) =>
    isOnline ? answerCall(route, stubs) : route.abort(),
  );
  await context.route(`${devServerUrl}/clock`, (route) =>
    isOnline ? route.fulfill({ json: { offsetMs } }) : route.abort(),
  );
  await context.route(`${devServerUrl}/pdfjs/*`, (route) =>
    route.fulfill({ path: path.join(pdfJsDirectory, path.posix.basename(route.request().url())) }),
  );
  await context.route(`${devServerUrl}/pdf`, async (route) => {
    printCount += 1;
    const pdf = await printHtmlToPdf(browser, route.request().postData() ?? '');
    await route.fulfill({ body: Buffer.from(pdf) });
    printCount -= 1;
  });

  return {
    isPrinting: () => printCount > 0,
    disconnect() {
      isOnline = false;
    },
  };
}
