import { onRequest, type HttpsOptions } from 'firebase-functions/https';

interface Webhook<Event> {
  signatureHeader: string;
  /** Returns null if the signature is invalid. */
  parseEvent(rawBody: Buffer, signature: string): Event | null;
  /** A rejection answers with status 500, after which the provider repeats the delivery. */
  recordEvent(event: Event): Promise<void>;
}

export function defineWebhook<Event>(options: HttpsOptions, webhook: Webhook<Event>) {
  return onRequest(options, async (request, response) => {
    const signature = request.get(webhook.signatureHeader);
    // `rawBody` is missing, despite its type, if the request has no body.
    const isSignedPost = request.method === 'POST' && Buffer.isBuffer(request.rawBody);
    const event = isSignedPost && signature ? webhook.parseEvent(request.rawBody, signature) : null;
    if (event === null) {
      response.status(400).type('text').send(`${webhook.signatureHeader} is missing or invalid`);
      return;
    }
    await webhook.recordEvent(event);
    response.sendStatus(200);
  });
}
