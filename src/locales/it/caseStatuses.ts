import type { Catalogue } from '../Catalogue';

export const caseStatuses: Catalogue['cases']['statuses'] = {
  draft: {
    badge: 'Non ancora inviata',
    nextStep: 'Tocca a Lei. Completi la lettera: noi la stampiamo e la spediamo.',
  },
  noClaim: {
    badge: 'Per ora nessun diritto',
    nextStep:
      'I Suoi dati restano salvati. Se un tasso più basso Le darà diritto a una riduzione, lo vedrà qui.',
  },
  paymentPending: {
    badge: 'Pagamento in sospeso',
    nextStep: 'Tocca a Lei: completi il pagamento.',
  },
  failed: {
    badge: 'Invio non riuscito',
    nextStep: 'Tocca a Lei: la invii di nuovo.',
  },
  cancelled: {
    badge: 'Invio annullato',
    nextStep: 'Può modificarla e inviarla di nuovo.',
  },
  returnedWrongAddress: {
    badge: 'Indirizzo errato',
    nextStep: 'Tocca a Lei: invii una nuova richiesta.',
  },
  queued: {
    badge: 'In attesa di stampa',
    nextStep: 'Tocca al nostro partner postale.',
  },
  handedOver: {
    badge: 'Affidata alla Posta',
    nextStep: 'Tocca alla Posta. I 30 giorni del locatore decorrono dal recapito.',
  },
  awaitingResponse: {
    badge: 'In attesa di risposta',
    nextStep: 'Tocca al locatore. Registri subito ogni risposta: può accorciare il Suo termine.',
  },
  returnedNotCollected: {
    badge: 'Non ritirata',
    nextStep: 'Tocca al locatore.',
  },
  returnedUnknown: {
    badge: 'Ritornata',
    nextStep: 'Tocca a Lei: controlli l’indirizzo.',
  },
  noAnswer: {
    badge: 'Ancora nessuna risposta',
    nextStep:
      'Tocca a Lei. Il termine di risposta è scaduto. Chieda la conciliazione in tempo, altrimenti questa richiesta decade.',
  },
  partial: {
    badge: 'Accettata in parte',
    nextStep:
      'Tocca a Lei. Accetti l’offerta, oppure chieda in tempo la conciliazione per il resto.',
  },
  refused: {
    badge: 'Respinta',
    nextStep: 'Tocca a Lei. Chieda la conciliazione in tempo, altrimenti questa richiesta decade.',
  },
  filingLate: {
    badge: 'Forse ancora in tempo',
    nextStep:
      'La data sicura è passata, ma il termine legale può scadere qualche giorno dopo. Stampi l’istanza di conciliazione, la firmi e la spedisca oggi.',
  },
  filingMissed: {
    badge: 'Termine scaduto',
    nextStep: 'È decaduta solo questa richiesta. Può inviarne una nuova per la prossima scadenza.',
  },
  filingQueued: {
    badge: 'Istanza in attesa di stampa',
    nextStep:
      'Tocca al nostro partner postale. L’istanza vale appena la Posta la riceve. La avviseremo.',
  },
  filed: {
    badge: 'Istanza presentata',
    nextStep: 'Tocca all’autorità, che convoca entrambe le parti a un’udienza.',
  },
  hearingScheduled: {
    badge: 'Udienza fissata',
    nextStep: 'Tocca a Lei. Si presenti di persona, con il contratto e tutte le lettere.',
  },
  awaitingOutcome: {
    badge: 'Udienza conclusa',
    nextStep:
      'Registri l’esito. Legga anche la lettera dell’autorità: può fissare un termine breve.',
  },
  accepted: {
    badge: 'Accettata',
    nextStep:
      'Conservi la risposta con il contratto. La prossima verifica partirà da questa pigione.',
  },
  agreement: {
    badge: 'Accordo raggiunto',
    nextStep:
      'Conservi l’accordo con il contratto. La prossima verifica partirà da questa pigione.',
  },
  noAgreement: {
    badge: 'Nessun accordo',
    nextStep:
      'Tocca a Lei. La lettera dell’autorità indica le Sue possibilità e un termine breve. Chieda subito una consulenza se vuole proseguire.',
  },
  withdrawn: {
    badge: 'Ritirata',
    nextStep: 'Questa richiesta è conclusa. La pigione resta invariata.',
  },
  replaced: {
    badge: 'Sostituita',
    nextStep: 'Ha iniziato una nuova richiesta. Questo caso conserva le lettere precedenti.',
  },
  closed: {
    badge: 'Caso chiuso',
    nextStep: 'Non riceve promemoria per questo caso. Le lettere restano su questo telefono.',
  },
};
