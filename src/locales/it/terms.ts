import type { Catalogue } from '../Catalogue';

export const terms: Catalogue['settings']['terms'] = {
  title: 'Condizioni',
  heading: 'Condizioni d’uso',
  sections: {
    service: {
      title: 'Che cosa fa Senkli',
      text: 'Senkli calcola una possibile riduzione della pigione in base ai suoi dati e alle cifre ufficiali, redige le lettere e, se lo ordina, le fa stampare e spedire. Lei agisce in nome proprio. Senkli è indipendente da ogni autorità e non la rappresenta.',
    },
    advice: {
      title: 'Nessuna consulenza legale',
      text: 'Il risultato è un calcolo, non una promessa. Il locatore può sollevare obiezioni che Senkli non conosce. Per un consiglio sul suo caso si rivolga all’autorità di conciliazione o a un’associazione di inquilini.',
    },
    prices: {
      title: 'Prezzi',
      text: 'La verifica e l’avviso sul tasso sono gratuiti. La richiesta costa da {{minPrice}} a {{maxPrice}} secondo il risparmio, ogni lettera successiva {{followUpPrice}}. La raccomandata costa {{registeredPrice}} in più. Vede il totale prima di pagare. Non c’è abbonamento.',
    },
    refunds: {
      title: 'Annullamento e rimborso',
      text: 'Può annullare una lettera pagata nel suo caso finché la tipografia può ancora fermarla. Rimborsiamo allora l’intero prezzo, come facciamo automaticamente se la lettera non può partire. Una lettera spedita non è rimborsata, nemmeno se torna indietro o se il locatore rifiuta.',
    },
    responsibility: {
      title: 'La sua parte',
      text: 'Controlli i dati e la lettera prima dell’invio. Ogni inquilino firma di persona. Il rispetto dei termini resta sua responsabilità: un promemoria può non comparire e la posta può tardare.',
    },
    liability: {
      title: 'Responsabilità e diritto',
      text: 'Rispondiamo di dolo e colpa grave. Ogni altra responsabilità è limitata al prezzo pagato, nella misura consentita dalla legge. Si applica il diritto svizzero.',
    },
  },
  operator: 'Fornitore',
};
