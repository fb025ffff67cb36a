import type { Catalogue } from '../Catalogue';
import { help } from './help';
import { privacy } from './privacy';
import { terms } from './terms';

export const settings: Catalogue['settings'] = {
  title: 'Einstellungen',
  groups: {
    notifications: 'Mitteilungen',
    general: 'Allgemein',
    data: 'Ihre Daten',
    about: 'Über Senkli',
  },
  permission: {
    title: 'Erlaubnis',
    granted: 'Mitteilungen sind erlaubt',
    denied: 'Aus. Erlauben Sie sie in den Einstellungen des Telefons.',
    undetermined: 'Noch offen. Zum Erlauben tippen.',
  },
  rate: {
    title: 'Zinssatz neu prüfen',
    status: '{{rate}}, Stand {{date}}',
  },
  language: {
    title: 'Sprache',
    system: 'Wie das Telefon',
    hint: 'Die Sprache der Briefe wählen Sie separat.',
  },
  exportData: {
    title: 'Daten exportieren',
    subtitle: 'Fälle, Briefe und Fotos als ZIP',
    nothing: 'Sie haben noch keinen Fall zum Exportieren.',
    incomplete_one: 'Ein Element war nicht lesbar und fehlt im Export.',
    incomplete_other: '{{count}} Elemente waren nicht lesbar und fehlen im Export.',
  },
  deleteData: {
    title: 'Alle Daten löschen',
    question: 'Alle Daten löschen?',
    text: 'Alle Fälle, Unterschriften, Briefe, Fotos, Erinnerungen und der Zinsalarm werden gelöscht. Das lässt sich nicht rückgängig machen.',
    queuedTitle_one: 'Ein bezahlter Brief wird trotzdem versandt',
    queuedTitle_other: '{{count}} bezahlte Briefe werden trotzdem versandt',
    queuedText:
      'Danach können Sie nichts mehr verfolgen oder stornieren. Um einen Brief zu stoppen, stornieren Sie ihn zuerst im zugehörigen Fall.',
    pendingPayment: 'Eine Zahlung ist noch offen. Kommt sie zustande, wird der Brief versandt.',
    openRefund: 'Ihre Rückerstattung wird trotzdem ausbezahlt.',
    openDeadlines: 'Ihre Fristen laufen weiter, aber Senkli erinnert Sie nicht mehr daran.',
    server:
      'Auch Ihr Eintrag für Mitteilungen auf unserem Server wird gelöscht. Sind Sie offline, geschieht das, sobald Sie Senkli wieder online öffnen.',
    confirm: 'Alles löschen',
    failed: 'Nicht alles liess sich löschen. Versuchen Sie es erneut.',
    done: 'Alle Daten wurden gelöscht.',
  },
  sources: 'Quellen',
  contact: 'Kontakt',
  version: 'Senkli, Version {{version}}',
  crash: {
    title: 'Etwas ist schiefgelaufen',
    text: 'Ihre Fälle und Briefe sind sicher, und bezahlte Briefe werden versandt. Passiert das wieder, schreiben Sie uns.',
    restart: 'Zurück zum Start',
  },
  help,
  privacy,
  terms,
};
