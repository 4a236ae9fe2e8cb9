import type { seller as english } from '../en/seller';

export const seller: typeof english = {
  allMarketplaces: 'Tout',
  link: {
    title: 'Compte vendeur',
    cardTitle: 'Sachez quand une offre ne se vend plus',
    cardMessage:
      'Associez votre compte vendeur Amazon pour suivre vos ventes, noter chaque offre et repérer les problèmes en quelques minutes.',
    assurance:
      'Vous vous connectez sur la page d’Amazon. Shelfgrade ne voit jamais votre mot de passe et ne modifie rien sans votre accord.',
    action: 'Associer le compte vendeur',
    relinkAction: 'Associer à nouveau',
    renewAction: 'Renouveler l’association',
    expiredTitle: 'Votre association à Amazon a expiré',
    revokedTitle: 'L’accès à Amazon a été retiré',
    endedMessage:
      'Vos offres ne sont plus surveillées et vos ventes restent masquées jusqu’à la prochaine association.',
    renewalDue:
      'Amazon met fin à cette association le {{date}}. Renouvelez-la pour que la surveillance continue.',
    completing: 'Association de votre compte vendeur…',
    completed: 'Compte vendeur associé',
    failedTitle: 'Votre compte n’a pas été associé',
    renewalTitle: 'Confirmez votre association à Amazon',
    renewalMessage:
      'Une dernière étape sur la page d’Amazon associe votre compte vendeur à {{email}} pour un an.',
    renewalAction: 'Continuer sur Amazon',
  },
  home: {
    checkTitle: 'Noter une fiche produit',
    checkDescription: 'Voyez quoi corriger, même sans association',
    sales: 'Ventes sur 30 jours',
    units: 'Unités',
    openIssues: 'Problèmes',
    changeCaption: 'vs 30 jours précédents',
    unitCount_one: '{{count, number}} unité',
    unitCount_other: '{{count, number}} unités',
    salesChart: 'Ventes par jour',
    updated: 'Mise à jour : {{time}}',
    firstSyncTitle: 'Récupération de vos chiffres chez Amazon',
    firstSyncMessage:
      'D’abord les ventes, puis vos offres. Comptez quelques minutes pour un grand compte.',
    syncFailed: 'Amazon ne répond pas : certains chiffres sont anciens ou manquants.',
    missingMarketplaces: 'Il manque encore les ventes pour : {{marketplaces}}.',
    noOffersTitle: 'Pas encore d’offre',
    noOffersMessage:
      'Les ventes apparaissent ici dans l’heure qui suit la mise en ligne de votre première offre sur Amazon.',
    offerLimit:
      'Vous avez plus de {{limit, number}} offres sur : {{marketplaces}}. Amazon nous permet de surveiller les {{limit, number}} premières, par SKU.',
    offerCount_one: '{{count, number}} offre · par quoi commencer',
    offerCount_other: '{{count, number}} offres · par quoi commencer',
  },
  issues: {
    title: 'Problèmes en cours',
    count_one: '{{count, number}} problème',
    count_other: '{{count, number}} problèmes, par ordre d’urgence',
    emptyTitle: 'Aucun problème en cours',
    emptyMessage:
      'Amazon ne signale rien sur ces offres. Voyez lesquelles pourraient mieux se vendre.',
    nextStep: 'Prochaine étape',
    statuses: {
      searchSuppressed: 'Masquée dans la recherche',
      listingSuppressed: 'Retirée de la vente',
      removed: 'Supprimée par Amazon',
      error: 'À corriger',
      warning: 'À améliorer',
      info: 'Remarque',
    },
    actions: {
      check: 'Corriger la fiche',
      imageStudio: 'Studio photo',
      sellerCentral: 'Ouvrir Seller Central',
    },
  },
  issueSteps: {
    image:
      'Remplacez l’image dans Seller Central. Une image principale ne montre que le produit, sur fond blanc pur.',
    text: 'Réécrivez le texte qu’Amazon désigne. L’audit de la fiche montre les mots à changer.',
    safety:
      'Ajoutez le fabricant, la personne responsable dans l’UE et les informations de sécurité dans « Gérer votre conformité » sur Seller Central.',
    price: 'Vérifiez le prix, ainsi que son minimum et son maximum, dans Seller Central.',
    approval:
      'Demandez l’autorisation de vendre ce produit dans Seller Central. Préparez une facture du fournisseur.',
    missingAttribute:
      'Modifiez l’offre dans Seller Central et ajoutez l’information qu’Amazon désigne.',
    invalidAttribute:
      'Modifiez l’offre dans Seller Central et corrigez la valeur qu’Amazon désigne.',
    other: 'Ouvrez « Corriger vos produits » dans Seller Central et suivez les étapes pour ce SKU.',
  },
  offers: {
    title: 'Mes offres',
    choose: 'Choisir mon produit',
    search: 'Chercher un titre, ASIN ou SKU',
    clearSearch: 'Effacer la recherche',
    findingFilter: 'Filtrer par constat',
    anyFinding: 'Tous les constats',
    count_one: '{{count, number}} produit',
    count_other: '{{count, number}} produits, le plus fort potentiel d’abord',
    sales: '{{amount}} en 30 jours',
    noSales: 'Aucune vente en 30 jours',
    noFindings: 'Rien à corriger',
    moreFindings: '{{finding}} et {{count}} de plus',
    notInCatalog: 'Absente du catalogue d’Amazon',
    provisional: 'Note provisoire',
    provisionalNote:
      'Note provisoire, en attendant les concurrents, l’image principale et les avis. Ouvrez l’offre pour la compléter.',
    emptyTitle: 'Pas encore d’offre',
    emptyMessage:
      'Vos offres apparaissent ici dans l’heure qui suit leur mise en ligne sur Amazon.',
    noMatchTitle: 'Aucune offre ne correspond',
    noMatchMessage: 'Essayez d’autres mots ou retirez les filtres.',
    clearFilters: 'Voir toutes les offres',
    refresh: 'Actualiser',
  },
  settings: {
    validUntil: 'Valable jusqu’au {{date}}',
    notLinked: 'Nécessaire pour les ventes, les notes des offres et les alertes.',
    unlink: 'Dissocier le compte vendeur',
    unlinkQuestion: 'Dissocier votre compte vendeur ?',
    unlinkExplanation:
      'La surveillance s’arrête. Shelfgrade efface son accès et sa copie de vos ventes, offres, alertes, termes suivis et modifications proposées. Rien ne change sur Amazon.',
    unlinkAction: 'Dissocier',
    unlinkedTitle: 'Compte dissocié, données effacées',
    unlinkedMessage:
      'Amazon affiche Shelfgrade comme autorisé tant que vous ne le désactivez pas dans Seller Central.',
    manageApps: 'Gérer vos applications',
  },
  errors: {
    consentRefused:
      'L’accès n’a pas été accordé sur la page d’Amazon. Seul l’utilisateur principal du compte peut l’accorder.',
    consentExpired:
      'Cette demande a expiré ou provient d’un autre compte Shelfgrade. Veuillez recommencer.',
    noSupportedMarketplace:
      'Ce compte vendeur ne vend ni au Royaume-Uni ni dans l’UE. Connectez-vous à Amazon avec votre compte européen.',
  },
};
