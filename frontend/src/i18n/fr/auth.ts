import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Trouvez ce qui freine vos ventes, et corrigez-le',
  email: 'E-mail',
  emailPlaceholder: 'vous@example.com',
  emailInvalid: 'Saisissez une adresse e-mail valide.',
  password: 'Mot de passe',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  or: 'ou',
  continueWith: { apple: 'Continuer avec Apple', google: 'Continuer avec Google' },
  signIn: {
    submit: 'Se connecter',
    passwordRule: 'Saisissez votre mot de passe.',
    alternativeQuestion: 'Première visite ?',
    alternative: 'Créer un compte',
  },
  signUp: {
    title: 'Créez votre compte',
    submit: 'Créer le compte',
    passwordRule: 'Utilisez au moins {{count}} caractères.',
    alternativeQuestion: 'Déjà un compte ?',
    alternative: 'Se connecter',
  },
  reset: {
    link: 'Mot de passe oublié ?',
    title: 'Réinitialiser le mot de passe',
    explanation: 'Nous vous envoyons un lien pour en choisir un nouveau.',
    submit: 'Envoyer le lien',
    sent: 'Si un compte existe pour cette adresse, le lien est en route. Vérifiez aussi vos courriers indésirables.',
    back: 'Retour à la connexion',
  },
};
