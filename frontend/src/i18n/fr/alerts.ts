import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Alertes',
  checked: 'Vérifié {{age}}',
  checkedPartly: 'Vérifié en partie {{age}}',
  outageTitle: 'Impossible de vérifier vos offres',
  outageMessage:
    'Aucune vérification n’a abouti depuis plus d’une heure. Les alertes peuvent être retardées. Nous continuons d’essayer.',
  filter: 'Type d’alerte',
  allTypes: 'Toutes les alertes',
  types: {
    suppressed: 'Offre masquée',
    outOfStock: 'Rupture de stock',
    buyBoxLost: 'Buy Box perdue',
    rankDrop: 'Hors page 1',
    jobDone: 'Résultats',
  },
  titles: {
    suppressed: 'Offre bloquée',
    searchSuppressed: 'Masquée dans la recherche',
    outOfStock: 'Meilleure vente en rupture',
    buyBoxLost: 'Buy Box perdue',
    rankDrop: 'Sortie de la page 1',
    jobDone: 'Votre résultat est prêt',
    jobFailed: 'Une tâche a échoué',
  },
  issueTopics: {
    image: 'Une image manque ou est refusée.',
    text: 'Amazon refuse une partie du texte.',
    safety: 'Des informations de sécurité manquent ou sont refusées.',
    price: 'Amazon n’accepte pas le prix.',
    approval: 'Il vous faut l’autorisation d’Amazon pour le vendre.',
    missingAttribute: 'Une information obligatoire manque.',
    invalidAttribute: 'Une information produit n’est pas valide.',
  },
  causes: {
    noStock: 'Le stock est épuisé.',
    inbound_one: 'Le stock est épuisé, {{count, number}} unité est en route.',
    inbound_other: 'Le stock est épuisé, {{count, number}} unités sont en route.',
    lowerPrice: 'Une autre offre est inférieure de {{difference}} à vos {{ownPrice}}.',
    notCheaper: 'Une autre offre la détient, sans être inférieure à vos {{ownPrice}}.',
    otherWinner: 'Une autre offre la détient.',
    noWinner: 'Amazon ne met aucune offre en avant pour ce produit.',
    rankDrop:
      'Absent des {{pageSize}} premiers résultats du catalogue pour « {{term}} ». Il était en position {{position}}.',
  },
  resolutions: {
    suppressed: 'Amazon affiche de nouveau l’offre.',
    outOfStock: 'De nouveau en stock.',
    buyBoxLost: 'Vous avez récupéré la Buy Box.',
    rankDrop: 'De retour en page 1 pour « {{term}} ».',
    offerRemoved: 'L’offre ne figure plus dans votre compte.',
    termRemoved: 'Vous ne suivez plus « {{term}} ».',
  },
  usualSales: 'D’habitude {{sales}} de ventes par jour',
  actions: {
    suppressed: 'Corriger la fiche',
    outOfStock: 'Prévoir le réassort',
    buyBoxLost: 'Voir la marge',
    rankDrop: 'Vérifier les termes',
    jobDone: 'Ouvrir',
    details: 'Voir les étapes',
  },
  resolved: 'Résolue',
  handled: 'Traitée',
  dismiss: 'Masquer',
  markHandled: 'Marquer comme traitée',
  markedHandled: 'Alerte marquée comme traitée',
  restore: 'Rétablir',
  restored: 'L’alerte est de retour sur l’accueil.',
  swipeHint: 'Balayez une alerte vers la gauche une fois traitée.',
  allClear: 'Rien à faire pour le moment',
  noAlerts: 'Aucune alerte ouverte',
  phases: {
    unlinked:
      'Avec un compte vendeur associé, nous vérifions vos offres toutes les 10 minutes et signalons ici celles qui ne se vendent plus.',
    starting: 'Nous vérifions vos offres pour la première fois.',
    watching: 'Nous vérifions la visibilité, le stock et la Buy Box toutes les 10 minutes.',
    outage: 'Les nouvelles alertes apparaîtront dès qu’une vérification aboutira.',
    stopped:
      'La surveillance est arrêtée. Associez de nouveau votre compte vendeur pour la reprendre.',
  },
  detail: {
    title: 'Alerte',
    noAsin: 'Amazon n’indique aucun ASIN pour cette offre.',
    salesBasis: 'Moyenne des 30 derniers jours.',
    evidence: 'Notre constat',
    lastSeen: 'Confirmé {{age}}',
    ownPrice: 'Votre prix, livraison comprise',
    winnerPrice: 'Prix de la Buy Box',
    dailyRevenue: 'Ventes habituelles par jour',
    dailyUnits: 'Unités habituelles par jour',
    steps: 'Comment y remédier',
    openSellerCentral: 'Ouvrir Seller Central',
    timeline: 'Historique',
  },
  steps: {
    awaitReview:
      'Enregistrez la modification dans Seller Central. Amazon peut mettre une journée à réafficher l’offre. Cette alerte indiquera alors « Résolue ».',
    openCase:
      'Si l’offre reste masquée, ouvrez un dossier auprès du support vendeur en citant le message d’Amazon et le SKU.',
    trackInbound: 'Vérifiez la date d’arrivée de votre expédition et relancez en cas de retard.',
    restock: 'Envoyez du stock, ou corrigez la quantité s’il vous reste des unités.',
    bridgeGap:
      'Reportez promotions et coupons jusqu’au réassort. Si vous avez des unités chez vous, expédiez-les vous-même en attendant.',
    planReorder: 'Calculez votre point de commande pour que la prochaine livraison arrive à temps.',
    checkMargin: 'Avant de baisser votre prix, vérifiez le bénéfice qu’il vous resterait.',
    compareDelivery:
      'Comparez les délais de livraison. Une offre plus rapide ou Prime peut l’emporter malgré un prix plus élevé.',
    checkOtherSeller:
      'S’il s’agit de votre marque, vérifiez qui est l’autre vendeur et si ses produits sont authentiques.',
    compareOtherShops:
      'Comparez votre prix à celui d’autres boutiques et à vos prix récents. Amazon retire la Buy Box quand le prix lui paraît trop élevé.',
    checkAccountHealth:
      'Vérifiez dans Seller Central l’état de votre compte et l’éligibilité de l’offre.',
    runIndexCheck:
      'Lancez le contrôle d’indexation pour voir si le terme trouve encore votre produit plus loin.',
    placeTerm:
      'Assurez-vous que le terme figure toujours dans le titre, les puces ou les termes de recherche.',
    checkSalesDrivers:
      'Cherchez ce qui a freiné vos ventes : prix plus élevé, rupture de stock, publicité en pause ou nouveaux avis négatifs.',
  },
  events: {
    raised: 'Problème détecté',
    resolved: 'Résolue',
    removed: 'Surveillance terminée',
    dismissed: 'Marquée comme traitée',
    restored: 'Rétablie',
  },
  handledList: {
    title: 'Alertes traitées',
    emptyTitle: 'Aucune alerte traitée',
    emptyMessage:
      'Les alertes que vous balayez sont conservées ici. Vous pouvez les consulter ou les rétablir.',
    emptyAction: 'Voir les alertes ouvertes',
  },
  terms: {
    title: 'Termes de recherche suivis',
    field: 'Terme de recherche',
    invalidTerm: 'Saisissez un terme de {{limit}} caractères au plus.',
    productRequired: 'Choisissez le produit que ce terme doit trouver.',
    track: 'Suivre',
    tracked: 'Suivi',
    startTracking: 'Suivre « {{term}} »',
    stopTracking: 'Ne plus suivre « {{term}} »',
    listTitle: 'Vos termes',
    usage: '{{termCount}} sur {{limit}}',
    position: 'Position {{position}}',
    notOnFirstPage: 'Hors page 1',
    notChecked: 'Pas encore vérifié',
    positionNote:
      'La page 1 désigne les {{pageSize}} premiers résultats du catalogue d’Amazon. Les clients peuvent voir un autre ordre.',
    linkRequired:
      'Associez votre compte vendeur pour savoir quand un terme de recherche quitte la page 1.',
    emptyTitle: 'Aucun terme suivi',
    emptyMessage:
      'Ajoutez un terme ci-dessus. Nous le vérifions toutes les quatre heures et vous alertons si votre produit quitte la page 1.',
  },
  errors: {
    alertRaisedAgain: 'Le problème est revenu ou s’est étendu : l’alerte reste inchangée.',
    trackedTermLimitReached:
      'Vous suivez déjà {{limit}} termes. Retirez-en un pour en ajouter un autre.',
    termMarketplaceNotLinked:
      'Votre compte vendeur ne vend pas sur {{domain}} : aucun terme ne peut y être suivi.',
    signOutNeedsConnection:
      'Une connexion à Internet est nécessaire pour vous déconnecter. Sinon, vos notifications continueraient d’arriver sur ce téléphone.',
  },
};
