import { stopwords } from '@orama/stopwords/french';
import { createLexicon } from './createLexicon';

export const FRENCH = createLexicon({
  language: 'fr',
  words: {
    functionWord: `${stopwords.join(' ')} a ça très plus moins tout toute tous toutes aussi encore déjà toujours vraiment assez peu beaucoup
      comme chez contre dont entre sous vers après avant depuis pendant dès si alors quand puis enfin juste plutôt autre autres
      quelque quelques plusieurs chaque celui celle ceux dedans dessus autour être avoir faut peut peux malgré surtout ainsi lors voilà
      parfois souvent presque sinon lorsque puisque parce tant autant quasiment finalement ensuite bref certes seulement`,
    filler: `nouveau nouvelle premier première deuxième second seconde dernier dernière petit petite petits petites grand grande gros grosse
      seul seule deux trois quatre cinq vrai vraie long longue rapide rapidement vite longtemps fort forte totalement absolument complètement
      acheté acheter achète commandé reçu utilisé utilise utiliser essayé testé fait faire fais font mis mettre met laisse donne
      trouve pense dire dit voir vu va vais reste arrivé arrive merci ok oui maintenant également simplement hyper ultra tellement franchement bien mal trop ml cm kg`,
    genericNoun: `produit produits article articles chose choses truc objet appareil marque achat achats commande amazon avis commentaire commentaires
      étoile étoiles note temps fois jour jours journée semaine semaines mois an ans année années heure heures minute minutes nuit matin
      soir moment instant hiver début fin bout suite cas part côté point place façon sorte type genre fait effet problème idée expérience
      différence impression rapport femme mari fils fille enfant enfants mère famille ami amie personne personnes gens monde maison
      argent euro euros utilisation utilisations usage application applications emploi essai test attente attentes besoin attention vie
      cadeau retour remboursement contraire niveau top moitié nombre choix solution mieux plupart peine coup final
      lendemain amis travail job tonnerre merveille air chemin`,
    subjectPronoun: 'je j il elle ils elles on nous vous ne ça cela',
    preposition: 'dans sur sous pour par chez contre en vers',
    nounIntroducer: 'le la les l un une des du au aux son sa ses leur leurs',
    personalPossessive: 'mon ma mes notre nos votre vos',
    possessiveOrNoun: 'son sons',
    compoundLink: 'de d à',
    demonstrative: 'ce cet cette ces',
    copula: 'est sont était étaient',
    negator: 'aucun aucune sans ni non zéro peu moins',
    trailingNegator: 'pas jamais rien guère',
    subordinator: 'que si quand lorsque puis',
    conjunction: 'et car donc qui',
    contrast:
      'mais cependant toutefois pourtant dommage malheureusement bémol hélas sauf inconvénient',
  },
  verdictWords: 'fonctionne fonctionnent marche marchent',
  positive: `bon, bons, bonne*, bien, super, top, excellent*, parfait*, génial*, agréable*, satisfait*, content/contente, ravi/ravie, recommande*,
    adore*, aime, meilleur*, idéal*, pratique*, beau, belle*, joli*, doux, douce*, nickel, impeccable*, formidable*, magnifique*, incroyable*, facile*`,
  negative: `mauvais*, mal, nul, nulle*, déçu*, décevant*, déception, horrible*, désagréable*, arnaque, médiocre*, catastroph*, problème*, souci*,
    difficile*, impossible, déconseille*, éviter, fuir, fuyez, pire, faible*, insatisfait*, mécontent*, inutilisable*, poubelle, insupportable*, défaut*, trop,
    écaill*, rayé*, abîmé*, tordu*, déformé*, coinc*, bloqu*`,
  aspects: {
    effectiveness: `+efficac*, -inefficac*, -inutile*, +fonctionn*, +marche/marchent, -aucun/sans effet*/résultat*, -sert/servent à rien, résultat*, +fait le/son job/travail/boulot`,
    durability: `-cassé*, -fragile*, -panne, -défectueu*, -fonctionne*/marche/charge plus, +solide*, solidité, +robuste*, +résistant*, -rouill*, -déchiré*, -fissur*, durée de vie`,
    quality: 'qualité, finition*, -bas de gamme, -camelote',
    leaks:
      '-fuit/fuite/fuites/fuient/fui/fuyait, +étanche*, +imperméable*, -coulé/coulait, -renversé*',
    smell:
      '+sent/sentent bon, odeur*, parfum*, senteur*, sent/sentent/sentait, -pue/puent/puanteur, -nauséabond*',
    taste: 'goût/goûts, saveur*, +délicieu*',
    texture:
      'texture*, consistance, -gras, -collant/collante, +pénètre*, +absorb*, +onctueu*, -trop liquide/épais*/grasse, +pas/non grasse',
    skinReaction: '-allergi*, -irritation*/irrite, -réaction*, -brûlure*/brûle, -picot*, +toléré*',
    ingredients: 'composition, compo, ingrédient*, formule, paraben*, additif*',
    size: 'taille/tailles, -trop/peu petit*/grand*/serré*/court*/large*/étroit*, -plus petit*/grand* que, dimension*, -encombrant*, format',
    weight: 'poids, -lourd/lourde',
    colour: 'couleur*, coloris, -déteint/décolor*',
    design: 'design, esthétique*, +élégant*',
    comfort: '+confortable*, confort, -inconfort*',
    noise: '-bruit/bruits, -bruyant*, +silencieu*, -grince*',
    stability:
      '+stable/stables, stabilité, -instable*, -bancal*, -glisse/glissant*, +antidérapant*, -se décolle*',
    easeOfUse:
      '+facile*/simple*/facilité à/d utiliser/utilisation/emploi/appliquer, -difficile* à/d utiliser/utilisation/appliquer, -compliqué*, +intuiti*',
    setup:
      '+facile*/simple* à installer/monter, -difficile* à installer/monter, installation, montage, assemblage',
    instructions: 'notice*, mode d emploi, instruction*, explication*',
    cleaning:
      '+facile* à nettoyer/laver, -difficile*/impossible à nettoyer/laver, lave vaisselle, +lavable*, entretien',
    compatibility: '+compatib*, -incompatib*',
    price:
      'prix, qualité prix, tarif*, -cher/chère/chers, +abordable*, +économique*, -onéreu*, +bon marché',
    description:
      '+conforme*, description, descriptif, +correspond*, -trompeu*, -mensong*, -mauvais article',
    authenticity: '-contrefaçon*, -un faux, -faux produit, +authentique*',
    missingParts: '-manquant*, -manquait, -il manque, -incomplet*, -moitié vide',
    damage:
      '-endommagé*, -article/produit abîmé*, -arrivé*/reçu*/livré*/colis/carton cassé*/abîmé*/ouvert*/rayé*, -cabossé*, -écrasé*, -déjà ouvert*/utilisé*',
    packaging: 'emballage*, emballé*, packaging, carton, conditionnement',
    delivery: 'livraison*, livreur, colis, expédition, envoi, -retard, -jamais reçu*',
    service: 'service client*, sav, vendeur*, garantie',
    changedMind:
      '-changé/changement d avis, -commandé*/acheté* par erreur, -erreur de commande, -n en ai plus besoin',
  },
});
