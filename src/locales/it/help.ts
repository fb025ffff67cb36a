import type { Catalogue } from '../Catalogue';

export const help: Catalogue['settings']['help'] = {
  title: 'Aiuto',
  heading: 'Domande frequenti',
  disclaimer: 'Informazioni generali, non una consulenza legale.',
  questions: {
    eviction: {
      question: 'Posso ricevere la disdetta per questo?',
      answer:
        'La legge la protegge da una disdetta data perché chiede in buona fede una pigione più bassa. Se la riceve comunque, deve contestarla entro 30 giorni presso l’autorità di conciliazione. Altrimenti è valida.',
    },
    retroactive: {
      question: 'La riduzione è retroattiva?',
      answer:
        'No. Vale dalla prossima scadenza utile, e la sua lettera deve arrivare prima che inizi il termine di disdetta. Nessuno rimborsa i mesi precedenti: conviene quindi scrivere presto.',
    },
    keepPaying: {
      question: 'Continuo a pagare la vecchia pigione?',
      answer:
        'Sì, per intero, finché la riduzione non è concordata o decisa. Se riduce la pigione di sua iniziativa, rischia la disdetta per mora. Può chiedere la restituzione di quanto pagato in eccesso dalla data concordata.',
    },
    policyRate: {
      question: 'Tasso di riferimento o tasso guida?',
      answer:
        'Per la pigione conta solo il tasso di riferimento. L’Ufficio federale delle abitazioni lo pubblica quattro volte l’anno, in base alla media di tutte le ipoteche. Un taglio del tasso guida della Banca nazionale, da solo, non dà alcun diritto.',
    },
    coTenant: {
      question: 'E se un coinquilino ha traslocato?',
      answer:
        'Tutte le persone indicate nel contratto devono firmare, anche dopo il trasloco. Ciò cessa solo se il contratto è modificato con il consenso del locatore. Se qualcuno non vuole firmare, chieda consiglio prima dell’invio. In conciliazione può indicare quella persona come ulteriore controparte.',
    },
    refusal: {
      question: 'E se il locatore rifiuta o non risponde?',
      answer:
        'Il locatore ha 30 giorni per rispondere. Dopo un rifiuto, un’offerta parziale o il silenzio, lei ha 30 giorni per chiedere la conciliazione, che è gratuita. Il suo caso indica l’ultimo giorno.',
    },
    newPhone: {
      question: 'E se cambio telefono?',
      answer:
        'I suoi casi esistono solo su questo telefono e nessun backup li ripristina. Esporti i dati nelle impostazioni per conservare le lettere. Sul nuovo telefono può inserire una richiesta già spedita per seguirne i termini.',
    },
  },
};
