export const wizardResult = {
  result: {
    title: 'La sua pigione può scendere',
    selfSentTitle: 'Il suo diritto all’invio',
    selfSentText:
      'Calcolato al giorno della sua richiesta ({{date}}). Le lettere successive citano questa pigione e questa data. Può cambiare la data qui sotto.',
    monthlySaving: 'Il suo risparmio al mese',
    yearlySaving: 'All’anno',
    newRent: 'Nuova pigione',
    effectiveDate: 'Dal',
    rate: 'Tasso più basso',
    inflation: 'Rincaro',
    inflationDetail: '{{share}}\u00a0% dell’indice {{cpiBase}}\u00a0→\u00a0{{cpiCurrent}}',
    costs: 'Aumento dei costi',
    costsDetail_one: '{{rate}}\u00a0% all’anno per {{count}} mese',
    costsDetail_other: '{{rate}}\u00a0% all’anno per {{count}} mesi',
    net: 'La pigione varia del',
    balance: 'Saldo',
    sendBy: 'Ultimo invio: {{date}}',
    sendToday: 'Da inviare oggi',
    lowerRentFrom: 'Inizio della riduzione: {{date}}',
    assumedDates: 'Se disdicibile per ogni fine mese',
    chosenDate: 'Per la data che ha scelto',
    termEnd: 'Per la fine della durata pattuita',
    noticeTerms: 'Preavviso di {{count}} mesi · {{dates}}',
    withoutCosts: 'Risparmio senza forfait per i costi: {{amount}}.',
    defencesLink: 'Cosa può obiettare il locatore?',
    price: 'Lettera per posta A: {{price}}',
    payback_one: 'Ripagata già il primo mese',
    payback_other: 'Ripagata in {{count}} mesi',
    defences: 'Non incluso nel calcolo',
    defencesSummary: 'Riserve, migliorie, reddito insufficiente, pigioni in uso',
    officialData: 'Dati ufficiali',
    officialDataDetail: 'Stato del tasso: {{date}}, indice di {{month}}',
    distantDate:
      'Non c’è fretta. Tasso e prezzi possono ancora cambiare: può anche rifare il calcolo poco prima dell’ultimo invio ({{date}}).',
    submit: 'Scrivi la lettera · {{price}}',
    footnote: 'Stato del tasso: {{date}}. Non è consulenza legale.',
    confirmRate: {
      title: 'Quale tasso indica il suo contratto?',
      text: 'Dalla sua data abbiamo dedotto {{rate}}, che non dà alcun diritto. Ma spesso la pigione è fissata mesi prima, a un tasso precedente. Controlli l’ultimo avviso o il contratto.',
      prefilled: 'In vigore alla sua data',
      alternative: 'In vigore nei mesi precedenti',
      submit: 'Conferma {{rate}}',
    },
    missingCpi: {
      title: 'Questo indice non è ancora pubblicato',
      text: 'Per {{month}} non esiste un indice ufficiale e Senkli non fa mai stime. Il più recente è {{newestMonth}}.',
    },
    changeEntries: 'Modifica i dati',
  },
  noClaim: {
    rateUnchanged: {
      title: 'Per ora nessun diritto',
      text: 'La sua pigione si basa già sull’attuale tasso di riferimento ({{currentRate}}). Potrà chiedere una riduzione quando scenderà.',
    },
    rateHigher: {
      title: 'Per ora nessun diritto',
      text: 'La sua pigione si basa su un tasso di {{baseRate}} e quello attuale è più alto: {{currentRate}}. Una richiesta potrebbe provocare un aumento.',
    },
    offsetsExceedReduction: {
      title: 'Il rincaro prevale',
      text: 'Il tasso è sceso, ma il locatore può compensare il rincaro. Non resta nulla da chiedere, nemmeno senza forfait per i costi.',
    },
    costsExceedReduction: {
      title: 'Solo il forfait annulla il diritto',
      text: 'Senza forfait per i costi risparmierebbe {{amount}} al mese. Nessuna legge lo prevede e può chiedere le prove. Se il locatore dimostra costi maggiori, potrebbe non ottenere nulla.',
    },
    claimWithoutCosts: 'Chiedi senza forfait',
    adviceTitle: 'Cosa può fare',
    stepped: {
      title: 'Nessun diritto con pigione scalare',
      text: 'Finché dura la scala pattuita, il tasso di riferimento non incide sulla sua pigione.',
      advice:
        'Si rivolga a un’associazione di inquilini qualche mese prima della scadenza. Dopo, rifaccia il calcolo come contratto ordinario.',
    },
    fixedTerm: {
      title: 'Nessun diritto a tempo determinato',
      text: 'Una riduzione vale dalla prossima scadenza di disdetta. Il suo contratto non ne ha prima della fine.',
      advice:
        'Faccia valere il tasso più basso in caso di rinnovo. Se il contratto si rinnova da sé, scelga «Con durata minima».',
    },
    subsidised: {
      title: 'Un’autorità fissa la sua pigione',
      text: 'Il diritto alla riduzione non vale per le abitazioni sussidiate e con pigione controllata.',
      advice:
        'Chieda una verifica all’ufficio che controlla la sua pigione. Lo indica il contratto o il suo Comune.',
    },
    luxury: {
      title: 'Nessun diritto per abitazioni di lusso',
      text: 'La protezione dalle pigioni abusive non copre le abitazioni di lusso con sei o più locali.',
      advice:
        'La sola grandezza non è lusso. Se l’abitazione è solo grande, scelga il contratto ordinario. Altrimenti può trattare con il locatore.',
    },
    holiday: {
      title: 'Nessun diritto per abitazioni di vacanza',
      text: 'Le norme sulle abitazioni non coprono quelle di vacanza locate per tre mesi al massimo.',
      advice:
        'Se la locazione dura di più, scelga il contratto ordinario. Altrimenti solo il locatore può concedere un prezzo più basso.',
    },
  },
};
