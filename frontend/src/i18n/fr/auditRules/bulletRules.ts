import type { bulletRules as english } from '../../en/auditRules/bulletRules';

export const bulletRules: typeof english = {
  bulletsMissing: {
    label: 'Aucune puce',
    headline: 'La fiche n’a aucune puce',
    reason: 'Amazon en exige au moins trois, et les clients les lisent en premier.',
    fix: 'Rédigez-en cinq : bénéfice principal, matière, taille, usage et contenu de la boîte.',
  },
  bulletsTooFew: {
    label: 'Trop peu de puces',
    headline_one: 'Seulement {{count}} puce',
    headline_other: 'Seulement {{count}} puces',
    reason: 'Amazon en exige au moins trois.',
    fix: 'Ajoutez la matière, la taille, l’usage et le contenu de la boîte.',
  },
  bulletsBelowFive: {
    label: 'Puces inutilisées',
    headline: '{{count}} puces utilisées sur 5',
    reason: 'Chaque puce en plus peut répondre à une question et porter des mots-clés.',
    fix: 'Ajoutez l’entretien, la compatibilité ou le contenu de la boîte.',
  },
  bulletsTotalTooLong: {
    label: 'Puces trop longues au total',
    headline_one: 'Les puces dépassent le total conseillé de {{count}} caractère',
    headline_other: 'Les puces dépassent le total conseillé de {{count}} caractères',
    reason:
      'Amazon conseille moins de {{limit}} caractères en tout. Sur téléphone, le reste est replié.',
    fix: 'Gardez les faits et déplacez le reste dans la description.',
  },
  bulletTooLong: {
    label: 'Puces longues',
    headline_one: '{{count}} puce dépasse {{limit}} caractères',
    headline_other: '{{count}} puces dépassent {{limit}} caractères',
    reason: 'Les clients survolent, et certains types de produits refusent les puces plus longues.',
    fix: 'Gardez un bénéfice par puce, avec le fait qui le prouve.',
  },
  bulletTooShort: {
    label: 'Puces très courtes',
    headline: '« {{quote}} » en dit trop peu',
    reason: 'Une puce d’un ou deux mots ne répond à aucune question.',
    fix: 'Dites ce que cette caractéristique apporte à l’acheteur.',
  },
  bulletBannedCharacters: {
    label: 'Symboles interdits',
    headline: '« {{quote}} » est interdit dans les puces',
    reason: 'Amazon peut retirer ou réécrire les puces contenant ™ ® € … † ‡ ¢ £ ¥ © ± ~.',
    fix: 'Supprimez le symbole ou écrivez-le en toutes lettres.',
  },
  bulletBannedPhrase: {
    label: 'Expression interdite',
    headline: '« {{quote}} » est interdit dans les puces',
    reason:
      'Amazon interdit ici « écologique », « antibactérien » et « antimicrobien », même si c’est vrai.',
    fix: 'Citez plutôt la matière ou la substance active.',
  },
  bulletMaterialPhrase: {
    label: 'Mention de bambou ou de soja',
    headline: '« {{quote}} » est interdit dans les puces',
    reason: 'Amazon interdit « made from » et « contains » avec le bambou ou le soja.',
    fix: 'Pour un tissu, citez la fibre, comme la viscose. Sinon, précisez la matière.',
  },
  bulletAsin: {
    label: 'ASIN dans une puce',
    headline: '« {{quote}} » est un ASIN',
    reason: 'Amazon interdit les ASIN dans les puces.',
    fix: 'Supprimez-le. Reliez vos produits par des déclinaisons ou du contenu A+.',
  },
  bulletPlaceholder: {
    label: 'Texte provisoire',
    headline: '« {{quote}} » est un texte provisoire',
    reason: 'Amazon interdit les mentions comme « N/A » et « TBD ».',
    fix: 'Remplacez-le par une information sur le produit.',
  },
  bulletDuplicate: {
    label: 'Puce en double',
    headline_one: '{{count}} puce est en double',
    headline_other: '{{count}} puces sont en double',
    reason: 'Amazon exige que chaque puce apporte une information nouvelle.',
    fix: 'Remplacez le doublon par une autre caractéristique.',
  },
  bulletNoHeader: {
    label: 'Puces sans intitulé',
    headline_one: '{{count}} puce longue n’a pas d’intitulé',
    headline_other: '{{count}} puces longues n’ont pas d’intitulé',
    reason: 'Les clients survolent les premiers mots de chaque puce.',
    fix: 'Commencez par deux ou trois mots et un deux-points : « Bouchon étanche : se ferme en un tour ».',
  },
  bulletLowerCaseStart: {
    label: 'Minuscule initiale',
    headline_one: '{{count}} puce commence par une minuscule',
    headline_other: '{{count}} puces commencent par une minuscule',
    reason: 'Le style d’Amazon veut une majuscule au début de chaque puce.',
    fix: 'Mettez la première lettre en majuscule.',
  },
  bulletFinalPunctuation: {
    label: 'Ponctuation finale',
    headline_one: '{{count}} puce se termine par une ponctuation',
    headline_other: '{{count}} puces se terminent par une ponctuation',
    reason: 'Le style d’Amazon omet le point final.',
    fix: 'Supprimez le dernier signe de ponctuation.',
  },
};
