import type { contentRules as english } from '../../en/auditRules/contentRules';

export const contentRules: typeof english = {
  descriptionMissing: {
    label: 'Description absente',
    headline: 'La description est vide',
    reason:
      'La recherche et l’IA d’achat d’Amazon la lisent, même si du contenu A+ la remplace sur la page.',
    fix: 'Rédigez quelques courts paragraphes sur l’usage, les matières, les dimensions et l’entretien.',
  },
  descriptionTooShort: {
    label: 'Description courte',
    headline_one: 'La description ne compte que {{count}} caractère',
    headline_other: 'La description ne compte que {{count}} caractères',
    reason: 'Sous {{limit}} caractères, la plupart des questions restent sans réponse.',
    fix: 'Ajoutez le public visé, le mode d’emploi, les dimensions et l’entretien.',
  },
  descriptionTooLong: {
    label: 'Description longue',
    headline_one: 'La description a {{count}} caractère de trop',
    headline_other: 'La description a {{count}} caractères de trop',
    reason: 'La plupart des types de produits en acceptent {{limit}}.',
    fix: 'Retirez ce que les puces disent déjà.',
  },
  descriptionRepeats: {
    label: 'Description copiée',
    headline: 'La description répète le titre ou les puces',
    reason: 'Une copie ne répond à aucune nouvelle question et n’ajoute aucun mot-clé.',
    fix: 'Utilisez-la pour le mode d’emploi, les dimensions, l’entretien et le contenu de la boîte.',
  },
  html: {
    label: 'Code HTML',
    headline: '« {{quote}} » est du code HTML',
    reason: 'Amazon n’autorise aucun HTML, sauf les sauts de ligne dans la description.',
    fix: 'Supprimez le code et gardez le texte.',
  },
  emoji: {
    label: 'Émojis',
    headline: 'Les émojis et symboles sont interdits',
    reason: 'Amazon peut retirer ou réécrire un texte qui en contient.',
    fix: 'Supprimez-les.',
  },
  styledCharacters: {
    label: 'Caractères stylisés',
    headline: 'Lettres ou crochets stylisés',
    reason: 'La recherche et les lecteurs d’écran risquent de ne pas les lire comme du texte.',
    fix: 'Utilisez des lettres ordinaires, et un deux-points après un intitulé.',
  },
  allCaps: {
    label: 'Majuscules',
    headline: 'Des mots sont tout en majuscules',
    reason:
      'Amazon interdit le texte en majuscules, intitulés compris. Les sigles et votre marque sont admis.',
    fix: 'Utilisez la casse ordinaire.',
  },
  wrongLanguage: {
    label: 'Mauvaise langue',
    headline: 'Le texte n’est pas dans la langue du site de vente',
    reason: 'Amazon exige la langue locale, dans laquelle les clients cherchent.',
    fix: 'Traduisez-le avec les mots qu’emploient les clients du pays.',
  },
  contactDetails: {
    label: 'Coordonnées',
    headline: 'Les coordonnées sont interdites',
    reason: 'Amazon interdit les numéros de téléphone et adresses e-mail sur la page produit.',
    fix: 'Supprimez-les. Les acheteurs vous joignent par la messagerie d’Amazon.',
  },
  externalLink: {
    label: 'Adresse web',
    headline: '« {{quote}} » est une adresse web',
    reason: 'Amazon interdit les liens sur la page produit.',
    fix: 'Supprimez cette adresse.',
  },
  priceMention: {
    label: 'Prix dans le texte',
    headline: '« {{quote}} » est un prix',
    reason: 'Les prix changent, Amazon les interdit donc dans le texte de la fiche.',
    fix: 'Supprimez le montant.',
  },
  availabilityMention: {
    label: 'Stock ou livraison',
    headline: '« {{quote}} » concerne le stock ou la livraison',
    reason: 'Amazon affiche lui-même la disponibilité et l’interdit dans le texte de la fiche.',
    fix: 'Supprimez cette mention.',
  },
  testimonial: {
    label: 'Témoignage',
    headline: '« {{quote}} » cite des clients',
    reason: 'Amazon interdit les témoignages et les notes dans le texte de la fiche.',
    fix: 'Citez plutôt la caractéristique que les clients apprécient.',
  },
  reviewRequest: {
    label: 'Demande d’avis',
    headline: '« {{quote}} » sollicite un avis',
    reason: 'Amazon interdit les demandes d’avis dans une fiche.',
    fix: 'Supprimez-la et utilisez « Demander un avis » dans Seller Central.',
  },
};
