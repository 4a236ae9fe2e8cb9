import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  appearance: 'Apparence',
  language: 'Langue',
  theme: 'Thème',
  themes: {
    system: { label: 'Automatique', description: 'Suit votre téléphone' },
    light: { label: 'Clair', description: 'Toujours clair' },
    dark: { label: 'Sombre', description: 'Toujours sombre' },
  },
  account: 'Compte',
  signOut: 'Se déconnecter',
  signOutQuestion: 'Se déconnecter de ce téléphone ?',
  signOutExplanation:
    'Les brouillons en cours sur ce téléphone sont effacés et les notifications s’arrêtent. Tout le reste demeure dans votre compte.',
};
