export const wizardParties = {
  parties: {
    title: 'Chi scrive a chi',
    tenants: 'Inquilini',
    tenantsHint: 'Tutte le persone indicate come inquilini nel contratto. Ognuna firma.',
    firstTenant: 'Il suo nome e cognome',
    otherTenant: 'Nome e cognome, inquilino {{number}}',
    addTenant: 'Aggiungi un inquilino',
    removeTenant: 'Rimuovi l’inquilino {{number}}',
    nameErrors: {
      missing: 'Inserisca nome e cognome.',
      tooShort: 'Un nome ha almeno {{minLength}} caratteri.',
      tooLong: 'Un nome può avere al massimo {{maxLength}} caratteri.',
    },
    rentalAddress: 'Abitazione locata',
    hasReturnAddress: 'Ricevo la posta a un altro indirizzo',
    returnAddress: 'Indirizzo del mittente',
    recipient: 'Chi figura nel contratto?',
    recipientKinds: {
      landlord: 'Un locatore',
      propertyManager: 'Un’amministrazione',
      both: 'Entrambi',
    },
    landlord: 'Locatore',
    propertyManager: 'Amministrazione',
    receivesLetter: 'Riceve la sua lettera.',
    addressRejected:
      'Il nostro partner postale non ha potuto usare questo indirizzo. Lo confronti con il contratto e lo corregga.',
    namedOnly:
      'È menzionato nella lettera. Se il contratto non ne indica l’indirizzo, scelga solo l’amministrazione.',
    letterLanguage: 'Lingua della lettera',
    letterLanguageHint:
      'Preselezionata in base al suo NPA. Prima dell’invio potrà leggere una traduzione.',
  },
  address: {
    name: 'Nome o ditta',
    street: 'Via',
    houseNo: 'N.',
    postcode: 'NPA',
    city: 'Località',
    careOf: 'c/o',
    poBox: 'Casella postale',
    addExtras: 'Aggiungi c/o o casella postale',
    confirmTown: 'NPA e località sono corretti',
    errors: {
      nameMissing: 'Inserisca il nome.',
      streetMissing: 'Inserisca la via.',
      postcodeMissing: 'Inserisca l’NPA.',
      postcodeMalformed: 'Un NPA svizzero ha quattro cifre, ad esempio 6900.',
      liechtenstein:
        'Questo NPA si trova nel Liechtenstein. Senkli vale solo per le abitazioni in Svizzera.',
      cityMissing: 'Inserisca la località.',
      unknownPostcode:
        'Questo NPA non figura nell’elenco ufficiale, il che è normale per caselle postali e grandi aziende. Lo controlli e confermi.',
      townMismatch: 'Questa località non corrisponde all’NPA. Corregga uno dei due o confermi.',
      tooLong: 'Usi al massimo {{maxLength}} caratteri.',
      exceedsWindow:
        'Questo indirizzo è troppo lungo per la finestra della busta. Abbrevi il nome o tolga una riga.',
    },
  },
  local: {
    datesTitle: 'Per quando è disdicibile il contratto?',
    customaryHint:
      'Prevalgono le scadenze del contratto. Se non ne indica, vale l’uso locale. Il nostro elenco non è ufficiale.',
    noCustomHint:
      'Qui non conosciamo scadenze d’uso: consulti il contratto. Senza scadenze pattuite né uso locale, è disdicibile ogni tre mesi dall’inizio.',
    customary: 'Uso locale: {{town}}',
    leaseDates: 'Altre scadenze o termine più lungo',
    costsTitle: 'Quale forfait per i costi applicare?',
    costsHint:
      'L’autorità di conciliazione lucernese non ammette forfait nei tre anni dall’ultima fissazione, poi di solito lo {{rate}}\u00a0% all’anno.',
    costChoices: {
      lucerne: 'Prassi lucernese: {{rate}}\u00a0% all’anno',
      default: 'Mantieni {{rate}}\u00a0% all’anno',
    },
    saving: 'Risparmia {{amount}} al mese',
    errors: {
      datesAnswerMissing: 'Scelga per quando è disdicibile il contratto.',
      monthsMissing: 'Scelga almeno un mese di disdetta.',
      costsAnswerMissing: 'Scelga quale forfait per i costi applicare.',
    },
    changed: {
      title: 'Il risultato è cambiato',
      text: 'Le sue risposte cambiano ciò che chiede la lettera. La firmerà con questi valori.',
      previous: 'Prima: {{value}}',
      sendBy: 'Ultimo invio',
      price: 'Prezzo della lettera',
      submit: 'Vai alla firma',
    },
  },
};
