import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Finden und beheben, was Sie Umsatz kostet',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.com',
  emailInvalid: 'Geben Sie eine gültige E-Mail-Adresse ein.',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  or: 'oder',
  continueWith: { apple: 'Mit Apple fortfahren', google: 'Weiter mit Google' },
  signIn: {
    submit: 'Anmelden',
    passwordRule: 'Geben Sie Ihr Passwort ein.',
    alternativeQuestion: 'Neu hier?',
    alternative: 'Konto erstellen',
  },
  signUp: {
    title: 'Ihr neues Konto',
    submit: 'Konto erstellen',
    passwordRule: 'Verwenden Sie mindestens {{count}} Zeichen.',
    alternativeQuestion: 'Schon registriert?',
    alternative: 'Anmelden',
  },
  reset: {
    link: 'Passwort vergessen?',
    title: 'Passwort zurücksetzen',
    explanation: 'Wir senden Ihnen einen Link, mit dem Sie ein neues wählen.',
    submit: 'Link senden',
    sent: 'Falls es zu dieser Adresse ein Konto gibt, ist der Link unterwegs. Sehen Sie auch im Spam-Ordner nach.',
    back: 'Zurück zur Anmeldung',
  },
};
