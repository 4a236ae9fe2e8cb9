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
};
