import type { titleRules as english } from '../../en/auditRules/titleRules';

export const titleRules: typeof english = {
  titleMissing: {
    label: 'Titre absent',
    headline: 'Le titre est vide',
    reason: 'Amazon n’affiche pas une offre sans titre.',
    fix: 'Indiquez la marque, le type de produit, un atout clé et la taille.',
  },
  titleTooLong: {
    label: 'Titre trop long',
    headline_one: 'Le titre a {{count}} caractère de trop',
    headline_other: 'Le titre a {{count}} caractères de trop',
    reason:
      'Amazon en autorise {{limit}} et peut réécrire un titre plus long ou le retirer de la recherche.',
    fix: 'Gardez la marque, le type de produit et la taille, et placez le reste dans les points forts.',
  },
  titleTooShort: {
    label: 'Titre trop court',
    headline: 'Le titre en dit trop peu',
    reason: 'Les clients choisissent d’après le titre, et ses mots pèsent lourd dans la recherche.',
    fix: 'Ajoutez la matière, un atout clé et la taille. Vous disposez de {{limit}} caractères.',
  },
  titleBannedCharacters: {
    label: 'Caractères interdits',
    headline: '« {{quote}} » est un caractère interdit',
    reason: 'Amazon interdit ici ! $ ? _ { } ^ ¬ ¦, même dans un nom de marque.',
    fix: 'Supprimez-le ou mettez une virgule.',
  },
  titleDecoration: {
    label: 'Symboles décoratifs',
    headline: '« {{quote}} » sert de décoration',
    reason: 'Amazon n’autorise ~ # < > * que dans une référence ou une mesure.',
    fix: 'Supprimez ce symbole.',
  },
  titleRepeatedWords: {
    label: 'Mots répétés',
    headline: '« {{quote}} » apparaît plus de deux fois',
    reason:
      'Amazon autorise chaque mot deux fois par titre. Le répéter n’améliore pas le classement.',
    fix: 'Gardez-le une fois et utilisez la place pour un autre mot-clé.',
  },
  titleBrandMissing: {
    label: 'Marque absente du titre',
    headline: 'Le titre ne cite pas « {{brand}} »',
    reason: 'Amazon conseille de commencer par la marque, pour que les clients la reconnaissent.',
    fix: 'Placez « {{brand}} » au début.',
  },
  titleBrandNotFirst: {
    label: 'Marque mal placée',
    headline: 'La marque n’est pas au début',
    reason: 'L’ordre d’Amazon : marque, type de produit, atout clé, couleur, taille.',
    fix: 'Placez « {{quote}} » au début.',
  },
  titleMainTermMissing: {
    label: 'Mot-clé principal absent',
    headline: 'Il manque « {{term}} » dans le titre',
    reason:
      '{{listingCount}} fiches similaires sur {{competitorCount}} l’emploient : c’est leur premier mot-clé.',
    fix: 'S’il décrit votre produit, placez-le juste après la marque.',
  },
  titleSpelledNumber: {
    label: 'Nombre en lettres',
    headline: '« {{quote}} » devrait être en chiffres',
    reason: 'Les chiffres se lisent plus vite et économisent des caractères.',
    fix: 'Écrivez ce nombre en chiffres.',
  },
  titleSpacing: {
    label: 'Espaces incorrects',
    headline: 'Des espaces manquent ou sont en double',
    reason: 'Des mots collés font négligé et se lisent mal sur un téléphone.',
    fix: 'Mettez une espace entre les mots et après chaque virgule.',
  },
  titleParentVariant: {
    label: 'Variante dans le titre parent',
    headline: '« {{quote}} » relève d’un titre enfant',
    reason: 'Le titre parent vaut pour toutes les tailles et couleurs.',
    fix: 'N’indiquez la taille et la couleur que dans chaque déclinaison.',
  },
  highlightsEmpty: {
    label: 'Points forts absents',
    headline: 'Les points forts sont vides',
    reason: 'Ils s’affichent sous le titre et comptent autant dans la recherche.',
    fix: 'Citez des atouts comme la matière et l’usage, séparés par des virgules, en {{limit}} caractères au plus.',
  },
  highlightsTooLong: {
    label: 'Points forts trop longs',
    headline_one: 'Les points forts ont {{count}} caractère de trop',
    headline_other: 'Les points forts ont {{count}} caractères de trop',
    reason: 'Amazon en accepte {{limit}}.',
    fix: 'Retirez l’élément le moins important.',
  },
  highlightsNeedShortTitle: {
    label: 'Points forts sans titre court',
    headline: 'Amazon refusera ces points forts',
    reason: 'Ils ne sont acceptés qu’avec un titre de {{limit}} caractères au plus.',
    fix: 'Raccourcissez d’abord le titre.',
  },
  highlightsRepeatTitle: {
    label: 'Points forts redondants',
    headline: '« {{quote}} » figure déjà dans le titre',
    reason: 'Les points forts doivent compléter le titre, pas le répéter.',
    fix: 'Remplacez-le par un atout absent du titre.',
  },
  highlightsSeparators: {
    label: 'Points forts sans virgules',
    headline: 'Les points forts contiennent « {{quote}} »',
    reason: 'Amazon demande de courtes expressions séparées par des virgules.',
    fix: 'Utilisez des virgules, sans point final.',
  },
};
