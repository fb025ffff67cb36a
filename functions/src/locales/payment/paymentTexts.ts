import type { Language } from '../../../../src/utils/language';
import type { LetterKind } from '../../../../src/utils/prices';

interface PaymentTexts {
  letterNames: Record<LetterKind, string>;
  registeredMail: string;
  priorityMail: string;
  /** Reached after a payment and after the back button alike, so it claims no result. */
  returnPage: { title: string; message: string; button: string; hint: string };
}

export const paymentTexts: Record<Language, PaymentTexts> = {
  de: {
    letterNames: {
      request: 'Herabsetzungsbegehren',
      reminder: 'Erinnerungsschreiben',
      docRequest: 'Anforderung von Unterlagen',
      conciliation: 'Schlichtungsgesuch',
    },
    registeredMail: 'Einschreiben',
    priorityMail: 'A-Post',
    returnPage: {
      title: 'Weiter in der App',
      message:
        'Senkli zeigt Ihnen, ob die Zahlung eingegangen ist und wie es mit Ihrem Brief weitergeht.',
      button: 'Senkli öffnen',
      hint: 'Sie können dieses Fenster auch einfach schliessen.',
    },
  },
  fr: {
    letterNames: {
      request: 'Demande de baisse de loyer',
      reminder: 'Lettre de rappel',
      docRequest: 'Demande de justificatifs',
      conciliation: 'Requête de conciliation',
    },
    registeredMail: 'recommandé',
    priorityMail: 'courrier A',
    returnPage: {
      title: 'Continuez dans l’app',
      message: 'Senkli vous indique si le paiement a été reçu et où en est votre lettre.',
      button: 'Ouvrir Senkli',
      hint: 'Vous pouvez aussi simplement fermer cette fenêtre.',
    },
  },
  it: {
    letterNames: {
      request: 'Richiesta di riduzione della pigione',
      reminder: 'Lettera di sollecito',
      docRequest: 'Richiesta di documenti',
      conciliation: 'Istanza di conciliazione',
    },
    registeredMail: 'raccomandata',
    priorityMail: 'posta A',
    returnPage: {
      title: 'Continui nell’app',
      message: 'Senkli le indica se il pagamento è stato ricevuto e a che punto è la sua lettera.',
      button: 'Apri Senkli',
      hint: 'Può anche semplicemente chiudere questa finestra.',
    },
  },
  en: {
    letterNames: {
      request: 'Rent reduction request',
      reminder: 'Reminder letter',
      docRequest: 'Document request',
      conciliation: 'Conciliation application',
    },
    registeredMail: 'registered mail',
    priorityMail: 'priority mail',
    returnPage: {
      title: 'Continue in the app',
      message:
        'Senkli shows you whether the payment has arrived and what happens next with your letter.',
      button: 'Open Senkli',
      hint: 'You can also simply close this window.',
    },
  },
};
