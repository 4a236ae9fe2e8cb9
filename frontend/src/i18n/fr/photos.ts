import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  field: {
    title: 'Ajoutez une photo du produit',
    selected: 'Votre photo',
    remove: 'Retirer la photo',
    sources: { camera: 'Caméra', library: 'Galerie' },
    tips: {
      background: 'Un fond uni, d’une autre couleur.',
      light: 'La lumière du jour, sans flash.',
      framing: 'De près, avec le produit en entier.',
    },
    cameraDeniedTitle: 'Accès à l’appareil photo désactivé',
    cameraDenied:
      'Shelfgrade a besoin de l’appareil photo pour photographier votre produit. Autorisez-le dans les réglages ou choisissez une photo dans la galerie.',
  },
  studio: {
    intro:
      'Nous détourons votre produit et le centrons sur un blanc pur, prêt à servir d’image principale.',
    start: 'Créer l’image principale',
    progress: 'Détourage de votre produit…',
    before: 'Avant',
    after: 'Après',
  },
  listing: {
    start: 'Créer la fiche',
    progress: 'Création de votre fiche…',
    stages: {
      cutOut: 'Détourage du produit',
      text: 'Rédaction et contrôle du texte',
      images: 'Création des images',
    },
    ready: 'Votre fiche pour {{domain}}',
    scoreNote: 'Notée sur le texte et les images. Elle n’a pas encore d’avis.',
    wordingUnchecked:
      'Nos règles de formulation ne couvrent pas cette langue. Vérifiez vous-même les allégations.',
    findings: 'Pour gagner des points',
    openEditor: 'Ouvrir l’éditeur',
  },
  facts: {
    title: 'Informations (facultatif)',
    explanation: 'Nous n’écrivons que ce que la photo montre et ce que vous indiquez.',
    clear: 'Effacer',
    names: {
      brand: 'Marque',
      material: 'Matière',
      size: 'Taille',
      details: 'Autres détails',
      contents: 'Contenu de la boîte',
      care: 'Entretien',
      compatibility: 'Compatibilité',
      power: 'Alimentation',
      ingredients: 'Ingrédients',
      ageRange: 'Tranche d’âge',
    },
    examples: {
      brand: 'Telle qu’enregistrée sur Amazon',
      material: 'Par exemple, acier inoxydable',
      size: 'Par exemple, 750 ml',
      details: 'Entretien, contenu, public visé',
    },
    missing: 'Ce que la photo ne dit pas',
    add: 'Compléter',
    rewrite: 'Rédiger à nouveau',
  },
  roles: { main: 'Principale', closeUp: 'Gros plan', feature: 'Atouts' },
  checks: {
    title: 'Contrôle de l’image principale',
    passed: 'Conforme',
    failed: 'Non conforme',
    background: 'Fond blanc pur',
    backgroundRule: 'Amazon exige RVB 255, 255, 255',
    fill: 'Le produit occupe {{fill}}',
    fillRule: 'Amazon exige au moins {{minFill}}',
    size: '{{widthPx, number}} × {{heightPx, number}} px',
    sizeRule: 'Le zoom demande au moins {{minSidePx, number}} px',
  },
  warnings: {
    uncertainMask:
      'Le contour du produit était incertain. Vérifiez les bords ou reprenez la photo sur un fond uni.',
    productCropped: 'Le produit touche le bord de la photo. Amazon veut le voir en entier.',
    lowResolution:
      'Le produit est trop petit sur la photo pour une image nette de 1 000 px. Rapprochez-vous.',
  },
  unusable: 'Il nous faut une autre photo',
  retake: 'Nouvelle photo',
  gallery: {
    save: 'Enregistrer dans la galerie',
    saveAll: 'Enregistrer les {{count}} images',
    saved_one: 'Image enregistrée dans la galerie',
    saved_other: '{{count}} images enregistrées dans la galerie',
    deniedTitle: 'Accès à la galerie désactivé',
    denied:
      'Shelfgrade a besoin de votre autorisation pour ajouter des images à la galerie. Vos photos lui restent invisibles.',
  },
  expiry: 'Nous conservons ces images {{count}} jours (jusqu’au {{date}}).',
  errors: {
    photoUnreadable: 'Ce fichier est endommagé ou n’est pas une photo. Choisissez-en un autre.',
    photoTooLarge: 'Cette photo dépasse {{limit}} Ko. Recadrez-la ou choisissez-en une autre.',
    photoTooManyPixels: 'Cette photo dépasse {{limit}} mégapixels. Choisissez-en une plus petite.',
    photoTooSmall:
      'Cette photo ne mesure que {{sidePx, number}} px, trop peu pour une image nette de {{limit, number}} px. Utilisez l’original ou reprenez-la.',
    photoWithoutProduct:
      'Aucun produit n’a été trouvé sur cette photo. Reprenez-la sur un fond uni.',
    dailyPhotoLimitReached:
      'Vous avez atteint la limite de {{limit}} photos par jour. Elle est réinitialisée à minuit UTC.',
    cameraUnavailable:
      'Impossible d’ouvrir l’appareil photo. Choisissez plutôt une photo dans la galerie.',
    gallerySaveFailed:
      'Impossible d’enregistrer l’image. Vérifiez l’espace libre de votre téléphone.',
  },
};
