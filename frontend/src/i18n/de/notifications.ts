import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Benachrichtigungen',
  types: {
    suppressed: {
      title: 'Ausgeblendete Angebote',
      description: 'Amazon verbirgt oder sperrt ein Angebot',
    },
    outOfStock: { title: 'Ausverkauft', description: 'Ein Topseller hat keinen Bestand mehr' },
    buyBoxLost: {
      title: 'Buy Box verloren',
      description: 'Ihr Angebot wird nicht mehr hervorgehoben',
    },
    rankDrop: { title: 'Suchbegriffe', description: 'Ein beobachteter Begriff fällt von Seite 1' },
    jobDone: { title: 'Beendete Aufgaben', description: 'Ein neues Ergebnis wartet auf Sie' },
    watchStatus: { title: 'Überwachung', description: 'Sie beginnt, endet oder ist unterbrochen' },
  },
  turnOn: 'Einschalten',
  turnOnLabel: 'Benachrichtigungen einschalten',
  reasons: {
    alerts: 'Lassen Sie sich benachrichtigen, wenn sich ein Angebot nicht mehr verkauft.',
    job: 'Lassen Sie sich benachrichtigen, sobald das Ergebnis fertig ist.',
    settings: 'Auf diesem Telefon sind Benachrichtigungen noch nicht eingeschaltet.',
  },
  denied:
    'Benachrichtigungen sind in den Einstellungen Ihres Telefons blockiert. Meldungen erscheinen weiterhin auf der Startseite.',
  quietHours: 'Ruhezeit',
  quietHoursDescription: 'Benachrichtigungen warten bis zum Ende der Ruhezeit',
  quietTimes: 'Beginn und Ende',
  quietStart: 'Beginn',
  quietEnd: 'Ende',
  timeZoneNote: 'Es gilt die Zeitzone Ihres Telefons: {{timeZone}}.',
  invalidTime: 'Geben Sie eine Uhrzeit wie 7, 7:30 oder 22:00 ein.',
  sameTime: 'Das Ende muss sich vom Beginn unterscheiden.',
};
