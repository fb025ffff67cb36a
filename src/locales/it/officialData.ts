import type { Catalogue } from '../Catalogue';

export const officialData: Catalogue['officialData'] = {
  hero: {
    title: 'Tasso d’interesse di riferimento',
    caption: 'Pubblicazione: {{date}}, valido da {{month}}',
    staleCaption: 'Pubblicazione: {{date}}, forse cambiato',
  },
  chart: {
    description:
      'Grafico: il tasso di riferimento è passato da {{firstRate}} nel {{firstYear}} a {{rate}}.',
    today: 'Oggi',
    baseRate: 'Base della sua pigione: {{rate}}',
  },
  check: {
    action: 'Verifica ora',
    running: 'Verifica in corso…',
    current: 'Il tasso è aggiornato: {{rate}}.',
    pending: 'Non disponiamo ancora del nuovo tasso ufficiale. Riprovi più tardi.',
    failed: 'Non è stato possibile verificare il tasso. Controlli la connessione e riprovi.',
  },
  stale: {
    title: 'Il tasso potrebbe essere cambiato',
    text: 'Era prevista una nuova pubblicazione ({{date}}). Senkli non invia richieste di riduzione finché non dispone del nuovo dato.',
  },
  history: {
    title: 'Evoluzione del tasso',
    nextPublication: 'Prossima pubblicazione',
    nextPublicationDate_one: '{{date}}, domani',
    nextPublicationDate_other: '{{date}}, tra {{count}} giorni',
    nextPublicationToday: 'Oggi, verso le 8',
    stepsBelow_one: '{{count}} scatto sotto il suo tasso',
    stepsBelow_other: '{{count}} scatti sotto il suo tasso',
    stepsBelowText: 'Contano anche rincaro e costi.',
    notBelow: 'Non inferiore al suo tasso',
    notBelowText: 'Una nuova richiesta presuppone un tasso inferiore a {{rate}}.',
    changes: 'Tutte le variazioni',
    changesText: 'Ogni tasso si applica dalla data indicata.',
    fell: 'In calo da {{rate}}',
    rose: 'In aumento da {{rate}}',
    introduced: 'Primo tasso federale',
    source: 'Fonte: Ufficio federale delle abitazioni (UFAB). Stato: {{date}}.',
    openTable: 'Apri la tabella ufficiale',
  },
  sources: {
    title: 'Fonti e avvertenze',
    asOf: 'Stato: {{date}}',
    independence: {
      title: 'Servizio indipendente',
      text: 'Senkli è un servizio privato, indipendente da qualsiasi autorità. Gli uffici qui citati non lo hanno né verificato né approvato.',
    },
    advice: {
      title: 'Nessuna consulenza legale',
      text: 'Senkli calcola in base ai suoi dati e non valuta il suo caso. Per una consulenza si rivolga gratuitamente all’autorità di conciliazione, oppure a un’associazione degli inquilini.',
    },
    figures: {
      title: 'Dati ufficiali',
      text: 'Ripresi come pubblicati, mai stimati né convertiti.',
      rateStatus: '{{rate}} · stato: {{date}}',
      rate: 'Tasso d’interesse di riferimento',
      cpi: 'Indice dei prezzi al consumo',
      cpiCredit:
        'Fonte: Ufficio federale di statistica (UST), indice nazionale dei prezzi al consumo',
      cpiStatus: 'Ultimo mese: {{month}}',
    },
    bwoCredit: 'Fonte: Ufficio federale delle abitazioni (UFAB)',
    law: {
      title: 'Diritto federale',
      version: 'RS {{number}} · stato: {{date}}',
      OR: {
        name: 'Codice delle obbligazioni',
        text: 'Il suo diritto alla riduzione e i relativi termini ({{citation}})',
      },
      VMWG: {
        name: 'Ordinanza sulla locazione',
        text: 'L’effetto del tasso ({{rateCitation}}) e del rincaro ({{inflationCitation}}) sulla pigione',
      },
      ZPO: {
        name: 'Codice di procedura civile',
        text: 'La procedura di conciliazione',
      },
    },
    practice: {
      title: 'Prassi locale',
      text: 'Nessuna legge fissa questi valori. Può modificarli nella sua verifica.',
      costs: 'Forfait per l’aumento dei costi',
      costsCredit: 'Fonte: tribunali zurighesi',
      lucerneCosts: 'Forfait a Lucerna',
      lucerneCostsCredit: 'Fonte: autorità di conciliazione di Lucerna',
      terminationDates: 'Scadenze di disdetta usuali',
      terminationDatesCredit: 'Tratte da fonti non ufficiali. Prevale il suo contratto.',
    },
    directories: {
      title: 'Elenchi',
      authorities: 'Autorità di conciliazione',
      postcodes: 'NPA e località',
      postcodesCredit:
        'Fonte: Ufficio federale di topografia swisstopo, elenco ufficiale delle località',
      edition: 'Edizione {{year}}',
      municipalities: 'Comuni',
      municipalitiesCredit:
        'Fonte: Ufficio federale di statistica (UST), elenco ufficiale dei comuni',
    },
  },
};
