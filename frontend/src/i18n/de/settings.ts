import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  appearance: 'Darstellung',
  language: 'Sprache',
  theme: 'Design',
  themes: {
    system: { label: 'Automatisch', description: 'Folgt Ihrem Smartphone' },
    light: { label: 'Hell', description: 'Immer hell' },
    dark: { label: 'Dunkel', description: 'Immer dunkel' },
  },
  account: 'Konto',
  signOut: 'Abmelden',
  signOutQuestion: 'Auf diesem Gerät abmelden?',
  signOutExplanation:
    'Unfertige Entwürfe auf diesem Gerät werden gelöscht und Benachrichtigungen enden. Alles andere bleibt in Ihrem Konto.',
  lock: {
    group: 'Sicherheit',
    title: 'App-Sperre',
    sensor: {
      available:
        'Fragt beim Start und nach einer Minute Abwesenheit nach Fingerabdruck oder Gesicht',
      notEnrolled: 'Richten Sie zuerst Fingerabdruck oder Gesicht in den Geräteeinstellungen ein',
      missing: 'Dieses Gerät hat keinen Sensor für Fingerabdruck oder Gesicht',
    },
    changePrompt: 'Änderung der App-Sperre bestätigen',
    unlockPrompt: 'Shelfgrade entsperren',
    lockedTitle: 'Shelfgrade ist gesperrt',
    lockedMessage: 'Nutzen Sie Fingerabdruck, Gesicht oder den Gerätecode.',
    unlock: 'Entsperren',
  },
  plan: {
    group: 'Tarif',
    title: 'Ihr Tarif',
    allFeatures: 'Alle Funktionen sind enthalten',
    names: { free: 'Gratis', pro: 'Pro' },
    current: 'Sie nutzen den Tarif {{plan}}.',
    aiUse: 'KI-Anfragen heute',
    aiReset: 'Neu ab Mitternacht (UTC)',
    aiCount: '{{used, number}} von {{limit, number}}',
    upgrade: 'Zu {{plan}} wechseln',
    upgradeBenefit: '{{limit, number}} KI-Anfragen pro Tag',
    restore: 'Käufe wiederherstellen',
  },
  deletion: {
    title: 'Konto löschen',
    question: 'Ihr Konto löschen?',
    explanation:
      'Ihre Prüfungen, Analysen, Bilder, Meldungen, Fortschritte und die Verknüpfung mit dem Verkäuferkonto werden unwiderruflich gelöscht. Ihre Listings bei Amazon bleiben unverändert. Entfernen Sie Shelfgrade danach in Seller Central unter „Apps verwalten“.',
    platformNote: 'Zur Bestätigung melden Sie sich noch einmal an.',
    confirm: 'Endgültig löschen',
  },
  about: {
    title: 'Über Shelfgrade',
    version: 'Version {{version}}',
    independence: {
      title: 'Unabhängig von Amazon',
      text: 'Shelfgrade stammt nicht von Amazon und wird nicht von Amazon empfohlen. Punktzahlen, Gebühren und Nachfrage sind unsere datierten Schätzungen aus Amazons Regeln und Daten. Nichts davon ist Rechts- oder Steuerberatung.',
    },
    ai: {
      title: 'So nutzen wir KI',
      text: 'Punktzahlen, Meldungen und Beträge folgen festen Regeln. Ein KI-Modell schreibt Neufassungen, Zusammenfassungen und Antworten. Dafür erhält es die Texte, Fotos, Aufnahmen oder Zahlen, die die Aufgabe braucht. Aufnahmen werden nicht gespeichert. KI-Ergebnisse sind gekennzeichnet, können falsch sein und lassen sich über die Flagge melden. Bei Amazon ändert sich nur etwas, wenn Sie es erlauben und bestätigen.',
    },
    supportUrl: 'Hilfe und Kontakt',
    privacyUrl: 'Datenschutzerklärung',
    termsUrl: 'Nutzungsbedingungen',
    licenses: 'Open-Source-Lizenzen',
  },
};
