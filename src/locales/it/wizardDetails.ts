export const wizardDetails = {
  explain: {
    rate: {
      text: 'Ogni quarto di punto modifica la pigione del {{low}}\u00a0% sotto un tasso del 5\u00a0%, del {{middle}}\u00a0% fino al 6\u00a0% e del {{high}}\u00a0% oltre. Gli scatti si sommano. Una riduzione annulla quell’aumento ed è quindi un po’ più piccola.',
      baseRate: 'Base della sua pigione',
      currentRate: 'Tasso attuale (inizio: {{date}})',
      steps_one: '{{count}} scatto',
      steps_other: '{{count}} scatti',
      reduction: 'Riduzione: {{sum}}\u00a0÷\u00a0{{total}}',
      source: 'Ufficio federale delle abitazioni',
    },
    inflation: {
      text: 'Il locatore può trasferire il {{share}}\u00a0% del rincaro dall’ultima fissazione della pigione. Prezzi in calo aumentano il suo diritto. I due valori sono quelli pubblicati dall’Ufficio federale di statistica ({{indexBaseMonth}}\u00a0=\u00a0100).',
      index: 'Indice, {{month}}',
      change: 'Variazione dei prezzi',
      share: 'Di cui il {{share}}\u00a0%',
      source: 'Ufficio federale di statistica',
    },
    costs: {
      commonRates: 'Tassi usuali',
      text: 'Molte autorità ammettono un forfait per i maggiori costi d’esercizio, spesso lo {{defaultRate}}\u00a0% all’anno. Nessuna legge lo prevede e la sua lettera ne riserva la prova. Lucerna non ne ammette per tre anni, poi di solito lo {{lucerneRate}}\u00a0%.',
      rate: 'Forfait all’anno',
      saving: 'Con questo tasso risparmia {{amount}} al mese.',
      noSaving: 'Con questo tasso non resta nulla da chiedere.',
      zurichSource: 'Tribunali zurighesi sui costi',
      lucerneSource: 'Prassi di Lucerna',
      errors: {
        malformed: 'Inserisca un numero da 0 a {{maxRate}}, ad esempio 0.25.',
        tooManyDecimals: 'Usi al massimo due decimali.',
        tooHigh: 'Il forfait è al massimo dell’{{maxRate}}\u00a0% all’anno.',
      },
    },
    net: {
      title: 'Il calcolo',
      text: 'Rincaro e costi sono compensati con il calo del tasso. Le percentuali sono mostrate arrotondate a 0.01, ma Senkli calcola con i valori esatti e arrotonda solo il risparmio, a 5 centesimi.',
      oldRent: 'Pigione netta attuale',
    },
    roundingNote: 'Le percentuali sono mostrate arrotondate a 0.01.',
  },
  defences: {
    title: 'Possibili obiezioni',
    introduction:
      'Senkli non può calcolare queste quattro obiezioni. Ognuna può ridurre o annullare il suo diritto, ma il locatore deve provarla.',
    reservation: {
      title: 'Una riserva',
      text: 'Il contratto o l’ultimo avviso riserva un aumento. Conta solo se è espresso in franchi o in percentuale.',
    },
    improvements: {
      title: 'Migliorie',
      text: 'Miglioramenti dall’ultima fissazione della pigione, come finestre migliori. La semplice manutenzione non conta.',
    },
    yield: {
      title: 'Reddito insufficiente',
      text: 'Nemmeno la pigione attuale supera il reddito ammesso.',
    },
    localRents: {
      title: 'Pigioni in uso nel quartiere',
      text: 'Abitazioni comparabili nelle vicinanze costano quanto la sua.',
    },
  },
  dates: {
    title: 'Da quando vale la riduzione',
    text: 'Vale dalla prossima scadenza, mai retroattivamente. La lettera deve arrivare prima che inizi il termine di disdetta. Scadenza e termine sono indicati nel contratto.',
    noticePeriod: 'Termine di disdetta',
    monthCount: '{{count}} mesi',
    terminationDates: 'Scadenze di disdetta',
    anyMonthEnd: 'Ogni fine mese',
    exceptDecember: 'Ogni fine mese tranne dicembre',
    monthEnds: 'Fine {{months}}',
    certainMonths: 'Solo alcuni mesi',
    months: 'Disdicibile per fine',
    monthsHint: 'Una scadenza come «1°\u00a0aprile» corrisponde a fine marzo.',
    effectiveDate: 'Pigione ridotta dal',
    receiptHint: 'Per questa data, l’ultimo giorno di ricezione è: {{date}}.',
    useEarliest: 'Usa la prossima scadenza',
    errors: {
      monthsMissing: 'Scelga almeno un mese.',
      dateTooEarly:
        'Con il termine e la durata del suo contratto, la prima data possibile è: {{date}}.',
    },
  },
};
