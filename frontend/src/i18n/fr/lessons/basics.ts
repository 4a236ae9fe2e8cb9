import type { basics as english } from '../../en/lessons/basics';

export const basics: typeof english = {
  title: {
    title: 'Un titre en {{maxTitleLength}} caractères',
    introduction:
      'Depuis juillet 2026, Amazon autorise {{maxTitleLength}} caractères par titre, espaces compris. Seuls les livres, la musique et la vidéo y échappent. Un titre plus long reste en ligne, mais Amazon peut le réécrire.',
    advice:
      'Commencez par la marque et le type de produit, puis son atout principal, puis la taille ou la quantité. Le reste va dans les points forts : {{maxHighlightsLength}} caractères sous le titre, qui comptent autant dans la recherche.',
    goodExample: 'Norvik Gourde Inox 750 ml, isotherme, vert forêt',
    badExample: 'MEILLEURE Gourde !!! Gourde de sport, Gourde pour l’école, cadeau idéal pour tous',
    quiz: {
      first: {
        question: 'Quelle longueur pour le titre d’une gourde ?',
        a: '200 caractères',
        b: '{{maxTitleLength}} caractères',
        c: 'Il n’y a pas de limite',
        explanation:
          'La limite est de {{maxTitleLength}} caractères, espaces compris. Celle de 200 ne s’applique plus.',
      },
      second: {
        question: 'Où placer les atouts qui ne tiennent plus ?',
        a: 'Dans le nom de marque',
        b: 'Sur l’image principale',
        c: 'Dans les points forts',
        explanation:
          'Les points forts s’affichent sous le titre et comptent autant dans la recherche.',
      },
      third: {
        question: 'Combien de fois un mot peut-il figurer dans le titre ?',
        a: 'Deux fois',
        b: 'Trois fois',
        c: 'Autant qu’il y a de place',
        explanation: 'Deux fois au plus. Les petits mots comme « de » et « et » ne comptent pas.',
      },
    },
  },
  bullets: {
    title: 'Des puces qui lèvent les doutes',
    introduction:
      'Les clients survolent les puces pour lever un doute : est-ce la bonne taille, est-ce solide, est-ce efficace ? Amazon en exige au moins {{minBulletCount}}. Écrivez-en {{recommendedBulletCount}}, une par sujet.',
    advice:
      'Commencez par un court intitulé et deux-points, puis donnez un fait vérifiable. Évitez les émojis, les symboles comme ™, les promesses de remboursement et les majuscules.',
    goodExample: 'Aucune fuite : un joint en silicone ferme le bouchon, même couchée dans un sac',
    badExample: '⭐ QUALITÉ INCROYABLE ⭐ Satisfait ou remboursé !',
    quiz: {
      first: {
        question: 'Combien de puces Amazon exige-t-il ?',
        a: 'Aucune',
        b: 'Une',
        c: 'Au moins {{minBulletCount}}',
        explanation:
          'Le minimum est de {{minBulletCount}}, et l’usage en recommande {{recommendedBulletCount}}.',
      },
      second: {
        question: 'Qu’est-ce qui est interdit dans une puce ?',
        a: '« Satisfait ou remboursé »',
        b: 'Une dimension',
        c: 'Un conseil d’entretien',
        explanation:
          'Les promesses de remboursement sont interdites. Dimensions et entretien sont ce que l’on cherche.',
      },
      third: {
        question: 'Quelle puce aide le plus ?',
        a: 'Une qualité premium digne de confiance',
        b: 'Compacte : 7 cm de large, tient dans un porte-gobelet',
        c: 'Le choix parfait pour tous',
        explanation:
          'Elle donne un fait et son intérêt. Les autres conviendraient à n’importe quel produit.',
      },
    },
  },
  mainImage: {
    title: 'Une image principale conforme',
    introduction:
      'L’image principale décide du clic, et son absence masque l’offre dans la recherche. Elle montre le produit entier, une seule fois, sur blanc pur, sans texte, cadre ni accessoire.',
    advice:
      'Le produit doit occuper au moins {{minImageFill}} du cadre. Dès {{minZoomSidePx}} pixels sur le grand côté, le zoom est possible. Visez {{recommendedImageCount}} images, pour montrer aussi l’échelle, les détails et l’usage.',
    goodExample: 'La gourde seule sur blanc pur, du haut au bas de l’image',
    badExample: 'La gourde sur une table grise, avec une pastille « Nouveau ! » et une plante',
    quiz: {
      first: {
        question: 'Quel fond pour l’image principale ?',
        a: 'Blanc pur',
        b: 'Toute couleur claire',
        c: 'La couleur de votre marque',
        explanation: 'Seul le blanc pur convient. Un gris clair forme un cadre dans les résultats.',
      },
      second: {
        question: 'Quelle part du cadre le produit doit-il occuper ?',
        a: 'Environ la moitié',
        b: 'Exactement deux tiers',
        c: 'Au moins {{minImageFill}}',
        explanation: 'Un grand produit se reconnaît mieux dans une petite vignette.',
      },
      third: {
        question: 'Où placer une image annotée avec les dimensions ?',
        a: 'En image principale',
        b: 'Parmi les autres images',
        c: 'Nulle part',
        explanation:
          'Le texte n’est interdit que sur l’image principale. Ailleurs, il répond aux questions.',
      },
    },
  },
};
