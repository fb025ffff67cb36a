import { help } from './help';
import { privacy } from './privacy';
import { terms } from './terms';

export const settings = {
  title: 'Settings',
  groups: {
    notifications: 'Notifications',
    general: 'General',
    data: 'Your data',
    about: 'About Senkli',
  },
  permission: {
    title: 'Permission',
    granted: 'Notifications are allowed',
    denied: 'Off. Allow them in your phone’s settings.',
    undetermined: 'Not asked yet. Tap to allow.',
  },
  rate: {
    title: 'Check the rate again',
    status: '{{rate}}, as of {{date}}',
  },
  language: {
    title: 'Language',
    system: 'Same as the phone',
    hint: 'You choose the language of each letter separately.',
  },
  exportData: {
    title: 'Export my data',
    subtitle: 'Cases, letters and photos as a ZIP file',
    nothing: 'You have no case to export yet.',
    incomplete_one: 'One item could not be read and is missing from the export.',
    incomplete_other: '{{count}} items could not be read and are missing from the export.',
  },
  deleteData: {
    title: 'Delete all data',
    question: 'Delete all data?',
    text: 'This deletes all cases, signatures, letters, photos, reminders and the rate alert. It cannot be undone.',
    queuedTitle_one: 'A paid letter will still be sent',
    queuedTitle_other: '{{count}} paid letters will still be sent',
    queuedText:
      'You can no longer track or cancel anything afterwards. To stop a letter, cancel it in its case first.',
    pendingPayment: 'A payment is still open. If it goes through, the letter will be sent.',
    openRefund: 'Your refund will still be paid.',
    openDeadlines: 'Your deadlines keep running, but Senkli will no longer remind you.',
    server:
      'Your notification entry on our server is deleted too. If you are offline, this happens when you next open Senkli online.',
    confirm: 'Delete everything',
    failed: 'Not everything could be deleted. Try again.',
    done: 'All data has been deleted.',
  },
  sources: 'Sources',
  contact: 'Contact',
  version: 'Senkli, version {{version}}',
  crash: {
    title: 'Something went wrong',
    text: 'Your cases and letters are safe, and paid letters still go out. If this happens again, write to us.',
    restart: 'Back to the start',
  },
  help,
  privacy,
  terms,
} as const;
