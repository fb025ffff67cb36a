import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { RentCase } from '../../../src/utils/case/caseSchema';
import { getPhotoFileName } from '../../../src/utils/conciliation/photos';
import {
  createDeliveredCase,
  createLetter,
  createParties,
  createSignedCase,
  deliveredOrderState,
} from '../../fixtures/caseFixtures';
import {
  createFilingCase,
  createPartiesInTown,
  createPhotos,
  FILING_DATE,
  signFiling,
} from '../../fixtures/conciliationFixtures';
import { drawPagePhoto } from '../../support/drawPagePhoto';
import { openRoute, type AppRoute } from '../../support/openApp';
import { defineScenes, type Scene } from '../support/defineScenes';

const caseId = 'case-1';
const photoOptions = { width: 750, height: 1000, quality: 0.6 };
const photos = [
  ...createPhotos('lease', 5).map((photo, index) => ({
    ...photo,
    rotationDegrees: index === 2 ? 90 : 0,
  })),
  ...createPhotos('answer', 1),
];
const completeCase = createFilingCase({ photos });
const managedParties = createParties({
  landlord: null,
  propertyManager: { ...createParties().landlord!, name: 'Muster Verwaltung GmbH' },
});
const selfSentRequest = { sentDate: '2027-01-11', isRegistered: false, deliveredDate: null };
const postedCase = createFilingCase({ photos, postedDate: FILING_DATE });

function createCaseInTown(postcode: string, city: string) {
  return createFilingCase({ photos }, { parties: createPartiesInTown(postcode, city) });
}

function addFilingLetter(orderChanges = {}): RentCase {
  const filingLetter = createLetter({ kind: 'conciliation' }, orderChanges);
  return { ...completeCase, letters: [...completeCase.letters, filingLetter] };
}

async function storePhotos(page: Page, { conciliation }: RentCase) {
  const fileNames = (conciliation?.photos ?? []).flatMap(({ id }) => [
    getPhotoFileName(id, 'page'),
    getPhotoFileName(id, 'thumbnail'),
  ]);
  const bytes = [...(await drawPagePhoto(page, photoOptions))];
  await page.evaluate(
    async (files) => {
      for (const fileName of files.fileNames) {
        await window.automation.services.caseFiles.writeFile(
          files.caseId,
          fileName,
          new Uint8Array(files.bytes),
        );
      }
    },
    { caseId, fileNames, bytes },
  );
}

function createScene(
  name: string,
  routeName: AppRoute['name'],
  rentCase: RentCase,
  changes: Partial<Scene> = {},
): Scene {
  const params = { caseId, photoId: 'lease-2', letterKind: 'conciliation' };
  return {
    name,
    date: FILING_DATE,
    cases: [rentCase],
    hasLetterPdfs: /Print|Pdf|Preview/.test(routeName),
    ...changes,
    async interact(page, t) {
      await storePhotos(page, rentCase);
      await openRoute(page, { name: routeName, params } as AppRoute);
      await changes.interact?.(page, t);
    },
  };
}

function pressButton(key: Parameters<TFunction>[0]): Partial<Scene> {
  return {
    interact: (page, t) =>
      page
        .getByRole('button', { name: t(key), exact: true })
        .first()
        .click(),
  };
}

