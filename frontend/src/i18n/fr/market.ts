import type { market as english } from '../en/market';

export const market: typeof english = {
  fees: 'Frais',
  scanner: {
    instruction: 'Placez le code-barres dans le cadre',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
    cameraDeniedTitle: 'L’accès à l’appareil photo est désactivé',
    cameraDenied:
      'Le scanner a besoin de l’appareil photo pour lire les codes-barres. Autorisez-le dans les réglages du téléphone ou saisissez le numéro ci-dessous.',
    cameraFailed:
      'L’appareil photo n’a pas démarré. Fermez les autres apps qui l’utilisent ou saisissez le numéro ci-dessous.',
    manualEntry: 'Saisir le numéro',
    manualEntryHint: 'Les 8, 12 ou 13 chiffres sous les barres',
    lookUp: 'Chercher',
    number: 'numéro',
    valid: 'Code valide',
    invalid: 'Code non valide',
    wrongCheckDigit:
      'Le dernier chiffre ne correspond pas aux autres. Scannez à nouveau ou vérifiez le numéro.',
    wrongLength: 'Un EAN ou un UPC compte uniquement 8, 12 ou 13 chiffres.',
    listed_one: 'En vente sur {{domain}}',
    listed_other: '{{count}} fiches sur {{domain}}',
    notListedTitle: 'Non référencé',
    notListed:
      'Aucun produit n’a ce code sur {{domain}}. Essayez un autre site de vente ou voyez s’il vaut la peine de le vendre.',
    rank: 'Nº {{rank, number}} en {{department}}',
    scanAnother: 'Scanner un autre code',
    searchInBrowser: 'Chercher sur {{domain}}',
    linkSeller:
      'Associez votre compte vendeur pour voir ici les fiches correspondantes et leur ASIN.',
  },
  form: {
    introduction: 'Voyez la demande, les prix courants et les frais avant d’acheter du stock.',
    source: 'Point de départ',
    fromPhoto: 'Par photo',
    fromText: 'Par texte',
    text: 'Produit',
    placeholder: 'Par exemple : gourde isotherme en inox, 750 ml',
    marketplaces: 'Sites de vente à comparer',
    submit: 'Étudier le marché',
    required: {
      photo: 'Ajoutez d’abord une photo du produit.',
      text: 'Décrivez le produit en quelques mots.',
      marketplace: 'Choisissez au moins un site de vente.',
    },
  },
  progress: 'Étude du marché en cours…',
  stages: {
    identifying: 'Identification du produit',
    searching: 'Recherche de produits comparables',
    pricing: 'Relevé de leurs prix',
  },
  notRecognizedTitle: 'De quel produit s’agit-il ?',
  changeProduct: 'Changer la photo ou le texte',
  searchedAsTyped:
    'L’IA était indisponible : nous avons cherché vos mots tels quels, sans les traduire.',
  aiEstimateOnly:
    'La demande et les prix sont estimés par l’IA, sans données Amazon. Les frais viennent de nos grilles.',
  linkSeller:
    'Associez votre compte vendeur pour obtenir les vrais classements, prix et produits comparables.',
  overview: 'Prix et demande par site de vente',
  priceAndFees: '{{price}} · frais {{fees}}',
  statuses: { failed: 'Amazon n’a pas répondu', noMatches: 'Aucun produit comparable' },
  noMatches:
    '{{domain}} ne propose rien pour « {{searchTerm}} ». C’est peut-être un créneau libre ; sinon, essayez une description plus générale.',
  searchTerm: 'Terme de recherche : {{searchTerm}}',
  demand: {
    levels: { low: 'Demande faible', medium: 'Demande moyenne', high: 'Demande forte' },
    shortLevels: { low: 'Faible', medium: 'Moyenne', high: 'Forte' },
    basis:
      'Le classement médian de {{productCount}} produits comparables est {{medianRank, number}} en {{department}}.',
    scale:
      'Notre repère ici : forte jusqu’au rang {{maxHighRank, number}}, moyenne jusqu’à {{maxMediumRank, number}}. Amazon ne publie pas les unités vendues.',
    aiBasis: 'Estimée par l’IA, sans classement des ventes.',
    unknown: 'Trop peu de produits comparables sont classés pour évaluer la demande.',
  },
  prices: {
    title: 'Fourchette de prix',
    low: 'Bas',
    typical: 'Courant',
    high: 'Haut',
    basis_one: 'D’après {{count}} seule offre comparable, TVA et livraison comprises.',
    basis_other: 'La moitié centrale de {{count}} offres comparables, TVA et livraison comprises.',
    aiBasis: 'Estimés par l’IA, TVA comprise.',
    noneTitle: 'Aucun prix',
    none: 'Amazon n’a fourni aucun prix pour ces produits. Ouvrez-en quelques-uns ou réessayez dans une minute.',
  },
  netProceeds: 'Reste pour coût et bénéfice',
  feeBasis:
    'Estimation FBA pour {{category}}, {{dimensions}} cm, {{weightG, number}} g, aux tarifs du jour de cette étude.',
  noFees:
    'Il nous manque un tarif ou la taille du colis pour estimer les frais ici. Le calculateur vous demande ce qui manque.',
  openFees: 'Calculer mon bénéfice',
  comparables: 'Produits comparables',
  rank: 'Nº {{rank, number}}',
  copy: {
    prices: 'Prix courant : {{typical}} (de {{low}} à {{high}})',
    fees: 'Frais Amazon estimés avec FBA : {{fees}}',
  },
  errors: {
    marketProductNotRecognized:
      'Nous n’avons reconnu aucun produit. Utilisez une photo plus nette ou nommez-le en quelques mots.',
  },
};
