import type { offerRules as english } from '../../en/auditRules/offerRules';

export const offerRules: typeof english = {
  imagesMissing: {
    label: 'Aucune image',
    headline: 'La fiche n’a aucune image',
    reason: 'Amazon retire de la recherche une offre sans image principale.',
    fix: 'Ajoutez une photo du produit sur fond blanc pur.',
  },
  imagesTooFew: {
    label: 'Trop peu d’images',
    headline_one: 'Seulement {{count}} image',
    headline_other: 'Seulement {{count}} images',
    reason:
      'Amazon en conseille {{limit}} et une vidéo. Sur téléphone, on fait défiler avant de lire.',
    fix: 'Montrez le produit en situation, sa taille, un gros plan et le contenu de la boîte.',
  },
  mainImageTooSmall: {
    label: 'Image principale trop petite',
    headline: 'L’image principale ne fait que {{size}} px',
    reason: 'Amazon exige au moins {{limit}} px sur le plus grand côté.',
    fix: 'Envoyez l’original en 1 600 px ou plus, sans l’agrandir.',
  },
  mainImageNoZoom: {
    label: 'Image principale sans zoom',
    headline: 'À {{size}} px, l’image principale n’a pas de zoom',
    reason: 'Le zoom demande {{limit}} px sur le plus grand côté.',
    fix: 'Envoyez l’original en 1 600 px ou plus.',
  },
  mainImageTooLarge: {
    label: 'Image principale trop grande',
    headline: 'L’image principale fait {{size}} px',
    reason: 'Amazon accepte au plus {{limit}} px sur le plus grand côté.',
    fix: 'Réduisez-la à environ 3 000 px.',
  },
  mainImageBackground: {
    label: 'Fond non blanc',
    headline: 'L’image principale n’est pas sur fond blanc pur',
    reason: 'Amazon exige le RVB 255, 255, 255 et peut retirer l’offre de la recherche.',
    fix: 'Détourez le produit sur fond blanc avec le studio photo.',
  },
  mainImageFill: {
    label: 'Produit trop petit dans l’image',
    headline: 'Le produit n’occupe que {{percent}} % de l’image principale',
    reason: 'Amazon exige {{limit}} %. Un petit produit se perd dans les résultats.',
    fix: 'Recadrez la marge blanche.',
  },
  reviewsNone: {
    label: 'Aucun avis',
    headline: 'Il n’y a pas encore d’avis',
    reason: 'La plupart des clients ignorent un produit sans étoiles.',
    fix: 'Utilisez « Demander un avis » à chaque commande, ou inscrivez-vous à Amazon Vine.',
  },
  reviewsTooFew: {
    label: 'Peu d’avis',
    headline_one: 'Seulement {{count}} avis',
    headline_other: 'Seulement {{count}} avis',
    reason: 'Les vendeurs en attendent souvent {{limit}} avant d’investir en publicité.',
    fix: 'Utilisez « Demander un avis » à chaque commande, sans jamais offrir de contrepartie.',
  },
  ratingLow: {
    label: 'Note faible',
    headline: 'La note est de {{rating}} sur 5',
    reason:
      'Sous {{limit}} étoiles, peu de clients achètent et la publicité est rarement rentable.',
    fix: 'Lancez une analyse des avis, puis corrigez le reproche le plus fréquent.',
  },
  ratingBelowDeals: {
    label: 'Note trop basse pour les offres',
    headline: '{{rating}} étoiles ne suffisent pas pour les ventes flash',
    reason: 'Les ventes flash d’Amazon exigent en général {{limit}} étoiles.',
    fix: 'Lancez une analyse des avis, puis corrigez le reproche le plus fréquent.',
  },
  reviewComplaints: {
    label: 'Reproches récurrents',
    headline: 'Les avis reprochent : {{topics}}',
    reason:
      'Le reproche le plus fréquent figure dans {{percent}} % des avis, et Amazon le montre aux clients.',
    fix: 'Corrigez la cause, ou ajustez les attentes dans les puces et les images.',
  },
  gpsrManufacturer: {
    label: 'Fabricant non renseigné',
    headline: 'Les coordonnées du fabricant manquent',
    reason:
      'Dans l’UE, une offre doit indiquer le nom et les adresses postale et électronique du fabricant.',
    fix: 'Ajoutez-les dans Seller Central, sous Sécurité et conformité.',
  },
  gpsrResponsiblePerson: {
    label: 'Personne responsable absente',
    headline: 'Aucune personne responsable dans l’UE n’est indiquée',
    reason: 'Elle est obligatoire si le fabricant est établi hors de l’UE.',
    fix: 'Ajoutez son nom et son adresse dans Seller Central, sous Sécurité et conformité.',
  },
  gpsrSafetyInformation: {
    label: 'Consignes de sécurité absentes',
    headline: 'Les avertissements et consignes de sécurité manquent',
    reason: 'Dans l’UE, une offre doit les afficher dans la langue locale.',
    fix: 'Ajoutez-les sous Sécurité et conformité, ou attestez que le produit n’en a pas besoin.',
  },
};
