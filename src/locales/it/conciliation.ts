import type { Catalogue } from '../Catalogue';

export const conciliation: Catalogue['conciliation'] = {
  header: 'Conciliazione',
  title: 'Chiedere la conciliazione',
  introduction:
    'L’autorità convoca entrambe le parti. La procedura è gratuita e Lei compare di persona.',
  unavailable: 'Nessuna richiesta da portare avanti',
  unavailableText:
    'La conciliazione segue una richiesta di riduzione spedita, con i dati completi.',
  timing: {
    tooEarly: {
      title: 'Primo giorno per spedire: {{firstDate}}',
      text: 'Il locatore ha ancora tempo per rispondere. Può già preparare tutto. Ultimo giorno: {{lastDate}}.',
    },
    inTime: {
      title: 'Ultimo giorno per spedire: {{lastDate}}',
      text: 'L’istanza va consegnata alla Posta entro quel giorno, altrimenti questa richiesta decade.',
    },
    mayStillBeInTime: {
      title: 'Forse è ancora in tempo: spedisca oggi',
      text: 'La data sicura ({{lastDate}}) è passata. Il termine legale può scadere qualche giorno dopo. Decide l’autorità.',
    },
    missed: {
      title: 'Il termine è scaduto',
      text: 'L’ultimo giorno ({{lastDate}}) è passato. Decade solo questa richiesta: può presentarne una nuova per la prossima scadenza.',
    },
    newRequest: 'Inizia una nuova richiesta',
    alreadyPosted: 'L’ho spedita in tempo',
    filed: {
      title: 'La sua istanza è presentata',
      text: 'Se l’autorità chiede una firma autografa, la ristampi qui.',
    },
    queued:
      'Il partner postale spedirà l’istanza che ha pagato. Le modifiche fatte qui non vi si applicano più.',
    earlierIfAnswered: 'Il termine può scadere prima se il locatore risponde.',
  },
  steps: {
    authority: 'Autorità',
    authorityMissing: 'Scelga l’autorità',
    addressUnchecked: 'Verifichi l’indirizzo',
    parties: 'Parti',
    phoneMissing: 'Aggiunga il suo numero di telefono',
    landlordMissing: 'Aggiunga il locatore e il suo numero di telefono',
    enclosures: 'Allegati',
    leaseMissing: 'Fotografi il contratto',
    ownRequestMissing: 'Fotografi la richiesta spedita',
    photoCount_one: '{{count}} foto',
    photoCount_other: '{{count}} foto',
    answerMissing: '{{photos}}. Aggiunga anche la risposta del locatore',
  },
  missing: {
    list: 'Manca ancora: {{items}}.',
    authority: 'l’autorità',
    addressCheck: 'la verifica dell’indirizzo dell’autorità',
    landlord: 'nome e indirizzo del locatore',
    phoneNumber: 'il suo numero di telefono',
    lease: 'una foto del contratto',
    ownRequest: 'una foto della sua richiesta',
  },
  routes: {
    recommended: 'Consigliato',
    printTitle: 'La spedisce Lei',
    free: 'Gratis, porto escluso',
    printText: 'Ogni autorità accetta la firma autografa.',
    print: 'Stampa e firma',
    word: 'Scarica in Word',
    mailTitle: 'La spediamo noi',
    mailPrice: '{{letterPrice}} + {{registeredPrice}} raccomandata',
    mailText: 'Firma sul telefono. L’autorità può chiedere in seguito una firma autografa.',
  },
  restrictions: {
    inkRequired: 'Questo Cantone esige firme autografe. La preghiamo di stampare e firmare.',
    deadlineNear:
      'Non possiamo più garantire la consegna puntuale alla Posta. Stampi, firmi e spedisca di persona.',
    tooEarly: 'Primo giorno in cui possiamo spedirla: {{firstDate}}.',
    tooManyPages:
      'Con le copie le pagine sono troppe per il nostro invio. Rimuova delle foto oppure la stampi.',
  },
  authority: {
    title: 'La sua autorità',
    chooseTitle: 'Quale autorità?',
    introduction: 'È competente l’autorità del luogo della sua abitazione: {{town}}.',
    suggested: 'Possibili per il suo indirizzo',
    others: 'Altre autorità',
    canton: 'Cantone',
    notFound:
      'Non abbiamo trovato un’autorità per questo indirizzo. Scelga il cantone e poi l’autorità.',
    unsure: 'In caso di dubbio, il suo Comune le dirà quale è competente.',
    addressDate:
      'Dall’elenco dell’Ufficio federale delle abitazioni (stato: {{date}}). Un ufficio può aver traslocato nel frattempo.',
    addressCorrected: 'Ha corretto questo indirizzo.',
    flaggedTitle: 'Verifichi questo indirizzo',
    flaggedText:
      'Le nostre fonti divergono. Lo confronti con il sito dell’autorità, poi lo confermi o lo corregga.',
    confirm: 'L’indirizzo è corretto',
    chooseOther: 'Scegli un’altra autorità',
    language: 'Lingua dell’istanza',
    languageText: 'La procedura si svolge nella lingua dell’autorità: {{language}}.',
    languageNames: { de: 'il tedesco', fr: 'il francese', it: 'l’italiano' },
    serves: 'Comune: {{municipalities}}',
  },
  parties: {
    title: 'Chi è coinvolto?',
    phoneNumber: 'Il suo numero di telefono',
    phoneHint: 'Affinché l’autorità possa contattarla. Figura su ogni esemplare.',
    phoneMissing: 'Inserisca il suo numero di telefono.',
    phoneMalformed:
      'Inserisca il numero completo, ad esempio 079 123 45 67, oppure con + e il prefisso del Paese.',
    landlord: 'Locatore',
    landlordHint: 'La controparte è il locatore indicato nel contratto, non l’amministrazione.',
    useManagerAddress: 'Usa l’indirizzo dell’amministrazione (c/o)',
    hasNonSigningTenant: 'Un co-conduttore non firma',
    nonSigningHint:
      'Tutti i conduttori devono essere parte. L’istanza indica questa persona come ulteriore controparte.',
    nonSigningTenant: 'Chi non firma',
    someoneElse: 'Un’altra persona indicata nel contratto',
  },
  photos: {
    title: 'Fotografi i documenti',
    introduction:
      'Appoggi ogni pagina in piano, con buona luce. Senkli allega le lettere che ha spedito per Lei.',
    groups: {
      lease: 'Contratto di locazione',
      rentNotice: 'Ultima modifica della pigione',
      ownRequest: 'La sua richiesta di riduzione',
      answer: 'Risposta del locatore',
    },
    required: 'Da 1 a {{maxCount}} pagine',
    optional: 'Se disponibile. Fino a {{maxCount}} pagine',
    count: '{{pageCount}} su un massimo di {{maxCount}} pagine',
    camera: 'Fotocamera',
    library: 'Galleria',
    cameraDenied:
      'Senkli non può usare la fotocamera. Scelga le foto dalla galleria o consenta la fotocamera nelle impostazioni.',
    openSettings: 'Apri le impostazioni',
    progress: 'Preparazione della foto {{number}} di {{total}}',
    pickerFailed: 'Impossibile aprire la fotocamera o la galleria. Provi l’altra fonte.',
    failed_one:
      '{{count}} foto non è stata aggiunta. Verifichi lo spazio libero o la scatti di nuovo.',
    failed_other:
      '{{count}} foto non sono state aggiunte. Verifichi lo spazio libero o le scatti di nuovo.',
    page: '{{group}}, pagina {{number}}',
    unreadable: 'Impossibile aprire questa foto. La rimuova e la scatti di nuovo.',
    rotate: 'Ruota',
    moveEarlier: 'Prima',
    moveLater: 'Dopo',
    remove: 'Rimuovi',
    privacy: 'I dati di posizione vengono rimossi da ogni foto.',
  },
  signatures: {
    title: 'Firmi di nuovo',
    introduction: 'È una nuova lettera, diretta a un’autorità: tutti la firmano di nuovo.',
  },
  print: {
    title: 'Stampare e firmare',
    printStep: 'Stampi tutte le {{pageCount}} pagine. Formano {{setCount}} esemplari identici.',
    copiesStep: 'Alleghi una copia a ogni esemplare: {{items}}.',
    signStep: 'Firmi a mano la pagina 2 di ogni esemplare: {{names}}.',
    postStep: 'Spedisca tutti gli esemplari in una busta, per raccomandata. Conservi la ricevuta.',
    print: 'Stampa',
    share: 'Salva o condividi il PDF',
    wordHint: 'Per modificare il testo. Senza allegati e copie',
    failed:
      'Impossibile creare il PDF. Verifichi che ogni foto si apra, oppure scarichi il file Word e alleghi delle copie.',
  },
  posted: {
    action: 'L’ho spedita',
    title: 'Quando l’ha spedita?',
    date: 'Data di spedizione',
    dateHint: 'Come sulla ricevuta',
    late: 'È dopo la data sicura ({{lastDate}}). L’autorità deciderà se il termine è rispettato.',
    early:
      'Il termine del locatore non era scaduto. Se non aveva rifiutato, la spedisca di nuovo. Primo giorno: {{firstDate}}.',
    undo: 'Non l’ho spedita',
  },
  progress: {
    title: 'Udienza ed esito',
    introduction: 'Ora tocca all’autorità: le invia una citazione con la data.',
    hearingDate: 'Data dell’udienza',
    hearingHint: 'Glielo ricorderemo prima.',
    removeHearing: 'Rimuovi la data',
    printAgain: 'Ristampa l’istanza',
    adviceTitle: 'Buono a sapersi',
    advice: {
      attend: 'Tutti i firmatari compaiono di persona. Non costa nulla.',
      rent: 'Continui a pagare la vecchia pigione finché non ne è fissata una nuova.',
      notice: 'Una disdetta per ritorsione può essere contestata entro 30 giorni.',
    },
  },
  outcome: {
    row: 'Esito',
    open: 'Da registrare appena è noto',
    title: 'Com’è andata?',
    kinds: {
      agreement: 'Una pigione più bassa',
      noAgreement: 'Nessuna intesa',
      withdrawn: 'Ho ritirato l’istanza',
    },
    date: 'Data dell’esito',
    noAgreementText:
      'Può rivolgersi al giudice, di regola entro 30 giorni. Il termine figura nel documento dell’autorità. Senkli non lo controlla: chieda presto una consulenza.',
    kindMissing: 'Scelga l’esito.',
    dateOutOfRange: 'Scelga una data tra la sua richiesta e oggi.',
    remove: 'Rimuovi l’esito',
  },
};
