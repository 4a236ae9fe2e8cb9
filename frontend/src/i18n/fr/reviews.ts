import type { reviews as english } from '../en/reviews';

export const reviews: typeof english = {
  reviewCount_one: '{{count, number}} avis',
  reviewCount_other: '{{count, number}} avis',
  starCount_one: '{{count}} étoile',
  starCount_other: '{{count}} étoiles',
  starsOutOfFive: '{{rating}} sur 5 étoiles',
  quote: '«\u00A0{{text}}\u00A0»',
  draftReply: 'Rédiger une réponse',
  editListing: 'Modifier la fiche',
  missingData: 'Rien à analyser pour l’instant',
  linkForProduct:
    'Associez votre compte vendeur pour charger la fiche et les thèmes d’avis et de retours d’Amazon.',
  import: {
    title: 'Ajouter des avis',
    paste: {
      title: 'Coller des avis',
      description: 'Depuis une page Amazon ou en simples paragraphes',
      label: 'Avis',
      placeholder: 'Sélectionnez toute une page d’avis, copiez-la et collez-la ici.',
      hint: 'Vous pouvez coller plusieurs fois. En texte brut, séparez les avis par une ligne vide.',
      fromClipboard: 'Coller le texte copié',
      addMore: 'En ajouter d’autres',
    },
    file: {
      title: 'Importer un fichier',
      description: 'Un export CSV, TSV, XLSX ou JSON',
      hint: 'Utilisez un export CSV, TSV, XLSX ou JSON de 5 Mo au plus, issu de n’importe quel outil. Il lui faut une colonne avec le texte des avis. Étoiles, titre, date et variante sont lus s’ils y figurent.',
      choose: 'Choisir un fichier',
    },
    added_one: '{{count, number}} avis ajouté',
    added_other: '{{count, number}} avis ajoutés',
    removed: 'Avis retirés',
    remove: 'Retirer {{name}}',
    pasteName: 'Texte collé {{number}}',
    found: 'Trouvés',
    duplicates: 'Doublons',
    skipped: 'Ignorés',
    notes: {
      duplicates_one: '{{count, number}} répète un autre avis, qui compte une fois.',
      duplicates_other: '{{count, number}} répètent d’autres avis, qui comptent une fois.',
      noText_one: '{{count, number}} ignoré : il n’a pas de texte.',
      noText_other: '{{count, number}} ignorés : ils n’ont pas de texte.',
      tooLong: 'Ignorés car de plus de 20 000 caractères : {{count, number}}.',
      invalidRating: 'Ignorés car la note n’est pas entre 1 et 5 étoiles : {{count, number}}.',
      extraCells:
        'Ignorés car la ligne a plus de cellules que l’en-tête : {{count, number}}. Mettez entre guillemets le texte qui contient le séparateur.',
      incomplete: 'Ignorés car le texte collé commence au milieu d’un avis : {{count, number}}.',
      unrated_one: '{{count, number}} n’a pas d’étoiles et est jugé sur ses mots.',
      unrated_other: '{{count, number}} n’ont pas d’étoiles et sont jugés sur leurs mots.',
      unreadableDates_one:
        '{{count, number}} date est incertaine (03/04 : mars ou avril ?) et manque à l’évolution. Écrivez-la 2026-04-03.',
      unreadableDates_other:
        '{{count, number}} dates sont incertaines (03/04 : mars ou avril ?) et manquent à l’évolution. Écrivez-les 2026-04-03.',
      smallSample:
        'Ajoutez-en si possible : le résultat est fiable à partir d’environ {{minimum}} avis.',
    },
    showPreview: 'Afficher un aperçu',
    hidePreview: 'Masquer l’aperçu',
    productLabel: 'Produit (facultatif)',
    productHint: 'Montre où la fiche promet ce que les avis contestent.',
    invalidProduct: 'Corrigez le lien ou l’ASIN du produit, ou laissez ce champ vide.',
    nameLabel: 'Nom de l’analyse (facultatif)',
    privacy: 'Le nom des auteurs n’est pas conservé.',
    submit_one: 'Analyser {{count, number}} avis',
    submit_other: 'Analyser {{count, number}} avis',
    submitEmpty: 'Analyser les avis',
  },
  saved: {
    title: 'Analyses enregistrées',
    emptyTitle: 'Aucune analyse',
    emptyMessage:
      'Ajoutez des avis ci-dessus pour voir quelles critiques vous coûtent le plus d’étoiles.',
  },
  progress: {
    title: 'Lecture des retours d’acheteurs…',
    topics: 'Recherche des thèmes',
    advice: 'Choix des changements à faire',
  },
  sections: {
    label: 'Section',
    complaints: 'Critiques',
    praise: 'Éloges',
    months: 'Évolution',
    variants: 'Variantes',
  },
  empty: {
    complaints: {
      title: 'Aucune critique récurrente',
      message: 'Ajoutez les avis d’une à trois étoiles pour vous en assurer.',
    },
    praise: {
      title: 'Aucun éloge récurrent',
      message: 'Ajoutez les avis de quatre et cinq étoiles pour voir ce qui plaît.',
    },
    months: {
      title: 'Pas encore d’évolution',
      message:
        'Il faut des avis datés sur au moins deux mois. Les pages Amazon et la plupart des exports donnent la date.',
    },
    variants: {
      title: 'Aucune variante à comparer',
      message: 'Il faut des avis sur au moins deux couleurs, tailles ou modèles.',
    },
  },
  analysis: {
    unrated_one: '{{count, number}} avis n’a pas d’étoiles. Il ne compte que pour les thèmes.',
    unrated_other:
      '{{count, number}} avis n’ont pas d’étoiles. Ils ne comptent que pour les thèmes.',
    smallSampleTitle: 'Petit échantillon',
    smallSampleMessage:
      'Avec moins de {{minimum}} avis, un seul acheteur peut faire bouger ces chiffres. Prenez-les comme des indices.',
    listingNotCompared: 'Sans comparaison avec la fiche',
    readReviews_one: 'Lire cet avis',
    readReviews_other: 'Lire ces {{count, number}} avis',
    effectExplanation:
      '★ indique de combien les avis d’un thème déplacent la moyenne des avis ajoutés. Un avis peut aborder plusieurs thèmes : les chiffres ne s’additionnent pas.',
    monthlyRating: 'Note moyenne par mois',
    fewReviews_one: '{{count}} avis, trop peu pour conclure',
    fewReviews_other: '{{count}} avis, trop peu pour conclure',
    topComplaint: 'Critique principale : {{name}}',
    allReviewsHint: 'Filtrer par étoiles ou répondre',
    extend: 'Analyser de nouveau',
    extendHint: 'Reprendre ces avis et en ajouter',
    returnReducerHint: 'Rapprocher ces critiques de vos retours',
  },
  list: {
    all: 'Tous les avis',
    starFilter: 'Étoiles',
    anyStars: 'Tous',
    emptyTitle: 'Aucun avis correspondant',
    emptyMessage: 'Aucun de ces avis n’a ce nombre d’étoiles.',
    clearFilter: 'Tout afficher',
  },
  safety: {
    title: 'Signalements de sécurité',
    hazards: {
      injury: 'Blessure',
      allergy: 'Allergie ou réaction cutanée',
      fire: 'Incendie ou surchauffe',
      choking: 'Étouffement',
    },
    reportCount_one: '{{count, number}} signalement',
    reportCount_other: '{{count, number}} signalements',
    advice:
      'Lisez-les aujourd’hui et gardez-en une trace. Si le produit peut être dangereux, suspendez l’offre et prévenez votre fournisseur, Amazon et l’autorité de surveillance du marché.',
    read: 'Lire les signalements',
  },
  withoutAi: {
    title: 'Réalisé sans IA',
    unavailable:
      'L’IA ne répondait pas. Les chiffres sont complets, mais des thèmes peuvent être non traduits ou en double, et les conseils sont généraux.',
    quotaExceeded:
      'Les requêtes IA du jour sont épuisées. Les chiffres sont complets, mais des thèmes peuvent être non traduits ou en double, et les conseils sont généraux.',
  },
  amazon: {
    formTitle: 'Ou les thèmes d’Amazon pour un produit',
    formHint: 'Amazon fournit des thèmes et des extraits, mais pas les avis entiers.',
    submit: 'Afficher les thèmes',
    mentionCount_one: '{{count, number}} mention',
    mentionCount_other: '{{count, number}} mentions',
    share: '{{percent}} des avis',
    trend: 'Part des avis par mois',
    basis:
      'Données d’Amazon ({{start}} – {{end}}), par ordre d’effet sur la note. Les pourcentages sont la part des avis qui citent un thème.',
    goDeeper: 'Voir les étoiles, les variantes et chaque avis',
  },
  returns: {
    introduction:
      'Découvrez pourquoi les acheteurs renvoient le produit et quoi changer. Utilisez une source ou combinez-les.',
    productLabel: 'Thèmes de retour d’Amazon',
    categoryNote:
      'Amazon donne les thèmes de retour de toute la catégorie, pas ceux du seul produit.',
    analysisLabel: 'Analyse d’avis enregistrée',
    noAnalysis: 'Aucune',
    reasonsLabel: 'Vos motifs de retour',
    reasonsPlaceholder: '3x trop petit\nLe bouchon fuit\nNOT_AS_DESCRIBED',
    reasonsHint: 'Un motif par ligne, ou les lignes du rapport de retours de Seller Central.',
    sourceRequired: 'Indiquez un produit, une analyse ou des motifs de retour.',
    submit: 'Trouver les causes',
    pasteReasons: 'Coller vos motifs de retour',
    changes: 'Changements à faire',
    areas: { listing: 'Fiche', product: 'Produit', packaging: 'Emballage' },
    basis: 'Sources : {{sources}}',
    categorySource: 'thèmes de retour d’Amazon pour {{name}}',
    withoutAmazon: 'Sans les thèmes de retour d’Amazon',
    causes: 'Causes',
    otherReasons: 'Autres motifs',
    returnCount_one: '{{count, number}} retour',
    returnCount_other: '{{count, number}} retours',
    categoryShare: '{{percent}} des retours de la catégorie',
  },
  deletion: {
    action: 'Supprimer cette analyse',
    title: 'Supprimer cette analyse ?',
    message: 'Le résultat et les avis enregistrés avec lui seront définitivement effacés.',
    done: 'Analyse supprimée',
  },
  promises: {
    title: 'Votre titre promet «\u00A0{{text}}\u00A0».',
    highlights: 'Vos points forts promettent «\u00A0{{text}}\u00A0».',
    bullets: 'Une puce promet «\u00A0{{text}}\u00A0».',
    description: 'Votre description promet «\u00A0{{text}}\u00A0».',
  },
  actionAreas: {
    listing: 'À changer sur la fiche',
    product: 'À changer sur le produit',
    packaging: 'À changer sur l’emballage',
  },
  advice: {
    effectiveness:
      'Dites précisément ce qu’il fait, dans quelles conditions et en combien de temps. Retirez les résultats que la plupart des acheteurs n’obtiendront pas.',
    durability:
      'Envoyez ces citations et un exemplaire défectueux à votre fournisseur. Faites renforcer la pièce fragile et tester chaque lot.',
    quality:
      'Comparez le stock à votre échantillon validé et convenez d’une inspection avant le prochain envoi.',
    leaks:
      'Faites tester le joint et la fermeture, produit rempli et retourné, et demandez un ajustement plus serré.',
    smell:
      'Contrôlez plusieurs lots et interrogez votre fournisseur sur les matières et le stockage. Décrivez l’odeur si elle est normale.',
    taste:
      'Goûtez plusieurs lots, vérifiez les matières et le stockage, et décrivez le goût sans l’embellir.',
    texture:
      'Comparez les lots à votre échantillon. Montrez la texture en photo et indiquez la dose.',
    skinReaction:
      'Faites revoir la formule ou la matière par votre évaluateur de sécurité, et indiquez allergènes et précautions.',
    ingredients:
      'Donnez la composition complète et à jour dans le texte et en photo, et signalez tout changement.',
    size: 'Ajoutez une image avec les dimensions exactes et un objet familier pour l’échelle. Dites à quoi il s’adapte ou non.',
    weight: 'Indiquez le poids dans une puce et comparez-le à un objet familier.',
    colour:
      'Photographiez chaque couleur à la lumière du jour, sans filtre, et expliquez comment la préserver.',
    design: 'Montrez chaque face et les détails critiqués, pour éviter toute surprise.',
    comfort:
      'Repérez les zones décrites et demandez à votre fournisseur d’y revoir la forme ou le rembourrage.',
    noise:
      'Mesurez le bruit de plusieurs exemplaires, faites fixer les pièces mobiles et indiquez les décibels.',
    stability: 'Demandez une base ou une fixation plus ferme et précisez les surfaces adaptées.',
    easeOfUse: 'Montrez l’étape qui pose problème dans une image ou une courte vidéo.',
    setup: 'Placez un guide illustré sur le dessus du carton et étiquetez les pièces.',
    instructions:
      'Réécrivez la notice avec des images, dans la langue de chaque site, et testez-la auprès d’un novice.',
    cleaning: 'Expliquez l’entretien et ce qui ne passe ni au lave-vaisselle ni au lave-linge.',
    compatibility:
      'Citez dans la première puce les modèles compatibles et les modèles courants qui ne le sont pas.',
    price:
      'Montrez ce que l’acheteur obtient : quantité, matières, contenu. Comparez ensuite votre prix aux offres similaires.',
    description:
      'Comparez un exemplaire du stock à vos images et à votre texte, et corrigez chaque écart.',
    authenticity:
      'Ajoutez un scellé et un numéro de lot, et vérifiez qui d’autre vend sur votre fiche.',
    missingParts: 'Joignez la liste du contenu et faites peser chaque carton avant fermeture.',
    damage:
      'Prenez un carton plus solide, calé et scellé, et faites un test de chute. Vérifiez que les retours ne sont pas revendus comme neufs.',
    packaging:
      'Commandez-en un comme un acheteur et voyez comment il arrive. Renforcez ou simplifiez l’emballage là où il pèche.',
    delivery:
      'Annoncez un délai de traitement que vous tenez toujours, et comparez les transporteurs ou passez à FBA.',
    service:
      'Joignez une carte sur la garantie et le contact via Amazon, et répondez sous 24 heures.',
    changedMind:
      'Distinguez clairement les variantes et dites dès la première puce à qui s’adresse le produit.',
    other:
      'Vérifiez «\u00A0{{label}}\u00A0» sur un exemplaire du stock et passez ces citations en revue avec votre fournisseur.',
  },
  errors: {
    tooManyReviews:
      'Cela fait {{reviewCount, number}} avis. Une analyse en accepte {{limit, number}} au plus : retirez-en.',
    reviewsTooLarge: 'Ces avis dépassent 5 Mo de texte. Retirez un texte collé ou un fichier.',
    reviewFileTooLarge: 'Ce fichier dépasse 5 Mo. Exportez moins d’avis ou de colonnes.',
    reviewWorkbookTooLarge:
      'Ce classeur contient plus de 50 Mo de données. Enregistrez seulement la feuille des avis, en CSV.',
    reviewFileEmpty: 'Ce fichier ne contient aucun avis.',
    reviewFileUnsupported:
      'Ce type de fichier est illisible. Enregistrez-le en CSV, TSV, XLSX ou JSON, ou collez son texte.',
    reviewFileNotUtf8:
      'Ce fichier n’est pas du texte UTF-8. Enregistrez-le en « CSV UTF-8 » ou en XLSX, puis choisissez-le de nouveau.',
    reviewFileDamaged:
      'Ce fichier {{format}} n’est pas valide. Il est peut-être tronqué, modifié à la main ou protégé par mot de passe. Exportez-le de nouveau.',
    reviewFileUnclosedQuote:
      'Un guillemet de la ligne {{rowNumber}} n’est jamais refermé. Corrigez-le ou exportez de nouveau le fichier.',
    reviewFileWithoutTextColumn:
      'Aucune colonne avec le texte des avis. Donnez à cette colonne l’en-tête « Avis ».',
    reviewFileNotOpened:
      'Impossible d’ouvrir ce fichier. S’il est dans le cloud, téléchargez-le d’abord sur votre téléphone.',
    noReviewTopics:
      'Amazon n’a pas de thèmes d’avis pour ce produit. Il n’en fournit que pour les produits très commentés en France, en Allemagne, au Royaume-Uni, en Italie et en Espagne. Ajoutez les avis vous-même.',
    noReturnTopics:
      'Amazon n’a pas de thèmes de retour pour la catégorie de ce produit sur ce site.',
    noReturnCauses: 'Votre sélection ne contient ni critique ni motif de retour.',
  },
};
