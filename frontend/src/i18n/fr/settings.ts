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
  lock: {
    group: 'Sécurité',
    title: 'Verrouillage',
    sensor: {
      available:
        'Demande votre empreinte ou votre visage au lancement et après une minute d’absence',
      notEnrolled: 'Ajoutez d’abord une empreinte ou un visage dans les réglages du téléphone',
      missing: 'Ce téléphone n’a pas de capteur d’empreinte ni de visage',
    },
    changePrompt: 'Confirmez pour modifier le verrouillage',
    unlockPrompt: 'Déverrouiller Shelfgrade',
    lockedTitle: 'Shelfgrade est verrouillé',
    lockedMessage: 'Utilisez votre empreinte, votre visage ou le code du téléphone.',
    unlock: 'Déverrouiller',
  },
  plan: {
    group: 'Formule',
    title: 'Votre formule',
    allFeatures: 'Toutes les fonctions sont incluses',
    names: { free: 'Gratuite', pro: 'Pro' },
    current: 'Vous avez la formule {{plan}}.',
    aiUse: 'Requêtes IA du jour',
    aiReset: 'Remise à zéro à minuit UTC',
    aiCount: '{{used, number}} sur {{limit, number}}',
    upgrade: 'Passer à {{plan}}',
    upgradeBenefit: '{{limit, number}} requêtes IA par jour',
    restore: 'Restaurer les achats',
  },
  deletion: {
    title: 'Supprimer le compte',
    question: 'Supprimer votre compte ?',
    explanation:
      'Vos audits, analyses, images, alertes, progrès et l’association à votre compte vendeur seront effacés définitivement. Vos fiches sur Amazon restent inchangées. Retirez ensuite Shelfgrade dans « Gérer vos applications » sur Seller Central.',
    platformNote: 'Vous devrez vous reconnecter une fois pour confirmer.',
    confirm: 'Supprimer définitivement',
  },
  about: {
    title: 'À propos de Shelfgrade',
    version: 'Version {{version}}',
    independence: {
      title: 'Indépendant d’Amazon',
      text: 'Shelfgrade n’est ni conçu ni approuvé par Amazon. Scores, frais et demande sont nos estimations datées, d’après les règles et les données d’Amazon. Rien ici n’est un conseil juridique ou fiscal.',
    },
    ai: {
      title: 'Notre usage de l’IA',
      text: 'Scores, alertes et montants suivent des règles fixes. Un modèle d’IA rédige les réécritures, les résumés et les réponses. Il reçoit pour cela le texte, la photo, l’enregistrement ou les chiffres nécessaires. Les enregistrements ne sont pas conservés. Les résultats de l’IA sont étiquetés, peuvent être faux et se signalent avec le drapeau. Rien ne change sur Amazon sans votre autorisation et votre confirmation.',
    },
    supportUrl: 'Aide et contact',
    privacyUrl: 'Politique de confidentialité',
    termsUrl: 'Conditions d’utilisation',
    licenses: 'Licences open source',
  },
};