defineScenes([
  createScene('overview-new', 'Conciliation', createDeliveredCase({ parties: managedParties })),
  createScene('overview-complete', 'Conciliation', completeCase),
  createScene('overview-too-early', 'Conciliation', completeCase, { date: '2027-01-25' }),
  createScene('overview-ink-only', 'Conciliation', createCaseInTown('4051', 'Basel')),
  createScene('overview-deadline-near', 'Conciliation', completeCase, { date: '2027-03-09' }),
  createScene('overview-late', 'Conciliation', completeCase, { date: '2027-03-15' }),
  createScene('overview-missed', 'Conciliation', completeCase, { date: '2027-04-01' }),
  createScene('overview-queued', 'Conciliation', addFilingLetter()),
  createScene('overview-filed', 'Conciliation', postedCase),
  createScene('overview-unavailable', 'Conciliation', createSignedCase()),
  createScene('authority-preselected', 'ConciliationAuthority', completeCase),
  createScene('authority-several', 'ConciliationAuthority', createCaseInTown('6900', 'Lugano')),
  createScene(
    'authority-unknown',
    'ConciliationAuthority',
    createCaseInTown('8099', 'Musterhausen'),
  ),
  createScene('authority-flagged', 'ConciliationAuthority', createCaseInTown('5600', 'Lenzburg')),
  createScene('authority-bilingual', 'ConciliationAuthority', createCaseInTown('3920', 'Zermatt')),
  createScene('authority-address', 'ConciliationAddress', completeCase),
  createScene(
    'parties-manager-only',
    'ConciliationParties',
    createDeliveredCase({ parties: managedParties }),
  ),
  createScene(
    'parties-errors',
    'ConciliationParties',
    createDeliveredCase({ parties: managedParties }),
    pressButton('common.save'),
  ),
  createScene('parties-co-tenant', 'ConciliationParties', completeCase, {
    async interact(page) {
      await page.getByRole('switch').click();
      await page.getByRole('radio', { name: 'Luca Muster' }).click();
    },
  }),
  createScene('photos-self-sent', 'ConciliationPhotos', createSignedCase({ selfSentRequest })),
  createScene('photos-filled', 'ConciliationPhotos', completeCase),
  createScene('photos-camera-denied', 'ConciliationPhotos', createDeliveredCase(), {
    async interact(page, t) {
      await page.evaluate(() => {
        window.automation.services.photoSource.takePhoto = async () => ({
          kind: 'permissionDenied',
        });
      });
      await pressButton('conciliation.photos.camera').interact?.(page, t);
    },
  }),
  createScene('photos-importing', 'ConciliationPhotos', completeCase, {
    async interact(page, t) {
      await page.evaluate(() => {
        const { photoSource } = window.automation.services;
        photoSource.pickPhotos = async () => Array(3).fill({ uri: '', width: 1, height: 1 });
        photoSource.encodePhoto = () => new Promise(() => {});
      });
      await pressButton('conciliation.photos.library').interact?.(page, t);
    },
  }),
  createScene('photos-editor', 'ConciliationPhoto', completeCase),
  createScene(
    'signatures-missing',
    'ConciliationSignatures',
    completeCase,
    pressButton('common.next'),
  ),
  createScene('signatures-preview', 'Preview', signFiling(completeCase)),
  createScene('print-ready', 'ConciliationPrint', completeCase),
  createScene('print-without-photos', 'ConciliationPrint', createFilingCase(), {
    date: '2027-01-25',
  }),
  createScene('print-failed', 'ConciliationPrint', completeCase, { hasLetterPdfs: false }),
  createScene('print-posted-late', 'ConciliationPrint', completeCase, {
    date: '2027-03-15',
    ...pressButton('conciliation.posted.action'),
  }),
  createScene('print-pdf', 'ConciliationPdf', completeCase),
  createScene('print-translation', 'ConciliationPdf', createCaseInTown('6535', 'Roveredo'), {
    // The letter is in Italian, so the Italian interface has no translation to open.
    interact: async (page) => {
      await page.getByRole('heading').last().waitFor();
      for (const tab of await page.getByRole('radio').all()) await tab.click();
    },
  }),
  createScene('progress-posted', 'ConciliationProgress', postedCase),
  createScene('progress-mailed', 'ConciliationProgress', {
    ...addFilingLetter({ ...deliveredOrderState, sentDate: FILING_DATE }),
    conciliation: { ...completeCase.conciliation!, hearingDate: '2027-04-06' },
  }),
  createScene('outcome-agreement', 'ConciliationOutcome', postedCase, {
    date: '2027-04-06',
    async interact(page, t) {
      await page.getByRole('radio', { name: t('conciliation.outcome.kinds.agreement') }).click();
      await pressButton('common.save').interact?.(page, t);
    },
  }),
  createScene(
    'outcome-no-agreement',
    'ConciliationOutcome',
    createFilingCase({ outcome: { kind: 'noAgreement', date: FILING_DATE } }),
  ),
]);
