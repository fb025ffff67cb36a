import type { Catalogue } from '../Catalogue';

export const notifications: Catalogue['notifications'] = {
  categories: {
    letters: 'Lettere',
    deadlines: 'Termini',
    rateAlert: 'Avviso sul tasso',
  },
  hint: 'Consenta le notifiche nel prossimo passaggio per seguire l’invio e non perdere alcun termine.',
  banner: {
    title: 'Le notifiche sono disattivate',
    text: 'Senkli non può informarLa sulla lettera né ricordarLe i termini.',
  },
  enable: {
    allow: 'Consenti le notifiche',
    openSettings: 'Apri le impostazioni',
  },
  rateAlert: {
    title: 'Avviso sul tasso',
    off: 'Notifica gratuita quando il tasso scende',
    active: 'Attivo. La avviseremo quando il tasso scende',
    blocked: 'Parte appena consente le notifiche',
    pending: 'Non ancora attivo: nessuna connessione',
  },
  fileAgain: {
    title: 'Può fare una nuova richiesta',
    text: 'Il tasso di riferimento è sceso: ora è {{rate}}.',
    saving: '{{amount}} in meno al mese',
    includesOpenRequest: 'inclusa la richiesta in corso',
    lease: 'Pigione netta {{amount}}',
    checkHint: 'La verifica gratuita mostra se ne ha diritto.',
    dismiss: 'Nascondi questo messaggio',
  },
  calendar: {
    title: 'Aggiungi al calendario',
    subtitle: 'Come file. Se il calendario non è tra le opzioni, se lo invii per e-mail.',
    fileName: 'Senkli-termini',
    responseDeadline: {
      title: 'Termine di risposta del locatore',
      text: 'Ultimo giorno del locatore per rispondere alla Sua richiesta di riduzione.',
    },
    filingDeadline: {
      title: 'Ultimo giorno per la conciliazione',
      text: 'Senza accordo, l’istanza di conciliazione va consegnata alla Posta entro questo giorno.',
    },
    hearing: {
      title: 'Udienza di conciliazione',
      text: 'Deve comparire di persona. Ora e luogo sono indicati nella citazione.',
    },
    earlierIfAnswered: 'Se il locatore risponde, il termine può scadere prima.',
    provisional: 'Questa data è provvisoria. Senkli mostra quella aggiornata.',
  },
  reminders: {
    sendBy: {
      title: 'La Sua richiesta non è ancora partita',
      text: 'Ultimo giorno per inviarla: {{date}}. Altrimenti la pigione scenderà più tardi.',
    },
    answerQuestion: {
      title: 'Il locatore ha risposto?',
      text: 'Se sì, registri la risposta in Senkli. Un rifiuto accorcia il Suo termine.',
    },
    noAnswer: {
      title: 'Nessuna risposta dopo 30 giorni?',
      text: 'Termine per il locatore: {{date}}. Ora può inviare un sollecito.',
    },
    filing: {
      title: 'Termine per la conciliazione: {{date}}',
      text: 'Ancora nessun accordo? L’istanza va consegnata alla Posta entro tale data, altrimenti questa richiesta decade.',
    },
    lastFilingDay: {
      title: 'Ultimo giorno per la conciliazione',
      text: 'Ancora nessun accordo? Stampi l’istanza e la porti oggi stesso alla Posta.',
    },
    hearing: {
      title: 'La Sua udienza è domani',
      text: 'Si presenti di persona e porti il contratto e le lettere.',
    },
  },
  provisionalReminders: {
    title: 'Controlli la Sua richiesta di riduzione',
    answerQuestion: 'Se è stata spedita: il locatore ha risposto? Registri la risposta in Senkli.',
    noAnswer: 'Se è stata spedita e non ha ricevuto risposta, ora può inviare un sollecito.',
    filing:
      'Se è stata spedita e non c’è un accordo, presenti l’istanza di conciliazione. Termine: {{date}}.',
    lastFilingDay:
      'Se è stata spedita e non c’è un accordo, spedisca oggi l’istanza di conciliazione.',
  },
};
