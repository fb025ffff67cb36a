import { stringify } from 'devalue';
import type { RateRow } from '../../../src/utils/officialData/officialDataSchema';

const HEADER_TITLES = [
  'Hypothekarischer Referenzzinssatz bei Mietverhältnissen',
  'gültig ab',
  'zugrundeliegender Durchschnittszinssatz',
  'Stichtag der Erhebung',
];

/** Stands for Nuxt's reactive wrapper, a custom type that plain `devalue` cannot revive. */
class ShallowReactive {
  constructor(readonly value: unknown) {}
}

function formatRate(basisPoints: number): string {
  return `${String(basisPoints / 100).replace('.', ',')} %`;
}

function formatDate(isoDate: string): string {
  return isoDate.split('-').reverse().join('.');
}

/** The survey date is the last day of the previous calendar quarter. */
function getSurveyDate(validFrom: string): string {
  const date = new Date(validFrom);
  const quarterMonthIndex = date.getUTCMonth() - (date.getUTCMonth() % 3);
  return new Date(Date.UTC(date.getUTCFullYear(), quarterMonthIndex, 0)).toISOString().slice(0, 10);
}

function renderNuxtPage(content: object): string {
  const payload = stringify(new ShallowReactive({ data: { content }, serverRendered: true }), {
    ShallowReactive: (value) => value instanceof ShallowReactive && value.value,
  });
  return `<!DOCTYPE html><html lang="de"><body><div id="__nuxt"></div><script type="application/json" id="__NUXT_DATA__">${payload}</script></body></html>`;
}

/** Renders a page that, like BWO's, holds the table only in its Nuxt payload. */
export function renderTablePage(bodyRows: string[][], headerTitles = HEADER_TITLES): string {
  return renderNuxtPage({
    headerColumns: headerTitles.map((text) => ({ text, contentType: 'text' })),
    bodyRows: bodyRows.map((texts) =>
      texts.map((text) => ({ type: 'td', cellContent: [{ text, contentType: 'text' }] })),
    ),
  });
}

/** Lists the newest row first and in bold, with a footnote. The average rates are invented. */
export function renderRateHistoryPage(history: RateRow[], hasHeader = true): string {
  const bodyRows = history.toReversed().map(({ validFrom, rateBasisPoints }, index) => {
    const texts = [
      formatRate(rateBasisPoints),
      formatDate(validFrom),
      formatRate(rateBasisPoints + 6),
      formatDate(getSurveyDate(validFrom)),
    ];
    return index === 0 ? texts.map((text) => `<strong>${text}</strong>`) : texts;
  });
  bodyRows.splice(Math.ceil(bodyRows.length / 2), 0, ['* Fussnote']);
  return renderTablePage(bodyRows, hasHeader ? HEADER_TITLES : []);
}

export function renderCurrentRatePage(rateBasisPoints: number): string {
  const rateText = formatRate(rateBasisPoints).replace(' ', '');
  return renderNuxtPage({ text: `<strong>Aktueller Referenzzinssatz: ${rateText}</strong>` });
}
