import type { checks as english } from '../en/checks';

export const checks: typeof english = {
  product: {
    label: 'ASIN ou lien du produit',
    notFound: 'Aucun identifiant de produit trouvé',
    clear: 'Effacer',
    emptyClipboard: 'Il n’y a aucun texte à coller. Copiez-le d’abord.',
    noAsin: 'Amazon n’a pas encore attribué d’ASIN à cette offre.',
  },
  form: {
    scan: 'Scanner un code-barres',
    submit: 'Vérifier la fiche',
    pasteInstead: 'Coller plutôt le texte de la fiche',
  },
  history: {
    title: 'Audits récents',
    emptyTitle: 'Aucun audit pour l’instant',
    emptyMessage:
      'Copiez le lien d’un produit sur Amazon et collez-le ci-dessus. Vous obtenez un score sur 100 et une solution pour chaque problème.',
    remove: 'Retirer de l’historique',
    removeMessage:
      'Tous les audits de ce produit et votre brouillon seront supprimés. La fiche sur Amazon reste inchangée.',
  },
  paste: {
    title: 'Coller une fiche',
    mode: 'Mode de saisie',
    modes: {
      text: 'Texte entier',
      fields: 'Par champ',
    },
    textLabel: 'Texte de la fiche',
    placeholder:
      'Le titre sur la première ligne\n\n• Première puce\n• Deuxième puce\n\nPuis la description',
    textHint:
      'Collez votre brouillon ou tout ce que vous avez copié sur la page produit. Nous le répartissons dans les champs.',
    fieldsHint: 'Seul le titre est obligatoire. Ce que vous laissez vide n’est pas évalué.',
    fromClipboard: 'Coller le presse-papiers',
    found: 'Ce que nous avons reconnu',
    notFound: 'Ne figure pas dans le texte',
    bulletCount_one: '{{count}} puce',
    bulletCount_other: '{{count}} puces',
    correct: 'Corriger ou compléter les champs',
    submit: 'Vérifier ce texte',
    clear: 'Tout effacer',
    marketplaceSelected: 'Site de vente choisi d’après le texte : {{name}}',
    cleared: 'Texte effacé',
  },
  inputs: {
    title: {
      label: 'Titre',
      hint: 'Tel que les clients le voient',
    },
    brand: {
      label: 'Marque',
      hint: 'Nous la gardons en raccourcissant le titre',
    },
    highlights: {
      label: 'Points forts',
      hint: 'La courte ligne sous le titre',
    },
    bullets: {
      label: 'Puces',
      hint: 'Une par ligne',
    },
    description: {
      label: 'Description',
      hint: 'Le texte sous « Description du produit »',
    },
    searchTerms: {
      label: 'Mots-clés',
      hint: '« Mots-clés génériques » dans Seller Central',
    },
    imageCount: {
      label: 'Nombre d’images',
      hint: 'Image principale comprise, sans les vidéos',
    },
    rating: {
      label: 'Note en étoiles',
      hint: 'De 1 à 5, par exemple 4,3',
    },
    reviewCount: {
      label: 'Nombre d’évaluations',
      hint: 'Le nombre à côté des étoiles',
    },
  },
  inputErrors: {
    titleRequired: 'Saisissez au moins le titre.',
    textTooLong: 'Un champ peut contenir {{textLimit, number}} caractères au maximum.',
    tooManyBullets: 'Nous pouvons vérifier {{bulletLimit}} puces au maximum.',
    invalidRating: 'Saisissez une note de 1 à 5, par exemple 4,3.',
    invalidCount: 'Saisissez un nombre entier, par exemple 7.',
  },
  result: {
    progress: 'Audit de la fiche…',
    pastedText: 'Texte collé',
    grades: {
      good: 'Bonne fiche',
      fair: 'À améliorer',
      poor: 'À corriger vite',
    },
    basis: 'Domaines évalués : {{assessedCount}} sur 6',
    checkedAt: 'Vérifiée {{age}}',
    recheck: 'Relancer',
    startHere: 'Commencez ici',
    allAreas: 'Les six domaines en détail',
    fix: 'Corriger cette fiche',
    edit: 'Modifier cette fiche',
    share: 'Partager le rapport',
    openOnAmazon: 'Ouvrir sur Amazon',
    noFindings: 'Nous n’avons rien trouvé à corriger dans les domaines évalués.',
    noWordingRules:
      'Nos règles de formulation couvrent le français, l’anglais et l’allemand. Sur ce site, nous avons vérifié les longueurs, les caractères et les quantités, mais pas les allégations.',
    failedParts:
      'Amazon n’a pas tout transmis cette fois ({{parts}}). Relancez l’audit dans quelques minutes pour un résultat complet.',
    parts: {
      competitorTerms: 'fiches similaires',
      mainImage: 'image principale',
      reviewTopics: 'thèmes des avis',
    },
    method:
      'Le titre, les images et les mots-clés valent 20 points chacun, les puces et les avis 15, la description 10. Un domaine non évalué est écarté et les autres sont ramenés sur 100.',
    reportFooter: 'Vérifiée avec Shelfgrade le {{date}}.',
    notFoundTitle: 'Produit introuvable',
    changeProduct: 'Changer de produit ou de site',
    noAccessTitle: 'Collez le texte ou associez votre compte',
    noAccessMessage:
      'Amazon ne transmet les fiches qu’aux comptes vendeur associés. Le texte collé fonctionne sans compte associé.',
    linkBenefit:
      'Associez votre compte vendeur pour vérifier toute fiche par ASIN, avec ses images et ses mots-clés manquants.',
  },
  variations: {
    title: 'Choisissez une variante',
    message:
      'Cet ASIN regroupe plusieurs variantes. Chacune a son titre et ses images, et donc son propre score.',
    more: 'Variantes affichées : {{shownCount}} sur {{variationCount}}. Pour une autre, saisissez son ASIN.',
  },
  category: {
    notAssessed: 'Non évalué',
    allGood: 'Tout est bon',
    noFindings: 'Rien à corriger ici.',
    findingCount_one: '{{count}} problème',
    findingCount_other: '{{count}} problèmes',
    termCount_one: '{{count}} manquant',
    termCount_other: '{{count}} manquants',
  },
  finding: {
    points_one: '+{{count}} point',
    points_other: '+{{count}} points',
    showAll: 'Afficher tout le texte',
    removes: 'À supprimer entièrement : {{labels}}',
    details: 'Détails',
    omitted: 'Faute de place, à reprendre ailleurs si besoin :',
  },
  terms: {
    title: 'Mots-clés manquants',
    copyAll: 'Copier tous les mots-clés manquants',
    showAll: 'Afficher les {{termCount}}',
    addHint:
      'Les fiches similaires emploient ces termes. Touchez ceux qui décrivent votre produit.',
    add: 'Ajouter {{term}}. {{reason}}',
    doesNotFit: 'Cela dépasserait {{limit}} octets. Retirez d’abord un autre terme.',
  },
  images: {
    count_one: '{{count}} image',
    count_other: '{{count}} images',
    size: '{{widthPx, number}} × {{heightPx, number}} px',
    white: 'Fond blanc pur',
    notWhite: 'Fond non blanc',
    fill: 'Le produit occupe {{percent}}',
  },
  reviews: {
    rating: '{{rating}} sur 5',
    count_one: '{{count, number}} évaluation',
    count_other: '{{count, number}} évaluations',
    negative: 'Critiques selon Amazon (en anglais)',
    positive: 'Éloges selon Amazon (en anglais)',
    analyze: 'Ouvrir l’analyse des avis',
  },
  additions: {
    withheld: {
      other:
        'Amazon n’a pas transmis ce champ : il ne vous coûte aucun point. Saisissez-le pour un score plus complet.',
      searchTerms:
        'Seul le vendeur d’une fiche peut lire ses mots-clés masqués. Si c’est la vôtre, collez-les pour un score plus complet.',
      reviews:
        'Amazon ne transmet pas la note aux applications. Recopiez-la depuis la page produit pour un score plus complet.',
    },
    notPasted: 'Cela ne figurait pas dans votre texte et ne vous coûte aucun point.',
    typedIn: 'Le score tient compte de ce que vous avez saisi ici.',
    add: {
      images: 'Ajouter le nombre d’images',
      bullets: 'Ajouter vos puces',
      description: 'Ajouter votre description',
      searchTerms: 'Ajouter vos mots-clés',
      reviews: 'Ajouter votre note',
    },
    explanation: 'Nous vérifions à nouveau la fiche avec votre saisie. Rien ne change sur Amazon.',
    submit: 'Actualiser le score',
  },
  changes: {
    title: 'Évolution du score',
    since: 'Depuis le {{date}}',
    none: 'Rien n’a été corrigé et rien n’est nouveau.',
    fixed: 'Corrigé',
    new: 'Nouveau',
    method: 'Seuls les domaines évalués les deux fois sont comparés.',
    before: 'Avant',
    after: 'Après',
    added: 'Ajouté',
    removed: 'Retiré',
  },
  fields: {
    bullet: 'Puce {{number}}',
    characterCount: '{{length, number}} / {{limit, number}}',
    byteCount: '{{length, number}} / {{limit, number}} octets',
    copyAll: 'Tout copier',
  },
  editor: {
    title: 'Corriger la fiche',
    resume: 'Reprendre votre brouillon',
    draftScore: 'Votre brouillon',
    upFrom: 'En hausse (avant : {{score}})',
    downFrom: 'En baisse (avant : {{score}})',
    scoreHint: 'Le score suit votre saisie.',
    remaining_one: '{{count}} restant',
    remaining_other: '{{count}} restants',
    readyFixes_one: '{{count}} correction est prête.',
    readyFixes_other: '{{count}} corrections sont prêtes.',
    fixAll: 'Tout corriger',
    acceptAll: 'Utiliser ces modifications',
    accept: 'Corriger',
    acceptFinding: 'Corriger : {{headline}}',
    accepted: 'Corrigé : {{label}}',
    undoFix: 'Annuler la correction : {{label}}',
    undoLast: 'Annuler la dernière modification',
    addBullet: 'Ajouter une puce',
    removeBullet: 'Supprimer la puce {{number}}',
    withheld: 'Amazon n’a pas transmis ce champ. La fiche contient peut-être déjà du texte ici.',
    beyondText: 'À corriger en dehors du texte',
    save: 'Enregistrer dans l’historique',
    draftNote:
      'Votre brouillon est enregistré sur ce téléphone. Le modifier ne change rien sur Amazon.',
    reset: 'Rétablir le texte d’origine',
    noDraftTitle: 'Aucun brouillon sur ce téléphone',
    noDraftMessage: 'Vérifiez une fiche, puis choisissez « Corriger cette fiche ».',
  },
  rewrite: {
    start: 'Réécriture IA',
    progress: 'Réécriture de la fiche…',
    explanation:
      'Rédigé à partir des informations de votre fiche et vérifié selon les mêmes règles.',
    accept: 'Utiliser ce texte',
  },
  errors: {
    shortLinkUnresolved:
      'Aucun identifiant de produit trouvé derrière ce lien court. Ouvrez-le et copiez l’ASIN ou l’adresse complète.',
  },
};
