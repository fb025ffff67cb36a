export const wizardLease = {
  lease: {
    title: 'Il suo contratto oggi',
    selfSentTitle: 'Il suo contratto all’invio',
    netRent: 'Pigione netta al mese',
    netRentHint: 'Senza spese accessorie e posteggio',
    adjustmentDate: 'Ultima modifica o inizio della locazione',
    futureDateHint: 'Questa data è nel futuro. Indichi la pigione valida da quel giorno.',
    baseRate: 'Tasso di riferimento su avviso o contratto',
    followsDate: 'Ricavato dalla sua data',
    prefilledHint: 'In base alla sua data.',
    alternativesStart: 'È invece',
    alternativesEnd: '?',
    useRate: 'Usa {{rate}}',
    cantonalRateHint:
      'Prima di settembre 2008 i contratti indicano un tasso ipotecario cantonale. Se il suo è tra due scatti, scelga quello più basso.',
    cpiMonth: 'Mese dell’indice dei prezzi',
    help: 'Dove trovo questi dati?',
    leaseType: 'Tipo di contratto',
    indexedRateHint:
      'Se gli avvisi di indicizzazione non indicano un tasso di riferimento, scelga sopra quello del contratto.',
    termEnd: 'Prima scadenza di disdetta',
    termEndHint:
      'L’ultimo giorno della durata pattuita. Se è stata rinnovata, la fine del periodo in corso.',
    noticeDate: 'Data dell’avviso o del contratto (facoltativo)',
    noticeDateHint: 'Rende più precisi il tasso e il mese proposti.',
    removeNoticeDate: 'Rimuovi questa data',
    submit: 'Mostra il risultato',
    errors: {
      empty: 'Inserisca la pigione netta.',
      malformed: 'Inserisca la pigione come un solo importo, ad esempio 2150 o 2150.50.',
      negative: 'Inserisca la pigione senza il segno meno.',
      foreignCurrency: 'Inserisca la pigione in franchi svizzeri.',
      ambiguousSeparator:
        'Il punto o la virgola può separare le migliaia o i centesimi. Inserisca la pigione senza questo segno, ad esempio 2150.',
      tooManyDecimals: 'La pigione ha al massimo due decimali.',
      tooLong: 'È troppo lungo per una pigione. Inserisca solo l’importo.',
      rentTooLow: 'La pigione netta deve essere di almeno {{minRent}} al mese.',
      rentTooHigh: 'La pigione netta può essere al massimo di {{maxRent}} al mese.',
      dateMissing:
        'Scelga la data dell’ultima modifica della pigione o dell’inizio della locazione.',
      dateTooEarly: 'La prima data possibile è: {{minDate}}. Controlli l’anno.',
      dateTooLate: 'L’ultima data possibile è: {{maxDate}}. Controlli l’anno.',
      noticeDateTooLate:
        'La data dell’avviso o del contratto non può essere futura né successiva all’entrata in vigore della pigione.',
      rateMissing: 'Scelga il tasso indicato sull’avviso o sul contratto.',
      cpiMonthUnpublished:
        'L’indice di questo mese non è ancora pubblicato. Il più recente è {{newestMonth}}.',
      termEndMissing: 'Scelga la prima scadenza di disdetta.',
    },
  },
  leaseTypes: {
    ordinary: {
      name: 'Ordinario, a tempo inde\u00adterminato',
      description: 'La maggior parte dei contratti, anche in cooperativa o con pigione minima.',
    },
    minimumTerm: {
      name: 'Con durata minima',
      description: 'Disdicibile solo da una certa data, poi prosegue.',
    },
    indexed: {
      name: 'Pigione indicizzata',
      description:
        'La pigione segue l’indice dei prezzi. Vale solo con una durata di almeno {{yearCount}} anni.',
    },
    stepped: {
      name: 'Pigione scalare',
      description: 'La pigione aumenta di importi pattuiti e la durata pattuita è ancora in corso.',
    },
    fixedTerm: {
      name: 'A tempo determinato',
      description: 'Termina senza disdetta.',
    },
    subsidised: {
      name: 'Sussidiato e controllato',
      description: 'Promosso dall’ente pubblico, con pigione controllata da un’autorità.',
    },
    luxury: {
      name: 'Abitazione di lusso',
      description: 'Lussuosa e con sei o più locali, cucina esclusa.',
    },
    holiday: {
      name: 'Abitazione di vacanza',
      description: 'Locata per tre mesi al massimo.',
    },
  },
  help: {
    introduction:
      'Prenda l’ultima lettera che ha modificato la pigione. Se non ce n’è stata, prenda il contratto.',
    documents: {
      lease: 'Contratto',
      notice: 'Avviso di aumento',
    },
    example: 'Esempio',
    drawingLabel: 'Esempio: {{document}}. I numeri da 1 a 5 indicano i dati spiegati sotto.',
    paper: {
      leaseTitle: 'Contratto di locazione',
      noticeTitle: 'Notifica di aumento della pigione',
      start: 'Inizio della locazione',
      effective: 'Valida dal',
      netRent: 'Pigione netta',
      utilities: 'Spese accessorie',
      total: 'Totale',
      basis: 'Basi di calcolo',
      reasons: 'Motivi',
      rate: 'Tasso di riferimento',
      cpi: 'Indice dei prezzi',
      date: 'Luogo e data',
    },
    legend: {
      netRent: {
        title: 'Pigione netta',
        text: 'La pigione senza spese accessorie e posteggio. Su un avviso vale il nuovo importo.',
      },
      startDate: {
        title: 'Ultima modifica o inizio',
        text: 'Il giorno da cui paga questa pigione. Anche una riduzione conta come modifica.',
      },
      rate: {
        title: 'Tasso di riferimento',
        text: 'A volte «tasso ipotecario». Conta il tasso scritto, anche se quello ufficiale era diverso.',
      },
      cpi: {
        title: 'Mese dell’indice dei prezzi',
        text: 'Spesso «IPC». Serve solo il mese, non i punti.',
      },
      noticeDate: {
        title: 'Data del documento',
        text: 'Facoltativa. Si trova accanto alla firma o in alto.',
      },
    },
    missingTitle: 'Mancano il tasso o l’indice?',
    missingText: 'Inserisca solo pigione e data. Senkli aggiunge i valori ufficiali di allora.',
    done: 'Torna ai miei dati',
  },
};
