import { expect, test } from 'vitest';
import { mailingPushTypes } from '../../../src/utils/api/pushSchema';
import { languages } from '../../../src/utils/language';
import { letterKinds } from '../../../src/utils/prices';
import { buildMailingMessage, buildRateDropMessage } from '../../src/services/push/pushMessages';

const push = {
  type: 'delivered',
  ownerId: 'owner',
  mailingId: 'mailing-0001',
  letterKind: 'request',
  isRegistered: true,
  amountCents: 3470,
  deliveredDate: '2027-01-12',
} as const;

test.each([
  ['de', '11.\u00a0Februar 2027'],
  ['fr', '11\u00a0février 2027'],
  ['it', '11\u00a0febbraio 2027'],
  ['en', '11\u00a0February 2027'],
] as const)('the delivery push in %s names delivery plus 30 days', (language, expectedDate) => {
  expect(buildMailingMessage(push, language).body).toContain(expectedDate);
});

test('the delivery push of a follow-up names no deadline', () => {
  const { body } = buildMailingMessage({ ...push, letterKind: 'reminder' }, 'en');

  expect(body).toBe('Your reminder has arrived.');
});

test('only the handover push of registered mail promises a delivery push', () => {
  const handover = { ...push, type: 'handedOver' } as const;

  expect(buildMailingMessage(handover, 'en').body).toContain('when it is delivered');
  expect(buildMailingMessage({ ...handover, isRegistered: false }, 'en').body).toBe(
    'Your rent reduction request was handed to the post as priority mail.',
  );
});

test.each(languages)('the failure push in %s names the refund', (language) => {
  expect(buildMailingMessage({ ...push, type: 'failed' }, language).body).toContain(
    'CHF\u00a034.70',
  );
});

test('each language, event and letter kind has a text of its own', () => {
  const bodies = languages.flatMap((language) =>
    mailingPushTypes.flatMap((type) =>
      letterKinds.map(
        (letterKind) => buildMailingMessage({ ...push, type, letterKind }, language).body,
      ),
    ),
  );

  expect(new Set(bodies).size).toBe(64);
  expect(bodies.join()).not.toMatch(/ß|'|undefined/);
});

test.each(languages)('the rate alert in %s names the new and the previous rate', (language) => {
  const rateDrop = { validFrom: '2027-03-02', rateBasisPoints: 100, previousRateBasisPoints: 125 };

  expect(buildRateDropMessage(rateDrop, language)).toMatchObject({
    title: expect.stringContaining('1.00\u00a0%'),
    body: expect.stringContaining('1.25\u00a0%'),
  });
});
