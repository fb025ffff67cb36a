import type { CreateWording } from '../../utils/letters/LetterWording';

const articleStems = { il: 'l', al: 'all', dal: 'dall', del: 'dell' };

/** Elides the article before a number spoken with a vowel: `dell’8 marzo`, `dall’1.75\u00a0%`. */
function prependArticle(article: keyof typeof articleStems, text: string): string {
  if (/^(1\.|8\D|11\D)/.test(text)) return `${articleStems[article]}’${text}`;
  if (text.startsWith('0')) return `${articleStems[article]}o ${text}`;
  return `${article} ${text}`;
}

export const createItalianWording: CreateWording = (claim, selectForm) => ({
  common: {
    dateLine: (city, date) => `${city}, ${date}`,
    registeredMail: 'Raccomandata',
    priorityMail: 'Posta A',
    property: (address) => `Ente locato: ${address}`,
    landlord: (name) => `Parte locatrice: ${name}`,
    salutation: 'Gentili Signore, egregi Signori,',
    closing: 'Distinti saluti',
    rateChange: `La ${selectForm('mia', 'nostra')} pigione, fissata da ultimo con effetto ${prependArticle('dal', claim.lastAdjustmentDate)}, si basa su un tasso d’interesse di riferimento ${prependArticle('del', claim.baseRate)}. Il tasso valido ${prependArticle('dal', claim.currentRateDate)} è ${prependArticle('del', claim.currentRate)}.`,
    requestSent: (requestDate) =>
      `Con lettera ${prependArticle('del', requestDate)} ${selectForm('ho', 'abbiamo')} chiesto la riduzione della pigione in virtù dell’art.\u00a0270a CO.`,
    requestDelivered: (deliveredDate) =>
      `La lettera è stata recapitata ${prependArticle('il', deliveredDate)}.`,
    claimSummary: `Secondo il ${selectForm('mio', 'nostro')} calcolo, ${prependArticle('dal', claim.effectiveDate)} la pigione netta mensile scende da ${claim.oldRent} a ${claim.newRent}.`,
  },
  calculation: {
    rate: 'Tasso di riferimento',
    rateDetail: `Riduzione ${prependArticle('dal', claim.baseRate)} ${prependArticle('al', claim.currentRate)} (art.\u00a013 OLAL)`,
    inflation: 'Rincaro',
    inflationDetail: `${claim.inflationShare} della variazione dell’indice dei prezzi (IPC) da ${claim.cpiBase} (${claim.cpiBaseMonth}) a ${claim.cpiCurrent} (${claim.cpiCurrentMonth}), base ${claim.cpiIndexBaseMonth}\u00a0=\u00a0100 (art.\u00a016 OLAL)`,
    costs: 'Forfait per i costi',
    costsDetail: `${claim.costRate} all’anno per ${claim.costMonthCount} ${claim.costMonthCount === 1 ? 'mese' : 'mesi'}`,
    total: 'Totale',
    totalDetail: 'Percentuali indicate con arrotondamento',
    oldRent: 'Pigione netta mensile attuale',
    saving: 'Riduzione',
    newRent: 'Nuova pigione netta mensile',
    costReservation:
      'Il forfait per l’aumento dei costi è considerato senza riconoscimento di alcun obbligo e con riserva di prova.',
    noCostAllowance: `${selectForm('Riconosco', 'Riconosciamo')} un aumento dei costi solo se comprovato; non è quindi conteggiato alcun forfait.`,
  },
  request: {
    subject: 'Richiesta di riduzione della pigione',
    legalBasis:
      'In virtù degli art.\u00a0270a CO e 13\u00a0OLAL ne risulta il seguente adeguamento:',
    demand: `Vi ${selectForm('chiedo', 'chiediamo')} di ridurre la pigione netta mensile da ${claim.oldRent} a ${claim.newRent} a partire ${prependArticle('dal', claim.effectiveDate)} o, altrimenti, per la prossima scadenza di disdetta possibile.`,
    answer: `Vi ${selectForm('prego di rispondermi', 'preghiamo di risponderci')} per iscritto entro 30 giorni dal ricevimento (art.\u00a0270a cpv.\u00a02 CO) e di motivare un eventuale rifiuto, totale o parziale. Vi ${selectForm('ringrazio', 'ringraziamo')} sin d’ora.`,
  },
  reminder: {
    subject: 'Sollecito: richiesta di riduzione della pigione',
    notYetAnswered: (responseDeadline) =>
      `Finora non ${selectForm('ho', 'abbiamo')} ricevuto una vostra presa di posizione. Secondo il ${selectForm('mio', 'nostro')} calcolo, il termine di risposta di 30 giorni (art.\u00a0270a cpv.\u00a02 CO) scade ${prependArticle('il', responseDeadline)}.`,
    overdue: `Il termine di risposta di 30 giorni (art.\u00a0270a cpv.\u00a02 CO) è scaduto senza che ${selectForm('mi', 'ci')} sia pervenuta una vostra presa di posizione.`,
    finalDate: (finalDate) =>
      `Vi ${selectForm('prego di confermarmi', 'preghiamo di confermarci')} la riduzione per iscritto entro ${prependArticle('il', finalDate)}.`,
    conciliationNotice: `In caso contrario ${selectForm('mi rivolgerò', 'ci rivolgeremo')} all’autorità di conciliazione per rispettare il termine legale. ${selectForm('Preferirei', 'Preferiremmo')} tuttavia una soluzione bonale. Se nel frattempo avete già risposto, vogliate considerare nulla la presente.`,
  },
  docRequest: {
    subject: 'Riduzione della pigione: richiesta di documenti',
    answered: (receivedDate) =>
      `Vi ${selectForm('ringrazio', 'ringraziamo')} della risposta, ricevuta ${prependArticle('il', receivedDate)}, con cui respingete in tutto o in parte la richiesta.`,
    unanswered: `Se intendete respingere in tutto o in parte la richiesta, ${selectForm('vorrei', 'vorremmo')} comprenderne i motivi. In tal caso vogliate ${selectForm('inviarmi', 'inviarci')}:`,
    reasons: {
      costs: {
        introduction: `Fate valere un aumento dei costi. A questo proposito vogliate ${selectForm('inviarmi', 'inviarci')}:`,
        documents: [
          'una distinta delle spese di manutenzione e d’esercizio degli anni precedenti e successivi all’ultima fissazione della pigione',
          'i relativi conteggi dello stabile o i giustificativi',
          'la chiave di riparto delle spese sull’ente locato',
        ],
      },
      inflation: {
        introduction: `Fate valere il rincaro. A questo proposito vogliate ${selectForm('inviarmi', 'inviarci')}:`,
        documents: [
          'i valori utilizzati dell’indice nazionale dei prezzi al consumo, con mese e base',
          'il calcolo della quota di rincaro computata',
        ],
      },
      reservation: {
        introduction: `Fate valere una riserva di aumento. A questo proposito vogliate ${selectForm('inviarmi', 'inviarci')}:`,
        documents: [
          'il contratto o la notifica in cui la riserva è quantificata in franchi o in percentuale',
          'la motivazione e il calcolo della riserva',
        ],
      },
      improvements: {
        introduction: `Fate valere lavori di miglioria. A questo proposito vogliate ${selectForm('inviarmi', 'inviarci')}:`,
        documents: [
          'la liquidazione dei lavori, con il loro genere, la data di ultimazione e gli eventuali sussidi',
          'la ripartizione tra miglioria e manutenzione',
          'il calcolo della quota a carico dell’ente locato',
        ],
      },
      yield: {
        introduction: `Fate valere un reddito insufficiente. A questo proposito vogliate ${selectForm('inviarmi', 'inviarci')}:`,
        documents: [
          'il calcolo del reddito, con i costi d’investimento, il capitale proprio e il capitale di terzi',
          'gli interessi ipotecari e le spese di manutenzione e d’esercizio degli ultimi anni',
          'i ricavi locativi dello stabile e la quota dell’ente locato',
        ],
      },
      localRents: {
        introduction: `Fate valere le pigioni in uso nella località o nel quartiere. A questo proposito vogliate ${selectForm('inviarmi', 'inviarci')}:`,
        documents: [
          'gli oggetti di paragone, con ubicazione, dimensioni, attrezzatura, stato e anno di costruzione, oppure la statistica ufficiale utilizzata',
          'le loro pigioni nette e il tasso di riferimento su cui si basano',
        ],
      },
      none: {
        introduction: `Per poter comprendere la vostra decisione, vi ${selectForm('prego di inviarmi', 'preghiamo di inviarci')}:`,
        documents: [
          'i motivi che a vostro avviso si oppongono alla riduzione',
          'il vostro calcolo, con tasso di riferimento, indici e stato dei costi',
          'i giustificativi degli importi che ponete in compensazione',
        ],
      },
    },
    reservation: `Vi ${selectForm('ringrazio', 'ringraziamo')} per un sollecito invio. ${selectForm('Mantengo la richiesta e mi riservo di rivolgermi', 'Manteniamo la richiesta e ci riserviamo di rivolgerci')} all’autorità di conciliazione entro il termine legale.`,
  },
  conciliation: {
    subject: 'Istanza di conciliazione per la riduzione della pigione',
    reference: (setCount) =>
      `Art.\u00a0202 CPC e art.\u00a0270a CO; presentata in ${setCount} esemplari`,
    claimant: 'Parte attrice (conduttrice)',
    respondent: 'Parte convenuta (locatrice)',
    furtherRespondent: 'Altra parte convenuta (co-conduttrice)',
    property: 'Ente locato',
    telephone: (phoneNumber) => `Telefono: ${phoneNumber}`,
    representedBy: (propertyManager) => `rappresentata da ${propertyManager}`,
    introduction: `${selectForm('Chiedo', 'Chiediamo')} l’avvio di una procedura di conciliazione e ${selectForm('formulo', 'formuliamo')} le seguenti domande.`,
    reliefHeading: 'Domande',
    relief: [
      `La pigione netta mensile è ridotta di ${claim.monthlySaving}, da ${claim.oldRent} a ${claim.newRent}, a partire ${prependArticle('dal', claim.effectiveDate)}, in via subordinata per la prossima scadenza di disdetta possibile.`,
      'La parte locatrice è tenuta a restituire le pigioni pagate in eccesso da tale data.',
      'La parte locatrice è invitata a produrre i giustificativi delle sue eventuali obiezioni.',
    ],
    matterHeading: 'Oggetto litigioso',
    silence: 'La parte locatrice non ha preso posizione entro il termine di 30 giorni.',
    refusal: (receivedDate) =>
      `La parte locatrice ha respinto la richiesta. La sua risposta è pervenuta ${prependArticle('il', receivedDate)}.`,
    partialAnswer: (receivedDate) =>
      `La parte locatrice ha accolto la richiesta solo in parte. La sua risposta è pervenuta ${prependArticle('il', receivedDate)}.`,
    offer: (newRent, startDate) =>
      `Essa propone una pigione netta di ${newRent} ${prependArticle('dal', startDate)}.`,
    nonSigningTenant: (name) =>
      `${name}, pure parte del contratto di locazione, non firma la presente istanza e figura perciò quale parte convenuta.`,
    conclusion: `Vi ${selectForm('prego', 'preghiamo')} di citare le parti all’udienza di conciliazione.`,
    enclosuresHeading: 'Allegati',
    photoTitles: {
      lease: 'Contratto di locazione',
      rentNotice: 'Ultima notifica di modifica della pigione',
      ownRequest: 'Richiesta di riduzione della pigione',
      answer: 'Risposta della parte locatrice',
    },
    letterTitle: {
      request: (letterDate) => `Richiesta di riduzione ${prependArticle('del', letterDate)}`,
      reminder: (letterDate) => `Sollecito ${prependArticle('del', letterDate)}`,
      docRequest: (letterDate) => `Richiesta di documenti ${prependArticle('del', letterDate)}`,
    },
    caption: (enclosureNumber, title) => `Allegato ${enclosureNumber}: ${title}`,
    placeholders: {
      authority: '[Autorità di conciliazione]',
      landlord: '[Nome della parte locatrice]',
      street: '[Via]',
      postcode: '[NPA]',
      city: '[Località]',
      phone: '[Numero di telefono]',
    },
  },
});
