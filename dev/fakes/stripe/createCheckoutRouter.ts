import { Router } from 'express';
import type { StripeAccount } from './createStripeAccount';
import { renderCheckoutPage } from './renderCheckoutPage';

/** The hosted payment page, at `/:id`. */
export function createCheckoutRouter(account: StripeAccount): Router {
  const router = Router();

  router.get('/:id', (request, response) => {
    const session = account.findSession(request.params.id);
    if (!session) return void response.status(404).type('text').send('No such test payment.');
    response.set('Cache-Control', 'no-store').send(renderCheckoutPage(session));
  });

  router.post('/:id', async (request, response) => {
    const { id } = request.params;
    const { result } = request.body as { result?: string };
    const isAccepted = await account.attemptPayment(id, result === 'declined' ? result : 'paid');
    const successUrl = isAccepted && result === 'paid' && account.findSession(id)?.successUrl;
    response.redirect(303, successUrl || request.originalUrl);
  });

  return router;
}
