import type { Catalogue } from '../Catalogue';

export const send: Catalogue['send'] = {
  signatures: {
    title: 'Firmi con il dito',
    introduction_one: 'Firmi come su carta.',
    introduction_other: 'Firmano tutte le persone indicate nel contratto. Passi il telefono.',
    position: '{{number}} di {{total}}',
    canvasLabel: 'Area di firma di {{name}}',
    canvasHint: 'Tocchi due volte e tenga premuto, poi tracci la firma.',
    signAboveLine: 'Firmi sopra la linea',
    clear: 'Cancella',
    accept: 'Conferma',
    signed: 'Firmato',
    signAgain: 'Firma di nuovo',
    missing: '{{name}} deve ancora firmare e toccare «Conferma».',
    problems: {
      empty: 'Tracci prima la firma.',
      tooSmall: 'È troppo piccolo per una firma. Scriva il suo nome.',
      tooLong: 'Il tratto è troppo lungo. Lo cancelli e firmi di nuovo.',
    },
    terms: 'Lei chiede una pigione netta di {{rent}} dal {{date}}.',
    legalNote:
      'I tribunali non hanno deciso se una firma con il dito stampata valga come forma scritta; il rischio è piccolo una volta che il locatore risponde, e può anche stampare la lettera acquistata e firmarla a mano.',
  },
  changed: {
    title: 'Le cifre sono cambiate',
    text: 'Le controlli e firmi la nuova lettera.',
    parties: 'I dati della lettera sono cambiati. Firmi di nuovo.',
    rate: 'Tasso di riferimento',
    cpi: 'Indice dei prezzi',
    saving: 'Risparmio al mese',
    effectiveDate: 'Pigione ridotta dal',
    price: 'Prezzo della lettera',
    beforeAndNow: 'prima {{previous}}, ora {{current}}',
  },
  preview: {
    title: 'Pronta per l’invio',
    recipient: 'Destinatario',
    signers: 'Firmata da',
    rentFrom: '{{rent}} dal {{date}}',
    registered: 'Raccomandata',
    registeredBenefit: '+\u00a0{{amount}} · Con prova di recapito',
    alwaysRegistered: 'Sempre, per provare il giorno dell’invio',
    letterPrice: 'Lettera, stampa e posta A',
    total: 'Totale',
    pay: 'Paga e invia · {{amount}}',
    footnote: 'TWINT o carta. Rimborso se l’invio non riesce.',
    paymentStarted: 'Ha già avviato un pagamento per questa lettera. Non paga mai due volte.',
    notes: {
      request: 'Continui a pagare la vecchia pigione finché la nuova non è concordata.',
      reminder: 'Questa lettera non proroga il suo termine per la conciliazione.',
      docRequest: 'Questa lettera non proroga il suo termine per la conciliazione.',
      conciliation: 'L’autorità può chiederle una firma autografa.',
    },
    terms: 'Pagando accetta le condizioni',
  },
  preparing: {
    title: 'Verifica della lettera',
    text: 'Il partner postale controlla indirizzo e impaginazione prima del pagamento. Poi si apre la pagina di pagamento.',
  },
  payment: {
    title: 'Pagamento',
    open: 'Pagina di pagamento · {{amount}}',
    continue: 'Continua il pagamento',
    openFailed: 'Non è stato possibile aprire la pagina di pagamento. Riprovi.',
    waiting: {
      title: 'In attesa del pagamento',
      text: 'Concluda sulla pagina di pagamento. Ha già pagato? Tra un attimo lo vedrà qui, e la lettera parte anche se chiude Senkli.',
    },
    declined: {
      title: 'Il pagamento è stato rifiutato',
      text: 'Riapra la pagina di pagamento e provi un’altra carta o TWINT.',
    },
    unreachable: {
      title: 'Al momento non possiamo verificare il pagamento',
      text: 'Se ha pagato, la lettera parte comunque e non paga mai due volte. Continuiamo a verificare.',
    },
  },
  facts: {
    payment: 'Pagamento',
    letter: 'Lettera',
    unpaid: { payment: 'Nessun addebito', letter: 'Non inviata' },
    unconfirmed: { payment: 'In attesa', letter: 'Parte se pagata' },
  },
  problems: {
    offline: {
      title: 'Nessuna connessione',
      text: 'Si colleghi a Internet e riprovi. La lettera è salvata.',
    },
    unreachable: {
      title: 'Senkli non risponde',
      text: 'Il nostro server è lento o non raggiungibile. La lettera è salvata. Riprovi tra qualche minuto.',
    },
    rateStale: {
      title: 'Il tasso di riferimento potrebbe essere cambiato',
      text: 'Era atteso un nuovo tasso e non lo abbiamo ancora ricevuto. Perché le cifre della lettera siano giuste, riprovi più tardi. La lettera è salvata.',
    },
    dailyLimit: {
      title: 'Troppi tentativi per oggi',
      text: 'Questo telefono ha raggiunto il limite giornaliero. La lettera è salvata. Riprovi domani.',
    },
    tooLarge: {
      title: 'La lettera è troppo grande per l’invio',
      text: 'Ha troppe pagine o supera 8 MB. Tolga alcune foto, oppure la stampi e la spedisca personalmente.',
    },
    addressRejected: {
      title: 'L’indirizzo non è stato accettato',
      text: 'Il partner postale non può recapitare all’indirizzo del destinatario. Controlli via, NPA e località.',
    },
    documentRejected: {
      title: 'La lettera non è stata accettata',
      text: 'Il partner postale non ha potuto elaborarla. Riprovi. Se succede ancora, ci scriva: l’indirizzo è nelle impostazioni.',
    },
    expired: {
      title: 'La pagina di pagamento è scaduta',
      text: 'La lettera è salvata. Può riavviare il pagamento.',
    },
    deviceFailure: {
      title: 'Non è stato possibile preparare la lettera',
      text: 'Il telefono non ha potuto creare o salvare il PDF. Liberi spazio e riprovi.',
    },
  },
  unavailable: {
    title: 'Ora non possiamo spedire questa lettera',
    text: 'La situazione è cambiata, oppure il termine è troppo vicino. Il suo caso mostra che cosa può ancora fare.',
  },
  backToLetter: 'Torna alla lettera',
  backToCase: 'Torna al caso',
  correctAddress: 'Correggi l’indirizzo',
  recipientIntroduction:
    'Le prossime lettere vanno a questo indirizzo. I suoi termini non cambiano.',
  editPhotos: 'Modifica le foto',
  chooseNextStep: 'Scegli il prossimo passo',
  reference: 'Riferimento {{reference}}',
  states: {
    unconfirmed: {
      title: 'Pagamento non confermato',
      text: 'Se ha pagato, la lettera parte comunque. Altrimenti attende il suo pagamento.',
    },
    queued: {
      title: 'Affidata al partner postale',
      text: 'Stampa e consegna alla posta previste: {{date}}. Non deve fare nulla.',
    },
    cancelling: {
      title: 'Annullamento richiesto',
      text: 'Chiediamo al partner postale di fermare la lettera. Se la stampa è iniziata, parte comunque. Altrimenti riceve il rimborso.',
    },
    cancelled: {
      title: 'Ha annullato questa lettera',
      text: 'Non è stata inviata. Può inviarla di nuovo.',
    },
    failed: {
      title: 'Non è stato possibile inviare la lettera',
      text: 'Il partner postale non ha potuto stamparla. La invii di nuovo, oppure la stampi e la spedisca personalmente.',
    },
    timedOut: {
      title: 'La lettera non è partita in tempo',
      text: 'Dopo due giorni lavorativi non era ancora spedita, perciò l’abbiamo fermata. La invii di nuovo, oppure la stampi e la spedisca personalmente.',
    },
    notCollected: {
      title: 'La lettera non è stata ritirata',
      text: 'È partita ed è tornata indietro. Una raccomandata non ritirata può valere comunque come ricevuta, quindi i suoi termini restano validi.',
    },
    wrongAddress: {
      title: 'Lettera ritornata: indirizzo errato',
      text: 'Il locatore non l’ha ricevuta. Invii una nuova richiesta all’indirizzo giusto. Varranno nuove date.',
    },
    returnedUnknown: {
      title: 'La lettera è tornata indietro',
      text: 'La posta non ha indicato il motivo. Controlli l’indirizzo e, se era errato, invii una nuova richiesta. Per sicurezza rispetti il termine indicato qui.',
    },
    returnedFollowUp: {
      title: 'La lettera è tornata indietro',
      text: 'È partita, ma non è stato possibile recapitarla. I suoi termini non cambiano.',
    },
    returnedFiling: {
      title: 'La sua istanza è tornata indietro',
      text: 'L’autorità non l’ha ricevuta. Ne controlli l’indirizzo, poi stampi, firmi e spedisca l’istanza oggi stesso.',
    },
  },
  money: {
    unconfirmed: '{{amount}} non ancora confermati. Non paga mai due volte.',
    paid: '{{amount}} pagati',
    notRefundable: '{{amount}} pagati. Una lettera spedita non viene rimborsata.',
    refundPending: 'Il rimborso di {{amount}} è in corso',
    refunded: '{{amount}} rimborsati. L’accredito può richiedere alcuni giorni.',
    refundFailed:
      'Il rimborso di {{amount}} non è riuscito. Ci scriva indicando il riferimento: l’indirizzo è nelle impostazioni.',
  },
  cancel: {
    action: 'Annulla la lettera',
    title: 'Annullare questa lettera?',
    text: 'È possibile fino all’inizio della stampa. La lettera allora non parte e le rimborsiamo {{amount}}.',
    confirm: 'Annulla e rimborsa',
    keep: 'Mantieni l’invio',
    tooLate: 'La stampa è iniziata. La lettera non può più essere annullata.',
    failed: 'Non abbiamo potuto confermare l’annullamento. Controlli la connessione e riprovi.',
  },
  delete: {
    title: 'Eliminare questo caso?',
    text: 'Lettere, foto e promemoria vengono rimossi da questo telefono. L’operazione è irreversibile.',
    queuedLetter:
      'La lettera pagata partirà comunque e non potremmo più ricordarle i termini. Può prima annullarla.',
    openPayment:
      'Un pagamento è ancora aperto. Se ha pagato, la lettera partirà comunque. Può prima annullarla.',
    refundContinues: 'Il rimborso prosegue anche dopo l’eliminazione.',
    confirm: 'Elimina il caso',
    confirmAnyway: 'Elimina comunque',
    keep: 'Conserva il caso',
  },
  pdf: {
    read: 'Leggi la lettera',
    retryPreview: 'Nessuna anteprima. Riprova',
    loading: 'Caricamento della lettera',
    version: 'Versione della lettera',
    original: 'Originale',
    translation: 'Traduzione ({{language}})',
    translationNote: 'Questa traduzione è solo per Lei. Viene spedito l’originale.',
    failedTitle: 'Non è possibile aprire il PDF',
    missingText:
      'Il file manca o è danneggiato su questo telefono. Ciò non influisce sulla lettera spedita né sui suoi termini.',
    share: 'Condividi il PDF',
    print: 'Stampa',
    shareOrPrint: 'Condividi o stampa',
    fileNames: {
      request: 'Richiesta-di-riduzione',
      reminder: 'Sollecito',
      docRequest: 'Richiesta-di-documenti',
      conciliation: 'Istanza-di-conciliazione',
    },
  },
};
