import type { Catalogue } from '../Catalogue';

export const privacy: Catalogue['settings']['privacy'] = {
  title: 'Protezione dei dati',
  heading: 'I suoi casi restano su questo telefono',
  introduction:
    'Sono salvati in forma cifrata. Non ci sono account, pubblicità né tracciamento. Solo quanto segue lascia il telefono.',
  labels: { data: 'Che cosa', recipient: 'A chi', retention: 'Per quanto tempo' },
  transfers: {
    connection: {
      title: 'Quando l’app è online',
      data: 'Il suo indirizzo IP e un identificativo casuale dell’app, ad esempio per caricare i dati ufficiali.',
      recipient: 'Al nostro server, ospitato da Google Cloud a Zurigo.',
      retention: 'L’indirizzo IP resta 30 giorni nei registri del server.',
    },
    letter: {
      title: 'Quando invia una lettera',
      data: 'Il PDF, con nomi, indirizzi, pigione, firme e foto allegate, e gli indirizzi per la busta. Sono trasmessi poco prima del pagamento.',
      recipient:
        'A Pingen, il servizio svizzero che stampa la lettera e la consegna alla posta. Il PDF passa dal nostro server senza esservi salvato.',
      retention:
        'Pingen conserva il PDF fino a 12 mesi e gli indirizzi fino a 18. Vi facciamo eliminare una lettera non pagata. Il nostro server conserva gli indirizzi solo per le raccomandate, finché la lettera va in stampa o viene eliminata.',
    },
    order: {
      title: 'Per seguire il suo ordine',
      data: 'Tipo di lettera, prezzo, lingua, stato, date e numero d’invio, sotto una forma codificata dell’identificativo dell’app. Il risparmio mensile determina il prezzo e non viene salvato.',
      recipient: 'Al nostro server.',
      retention:
        '{{paidOrder}} giorni dalla conclusione dell’ordine, o {{unpaidOrder}} giorni se non è stato pagato. Il solo numero d’ordine resta {{liveOrderReference}} giorni.',
    },
    payment: {
      title: 'Quando paga',
      data: 'L’indirizzo e-mail e i dati della carta o di TWINT che inserisce nella pagina di pagamento, l’importo e il numero d’ordine.',
      recipient:
        'A Stripe, il servizio di pagamento, che tratta dati anche all’estero, tra l’altro negli Stati Uniti. Lì vediamo il pagamento e il suo indirizzo e-mail, mai il numero completo della carta.',
      retention:
        'I documenti contabili vanno conservati dieci anni. Per ciò che conserva Stripe vale la sua informativa sulla protezione dei dati.',
    },
    push: {
      title: 'Con l’avviso sul tasso o le novità sulle lettere',
      data: 'L’indirizzo push del telefono, la sua lingua e lo stato dell’avviso sul tasso. I messaggi non contengono nomi né indirizzi. I promemoria dei termini sono creati sul telefono.',
      recipient:
        'Al nostro server e ad Apple o Google, che recapitano i messaggi, anche attraverso gli Stati Uniti.',
      retention:
        'Con l’avviso sul tasso, finché lo disattiva o l’indirizzo push scade. Senza, fino a {{installationWithoutAlert}} giorni dall’ultimo aggiornamento. «Elimina tutti i dati» rimuove l’iscrizione.',
    },
  },
  rights: {
    title: 'I suoi diritti',
    text: 'Può esportare o eliminare i dati di questo telefono nelle impostazioni. Per il resto, ci chieda l’accesso, la rettifica o la cancellazione indicando il riferimento dell’ordine. Può anche rivolgersi all’Incaricato federale della protezione dei dati e della trasparenza.',
  },
  operator: 'Titolare del trattamento',
};
