import type { TemplateParts } from './templateParts';

export const FRENCH_TEMPLATE_PARTS: TemplateParts = {
  greetings: { friendly: 'Bonjour,', formal: 'Madame, Monsieur,', brief: 'Bonjour,' },
  thanks: 'Merci pour votre message.',
  getThanksForOrder: (orderId) => `Merci pour votre message concernant la commande ${orderId}.`,
  acknowledgements: {
    deliveryStatus: 'Nous sommes désolés que vous attendiez encore votre colis.',
    damagedOrDefective: 'Nous sommes désolés que votre article ne soit pas en parfait état.',
    wrongOrMissingItem: 'Nous sommes désolés que la livraison ne corresponde pas à votre commande.',
    returnOrRefund: 'Nous regrettons que l’article ne vous ait pas convenu.',
    cancellation: 'Nous avons bien reçu votre demande d’annulation.',
    invoice: 'Nous nous occupons volontiers de votre facture.',
    productQuestion: 'Nous répondons volontiers à votre question.',
    safetyIncident:
      'Nous sommes sincèrement désolés de cet incident, que nous prenons très au sérieux. Cessez dès maintenant d’utiliser le produit et conservez-le en lieu sûr, hors de portée des enfants. En cas de blessure ou de malaise, consultez un médecin sans attendre.',
    other: 'Nous sommes là pour vous aider.',
  },
  resolutions: {
    shareTracking:
      'Votre colis est acheminé par [transporteur] sous le numéro [numéro de suivi] et devrait arriver le [date de livraison]. Vous pouvez le suivre dans « Vos commandes » sur votre compte Amazon.',
    traceParcel:
      'Nous allons demander au transporteur de rechercher votre colis et vous écrirons ici au plus tard le [date].',
    replacement:
      'Nous vous envoyons un article de remplacement, sans frais. Il partira le [date d’expédition].',
    refund:
      'Nous vous remboursons intégralement sur votre moyen de paiement initial. Amazon vous le confirmera dès que l’opération sera effectuée.',
    partialRefund:
      'Si vous souhaitez garder l’article, nous pouvons vous rembourser [montant] sur votre moyen de paiement initial. Dites-nous si cela vous convient. Vos droits légaux restent inchangés.',
    acceptReturn:
      'Vous pouvez bien sûr retourner l’article. Sélectionnez-le dans « Vos commandes » sur votre compte Amazon et suivez les étapes du retour. Nous vous rembourserons dès qu’il nous aura été réexpédié.',
    confirmCancellation:
      'Nous annulons votre commande : elle ne sera ni expédiée ni facturée. Amazon vous confirmera l’annulation.',
    alreadyShipped:
      'Votre commande a déjà été expédiée et nous ne pouvons plus l’arrêter. Vous pouvez refuser le colis ou le retourner depuis « Vos commandes » sur votre compte Amazon ; nous vous rembourserons ensuite.',
    sendInvoice:
      'Vous trouverez votre facture en pièce jointe. Si une information doit être corrigée, n’hésitez pas à nous le dire.',
    answer: '[votre réponse]',
    askForDetails:
      'Pourriez-vous nous en dire un peu plus, afin que nous vous apportions la bonne réponse ?',
  },
  resolutionsByIntent: {
    damagedOrDefective: {
      askForDetails:
        'Pourriez-vous nous envoyer une photo du problème et nous dire quand vous l’avez constaté ? Nous trouverons ainsi rapidement la bonne solution.',
    },
    wrongOrMissingItem: {
      replacement:
        'Nous vous envoyons sans frais ce que vous auriez dû recevoir. Le colis partira le [date d’expédition].',
      askForDetails:
        'Pourriez-vous nous envoyer une photo de ce que vous avez reçu, avec l’étiquette de l’emballage ? Nous pourrons ainsi corriger l’erreur rapidement.',
    },
    returnOrRefund: {
      askForDetails:
        'Pourriez-vous nous préciser de quel article il s’agit, et si vous l’avez déjà renvoyé ?',
    },
    invoice: {
      askForDetails:
        'Merci de nous indiquer le nom et l’adresse de facturation à y faire figurer et, pour une entreprise, votre numéro de TVA.',
    },
    safetyIncident: {
      askForDetails:
        'Dès que possible, décrivez-nous ce qui s’est passé et à quel moment, et joignez des photos du produit et de son numéro de lot ou de série, afin que nous puissions enquêter.',
    },
  },
  closings: {
    friendly:
      'Si nous pouvons faire autre chose pour vous, répondez simplement ici.\n\nBien à vous',
    formal: 'Nous restons à votre disposition pour toute autre question.\n\nSincères salutations',
    brief: 'Cordialement',
  },
};
