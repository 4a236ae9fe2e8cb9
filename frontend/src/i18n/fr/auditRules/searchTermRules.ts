import type { searchTermRules as english } from '../../en/auditRules/searchTermRules';

export const searchTermRules: typeof english = {
  missingTerms: {
    label: 'Mots-clés manquants',
    headline_one: 'Il manque {{count}} mot-clé courant',
    headline_other: 'Il manque {{count}} mots-clés courants',
    reason: 'Des fiches similaires emploient des mots absents de la vôtre : {{words}}.',
    fix: 'Ajoutez ceux qui décrivent votre produit aux puces ou aux mots-clés cachés.',
  },
  searchTermsEmpty: {
    label: 'Aucun mot-clé caché',
    headline: 'Les mots-clés cachés sont vides',
    reason: 'Ces {{limit}} octets permettent de vous trouver avec des mots absents de la page.',
    fix: 'Ajoutez des synonymes et d’autres noms du produit, séparés par des espaces.',
  },
  searchTermsTooLong: {
    label: 'Mots-clés trop longs',
    headline_one: 'Les mots-clés ont {{count}} octet de trop',
    headline_other: 'Les mots-clés ont {{count}} octets de trop',
    reason:
      'Au-delà de {{limit}} octets, Amazon n’en indexe aucun. Les lettres accentuées comptent double.',
    fix: 'Retirez d’abord les doublons et les mots du titre, puis les termes les moins utiles.',
  },
  searchTermsBrand: {
    label: 'Marque ou ASIN en mot-clé',
    headline: '« {{quote}} » est interdit dans les mots-clés',
    reason:
      'Amazon interdit ici les ASIN et les marques, y compris la vôtre, et peut retirer l’offre de la recherche.',
    fix: 'Supprimez ce terme.',
  },
  searchTermsProhibited: {
    label: 'Mot-clé interdit',
    headline: '« {{quote}} » est un mot-clé interdit',
    reason:
      'Amazon interdit ici les mots temporaires (nouveau), subjectifs (meilleur) ou injurieux.',
    fix: 'Supprimez ce terme.',
  },
  searchTermsRedundant: {
    label: 'Mots-clés superflus',
    headline_one: '{{count}} mot-clé gaspille des octets',
    headline_other: '{{count}} mots-clés gaspillent des octets',
    reason: 'Doublons, pluriels, mots vides et mots du titre n’apportent rien : {{words}}.',
    fix: 'Remplacez-les par des synonymes.',
  },
  searchTermsFormat: {
    label: 'Format des mots-clés',
    headline: 'Les mots-clés contiennent des majuscules ou de la ponctuation',
    reason: 'Amazon demande des mots en minuscules séparés par des espaces.',
    fix: 'Utilisez des minuscules et des espaces simples.',
  },
};
