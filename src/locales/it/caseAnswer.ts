import type { Catalogue } from '../Catalogue';

export const caseAnswer: Catalogue['cases']['answer'] = {
  header: 'Risposta',
  title: 'Che cosa ha risposto il locatore?',
  kinds: {
    accepted: {
      label: 'Accettata',
      description: 'L’intero importo, dalla data richiesta',
    },
    partial: {
      label: 'Accettata in parte',
      description: 'Una riduzione minore, un inizio posticipato o una nuova riserva',
    },
    refused: {
      label: 'Respinta',
      description: 'Nessuna riduzione',
    },
    extension: {
      label: 'Chiede più tempo',
      description: 'Ancora nessuna decisione',
    },
  },
  receivedDate: 'Quando è arrivata?',
  receivedDateHint:
    'Il primo giorno in cui avrebbe potuto ritirarla. Nel dubbio, usi la data della lettera.',
  firstAnswerHint:
    'Se ci sono state più risposte, mantenga la data del primo rifiuto o della prima offerta.',
  filingDeadline: 'Il Suo ultimo giorno per la conciliazione diventa: {{date}}.',
  extensionNotice:
    'Nessun termine cambia. Il Suo ultimo giorno per la conciliazione resta: {{date}}.',
  reasonTitle: 'Quale motivo è indicato?',
  reasons: {
    costs: {
      label: 'Aumento dei costi',
      explanation:
        'L’aumento dei costi d’esercizio e di manutenzione può essere compensato. Nessuna legge fissa un forfait, quindi può chiedere le cifre effettive.',
    },
    inflation: {
      label: 'Rincaro',
      explanation:
        'Si può compensare solo il 40\u00a0% del rincaro dall’ultimo adeguamento, e Senkli lo deduce già. Chieda quali valori dell’indice sono stati usati.',
    },
    reservation: {
      label: 'Una riserva d’aumento',
      explanation:
        'Una riserva vale solo se il contratto o l’ultima notifica la indica in franchi o in percentuale. Controlli entrambi e ne chieda una copia.',
    },
    improvements: {
      label: 'Rinnovo o migliorie',
      explanation:
        'Contano solo i lavori che aumentano il valore, non la manutenzione ordinaria. Chieda che cosa è stato fatto, quando e a quale costo.',
    },
    yield: {
      label: 'Reddito insufficiente',
      explanation:
        'Il locatore sostiene che l’abitazione rende troppo poco. Deve dimostrarlo con le cifre: chieda il calcolo.',
    },
    localRents: {
      label: 'Pigioni in uso nel quartiere',
      explanation:
        'Il locatore sostiene che abitazioni simili costano altrettanto. Deve indicarne diverse davvero paragonabili: le chieda.',
    },
    none: {
      label: 'Nessun motivo',
      explanation:
        'Senza un motivo non può verificare la risposta. Chieda il calcolo, oppure passi direttamente alla conciliazione.',
    },
  },
  newRent: 'Nuova pigione netta al mese',
  newRentHint: 'Senza spese accessorie e posteggio',
  startDate: 'Inizio della nuova pigione',
  save: 'Salva la risposta',
  saveAndCheck: 'Salva e verifica l’offerta',
  remove: 'Rimuovi questa risposta',
  removeTitle: 'Rimuovere questa risposta?',
  removeText: 'Il caso torna in attesa di risposta e i promemoria riprendono.',
  removeConfirm: 'Rimuovi',
  errors: {
    kindMissing: 'Scelga che cosa ha risposto il locatore.',
    receivedDateMissing: 'Scelga il giorno in cui è arrivata la risposta.',
    receivedBeforeRequest: 'La risposta non può essere arrivata prima dell’invio della richiesta.',
    receivedInFuture: 'Il giorno di arrivo non può essere nel futuro.',
    startDateMissing: 'Scelga il giorno da cui vale la nuova pigione.',
    startDateTooEarly: 'Questo inizio precede la richiesta di oltre un anno. Controlli l’anno.',
    rentMissing: 'Inserisca la nuova pigione netta.',
    rentMalformed: 'Inserisca la pigione in franchi, per esempio 2060.75.',
    rentAmbiguous: 'Non è chiaro se sono franchi o centesimi. Scriva 2060 oppure 2060.75.',
    rentTooLow:
      'È troppo basso per una pigione. Inserisca l’intera nuova pigione, non la riduzione.',
    rentTooHigh: 'Senkli gestisce pigioni nette fino a CHF\u00a020’000 al mese.',
    rentNotLower:
      'Non è inferiore alla vecchia pigione. Escluda le spese accessorie, oppure registri un rifiuto.',
    rentAboveRequest: 'Questa pigione supera quella richiesta. Scelga «Accettata in parte».',
    startAfterRequest: 'È più tardi di quanto richiesto. Scelga «Accettata in parte».',
  },
  offer: {
    header: 'Offerta',
    title: 'Verifichi l’offerta',
    introduction: 'Inserisca la pigione e la data indicate nella risposta.',
    claimColumn: 'La Sua richiesta',
    offerColumn: 'L’offerta',
    saving: '{{amount}} in meno',
    monthlyGap: 'Rinuncia al mese',
    yearlyGap: 'Rinuncia all’anno',
    delay_one: 'Perdita per {{count}} mese di rinvio',
    delay_other: 'Perdita per {{count}} mesi di rinvio',
    impliedCostRate:
      'L’offerta equivale a un aumento dei costi annuo pari a {{offerRate}}. La Sua richiesta ne ammette {{claimRate}}.',
    claimMet:
      'Importo e data soddisfano la Sua richiesta. Controlli solo che la lettera non aggiunga una riserva.',
    resetTitle: 'Una piccola riduzione può costarLe il resto',
    resetText:
      'Se accetta, la pigione può valere come adeguata al tasso di riferimento attuale. Il resto del Suo diritto può allora andare perso per sempre.',
    nextStep:
      'Per mantenere l’intero diritto, chieda la conciliazione, che è gratuita. Ultimo giorno: {{date}}.',
    detailsMissing: 'Aggiunga il contratto e firmi per confrontare l’offerta con la Sua richiesta.',
    keepClaim: 'Mantengo la richiesta',
    saveOnly: 'Salva senza accettare',
    accept: 'Accetta questa offerta',
    acceptTitle: 'Accettare questa offerta?',
    acceptText:
      'La pigione passa a {{rent}} (inizio: {{date}}) e tutti i promemoria cessano. Senkli non invia nulla al locatore. Può annullare questa scelta.',
    acceptConfirm: 'Accetta',
    undoAcceptance: 'Annulla l’accettazione',
  },
};
