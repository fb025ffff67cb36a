import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createDraftCase, createLease } from '../../fixtures/caseFixtures';
import { defineScenes } from '../support/defineScenes';

const route = { name: 'Lease', params: { caseId: 'case-1' } } as const;
const prefilledCase = createDraftCase({ lease: createLease({ isBaseRateConfirmed: false }) });

function createTypedCase(draft: Record<string, unknown>) {
  return createDraftCase({ lease: null, formDrafts: { lease: draft } });
}

function submitLease(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('wizard.lease.submit') }).click();
}

defineScenes([
  { name: 'lease-empty', route },
  { name: 'lease-filled', cases: [prefilledCase], route },
  {
    name: 'lease-errors',
    cases: [createTypedCase({ netRent: '2.150' })],
    route,
    interact: submitLease,
  },
  {
    name: 'lease-cantonal-rate',
    cases: [createTypedCase({ netRent: '1480', lastAdjustmentDate: '2001-04-01' })],
    route,
  },
  {
    name: 'lease-indexed-unpublished-month',
    cases: [
      createTypedCase({
        netRent: '2150',
        lastAdjustmentDate: '2027-04-01',
        noticeDate: '2026-12-10',
        chosenCpiMonth: '2026-12',
        leaseType: 'indexed',
      }),
    ],
    route,
    interact: submitLease,
  },
  {
    name: 'lease-types',
    cases: [prefilledCase],
    route,
    interact: (page, t) =>
      page
        .getByRole('button', {
          name: t('common.changeItem', { item: t('wizard.lease.leaseType') }),
        })
        .click(),
  },
  { name: 'help-notice', route: { name: 'LeaseHelp' } },
  {
    name: 'help-lease',
    route: { name: 'LeaseHelp' },
    interact: (page, t) =>
      page.getByRole('radio', { name: t('wizard.help.documents.lease') }).click(),
  },
]);
