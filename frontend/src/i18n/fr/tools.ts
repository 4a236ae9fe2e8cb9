import type { tools as english } from '../en/tools';
import { common } from './common';

export const tools: typeof english = {
  names: {
    ...common.jobs.kinds,
    scanner: 'Scanner',
    fees: 'Frais et bénéfice',
    ppc: 'PPC',
    deal: 'Vente flash',
    coupon: 'Coupon',
    reorder: 'Réassort',
    keywords: 'Outil de mots-clés',
  },
  descriptions: {
    reviewAnalysis: 'Ce qui plaît et déplaît aux acheteurs',
    buyerReply: 'Une réponse sûre, dans sa langue',
    returnReducer: 'Pourquoi les articles reviennent',
    fees: 'FBA face à votre propre expédition',
    ppc: 'ACOS d’équilibre et enchère maximale',
    deal: 'Les ventes en plus qu’elle doit apporter',
    coupon: 'Ce que coûte vraiment un coupon',
    reorder: 'Quand et combien commander',
    keywords: 'Remplir les 249 octets, même hors ligne',
    indexCheck: 'Les termes qui trouvent votre produit',
    shoppingAiCheck: 'Répondre aux questions des clients',
    textCheck: 'Allégations interdites et risques juridiques',
    categoryCheck: 'Figurer là où les acheteurs cherchent',
  },
  groups: {
    buyers: 'Avis et acheteurs',
    calculators: 'Calculateurs · même hors ligne',
    text: 'Recherche et texte de la fiche',
  },
  results: {
    title: 'Résultats récents',
    showAll: 'Voir tous les résultats',
    running: 'En cours',
    failed: 'Échec',
    new: 'Nouveau',
    emptyTitle: 'Aucun résultat pour l’instant',
    empty:
      'Études de marché, analyses, réponses et photos s’affichent ici dès que vous utilisez un outil.',
    chooseTool: 'Choisir un outil',
  },
  keywords: {
    fields: {
      text: 'Mots-clés',
      title: 'Titre du produit (facultatif)',
      brand: 'Votre marque (facultatif)',
    },
    placeholder: 'Saisissez ou collez vos mots-clés, les plus importants d’abord',
    empty:
      'Virgules, sauts de ligne et répétitions ne gênent pas. Vous obtenez une ligne propre pour le champ des termes de recherche de Seller Central, sans les mots déjà dans votre titre.',
    byteCounter: '{{byteCount}} / {{limit}} octets',
    typedBytes_one: '{{count}} octet saisi',
    typedBytes_other: '{{count, number}} octets saisis',
    freeBytes_one: '{{count}} libre',
    freeBytes_other: '{{count}} libres',
    trimmed: 'Raccourci',
    trimWarning_one:
      '{{count}} mot ne tenait pas dans {{limit}} octets et a été retiré. Placez les mots les plus importants en premier.',
    trimWarning_other:
      '{{count, number}} mots ne tenaient pas dans {{limit}} octets et ont été retirés. Placez les mots les plus importants en premier.',
    prohibitedOptions: 'Marque et mots interdits',
    removeProhibited: 'Retirer les mots interdits',
    resultTitle: 'Termes de recherche',
    nothingLeft: 'Il ne reste aucun mot. Ajoutez des mots absents de votre titre.',
    prohibitedTitle: 'Interdits par Amazon',
    removedTitle: 'Ce que nous avons retiré',
    moreWords: 'et {{wordCount, number}} de plus',
    removalReasons: {
      duplicate: 'En double : une fois suffit',
      inTitle: 'Déjà dans votre titre',
      stopWord: 'Mots de liaison ignorés par la recherche',
      plural: 'Singulier ou pluriel déjà couvert',
      prohibited: 'Interdits par Amazon',
      overLimit: 'Plus de place',
    },
    prohibitionReasons: {
      brand: 'Noms de marque',
      asin: 'ASIN',
      temporary: 'Mentions temporaires',
      subjective: 'Affirmations subjectives',
      profanity: 'Mots offensants',
    },
  },
};
