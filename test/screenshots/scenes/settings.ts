import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createDeliveredCase, createPaidCase } from '../../fixtures/caseFixtures';
import { defineScenes } from '../support/defineScenes';

const route = { name: 'Settings' } as const;

function openDeleteSheet(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('settings.deleteData.title') }).click();
}

defineScenes([
  { name: 'settings-new-install', route },
  {
    name: 'settings-with-case',
    route,
    cases: [createDeliveredCase()],
    notificationPermission: 'granted',
    settings: { isRateAlertEnabled: true },
    server: { updateInstallation: {} },
  },
  { name: 'settings-notifications-denied', route, notificationPermission: 'denied' },
  {
    name: 'language',
    route,
    interact: (page, t) => page.getByRole('button', { name: t('settings.language.title') }).click(),
  },
  { name: 'delete-data', route, interact: openDeleteSheet },
  {
    name: 'delete-data-queued-letter',
    route,
    cases: [createPaidCase()],
    interact: openDeleteSheet,
  },
  { name: 'privacy', route: { name: 'Privacy' } },
  { name: 'terms', route: { name: 'Terms' } },
  {
    name: 'help',
    route: { name: 'Help' },
    interact: (page, t) =>
      page.getByRole('button', { name: t('settings.help.questions.eviction.question') }).click(),
  },
]);
