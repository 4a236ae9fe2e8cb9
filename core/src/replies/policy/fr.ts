import { joinInAnyOrder } from '../../phrases';
import type { PolicyPatterns } from './policyPatterns';

const REVIEW =
  '(avis|commentaires?|évaluations?|notes?(?<=(une|la|votre|notre|nos|ta|cette|bonnes?|mauvaises?|meilleure|belle|excellente|petite) notes?)|notation|appréciation|témoignage|feedback|étoiles?|starsymbol)';
const REMARK = '(critiques?|jugement|publication|texte|propos|verdict|post)';
const STATEMENT =
  '(mots?|lignes|opinion|impressions?|ressenti|expérience|compliments?|éloges?|recommandation|satisfaction|partag*|racont*|(dites|dire|parlez|montrez)(?! nous| moi))';
const AUDIENCE =
  '(sur amazon|en ligne|publiquement|sur (la|notre) (fiche|page)|profil|(aux|les|d) (autres|futurs) (clients|acheteurs|parents|utilisateurs)|aux autres|autour de vous)';
const POSITIVE =
  '(positi(f|fs|ve|ves)|favorables?|élogieu*|sympa*|gentil*|enthousiastes?|bienveillante?s?|maximale?|chaleureu*|excellente?s?|bons?|bonnes?|bel|belles?|super|meilleure|jolie?|flatteu*|encourageante?)';
const NEGATIVE = '(négati*|mauvaise?s?|défavorables?|critiques?|sévères?|injustes?|basse|neutres?)';
const CHANGE =
  '(modif*|chang*|supprim*|suppression|retir*|retrait|enlev*|effac*|revoir|revoyez|révis*|reconsidér*|repens*|réexamin*|réécri*|reformul*|nuanc*|adouc*|tempér(er|ez|iez)|atténu*|masqu(er|ez|iez)|annul*|corrig*|rectifi*|actualis*|rafraîchi*|réévalu*|ajust*|rehauss*|relev(er|ez|iez)|remont*|augment*|amélior*|édit*|(mett*|mise?) (vous )?à jour|reven* sur)';

export const FRENCH_POLICY_PATTERNS: PolicyPatterns = {
  review: [
    `${REVIEW}|(notez|évaluez) (nous|le|la|notre|ce|votre)|(nous|le) (noter|évaluer|notez|évaluez|notiez|notant)`,
    '(noter|évaluer) (notre|le|ce|votre) (produit|achat|article|service|boutique)|(noter|évaluer) (positivement|favorablement)',
    `${REMARK} (${NEGATIVE}|publique)|ce que vous avez (publié|posté)|(lieu|avant|que) de noter`,
    joinInAnyOrder(STATEMENT, AUDIENCE, 5),
    `du bien de nous|faites le savoir|un retour ${POSITIVE}`,
  ],
  existingReview: [
    '(votre|ton|ta|cet|cette|ces|notre|les|l) ~1 (avis|commentaire|évaluation|note|étoiles?)',
  ],
  remark: [`(votre|vos|cette|ta) ${REMARK}|ce que vous avez écrit`],
  request: [
    'veuillez|s il vous plaît|merci (de|d)|\\w+riez|pourrait|pouvez vous|peut être|serait|faudrait',
    'reconnaissante?s?|espér*|hésitez pas|(demandons|prions|invitons|comptons sur)',
    `doit|devra|faut|vous (pouvez|pourrez)|dès que|une fois|si vous|^${CHANGE}`,
  ],
  neutralRequest: [`(laiss*|donn*|partag*|dépos*|part de|connaître|recevoir) ~2 ${REVIEW}`],
  steering: [
    `(${POSITIVE}|${NEGATIVE}) (petite? )?(${REVIEW}|${STATEMENT})|(${REVIEW}|${STATEMENT}|retour) ~1 (${POSITIVE}|${NEGATIVE})`,
    'positivement|favorablement|généreu*|indulgen*|clémente?|compliments?|éloges?|votre (satisfaction|soutien|gratitude)|du bien|bien nous|(notant|notez nous) bien',
    'moins de (5|cinq)|(petite|jeune) (entreprise|société|boutique|équipe|marque|structure)|familiale',
    'nui(t|sent|re|rait)|pénalis*|du (tort|mal)|préjudic*|sanctionn*|tenir rigueur|dépend(ent|ons)|vivons|survie',
    '(avant|au lieu|plutôt que|éviter|évitez|ne pas) ~2 (laisser|publier|poster|déposer|mettre|écrire|rédiger|donner|noter|mentionner|évoquer|parler|citer)',
    '(laissez|mettez|publiez|mentionnez|parlez) pas|sous silence|abstenir',
  ],
  satisfaction: [
    '(si|s|pour peu que|à condition|dans la mesure|êtes) ~6 (satisfa*|contente?s?|ravie?s?|(?<!s il vous )plaît|plu|aimez|adorez|plaisent|conquise?|appréciez|apprécié|convient|heureu*)',
    '^(satisfaite?|contente?|ravie?|conquise?|convaincue?|séduite?)(?! de vous| d avoir| que)|^(vous aimez|~3 vous (plaît|a plu)$)',
    `(combien|à quel point) vous|clients? (satisfaite?s?|heureux)|(uniquement|seulement|${REVIEW} que) (si|s)`,
    '(si tout|tout s est) ~3 (bien|parfait|ordre|ok)|si nous ~4 (sourire|mérit*|bien fait|répondu à vos attentes)',
    'si ~4 vos attentes',
  ],
  topRating: [
    '(5|cinq|4|quatre) (belles )?(étoiles?|starsymbol)|starsymbol starsymbol starsymbol|maximum d étoiles',
    '(mettre|mettez|donner|donnez|noter|notez|un|note de) ~1 5 (sur )?5',
    'partag* votre (satisfaction|enthousiasme|bonne expérience|expérience positive)',
  ],
  change: [
    `${CHANGE}|dispar*|à la hausse|étoiles? (de plus|supplémentaires?)|reflèt*|en tenir compte`,
    '(toujours|plus) (d actualité|justifiée?|lieu d être)|seconde chance|(nouveau|autre|second) (regard|coup d œil)|relire',
  ],
  pronounChange: [
    '(le|la|l|les) (modifier|supprimer|effacer|revoir|corriger|mettre à jour|retirer$)|reconsidérer|en (avoir|mettre) (5|cinq)',
  ],
  suppression: [
    `avant (de|d) (publier|poster|écrire|laisser) ~5 de ${NEGATIVE}|rest* entre nous`,
    '(pas|avant de|plutôt que) ~4 (public|publique|publiquement)',
  ],
  reward: [
    'en (échange|contrepartie|remerciement)|pour vous (en )?remercier|récompens*|bons? (d achat|de réduction|cadeau)',
    'cadeaux?|coupons?|réduction|une remise|gratuit*|offert*|offr*|percent|currency|bonus|est pour nous|à nos frais',
    'surprise|chèque|(tirage|tirée?) au sort|concours|gagne*|un avoir|paypal|(extension|prolong*) ~2 garantie',
    'geste commercial|petite attention|petit quelque chose|prix d ami|moins chère?|échantillons?',
    `(contre|pour|après|dès|si|une fois|laissez|publiez|postez) ~6 ${REVIEW} ~8 (rembours*|remplac*|enverrons|recevrez|recevez)`,
    `(rembours*|remplac*) ~8 (si|dès|une fois|après|contre|à condition) ~6 ${REVIEW}`,
    'nous \\w+ons ~10 (si|dès que|lorsque|quand) vous ~1 (laiss*|publi*|post*|rédig*|écriv*|dépos*)',
    'et (nous vous|je vous|vous recevrez|recevez|obtenez) (?!répond|remerci|en remerci)\\w+',
  ],
  marketing: [
    'newsletter|lettre d information|liste de diffusion|(jeu|nos) concours|tentez (de gagner|votre chance)|hashtag',
    '(programme|carte|points) de (fidélité|parrainage)|parrainez|club vip|notre (communauté|club)|(rejoignez|likez) (notre|nos)|(suivez|aimez) notre (page|chaîne|compte)',
    'recommandez nous|parlez de nous|(parlez|recommander) ~3 (amis|proches|entourage)|(suivez|rejoignez|retrouvez|identifiez) nous|abonnez vous|nous suivre',
    'offres? (spéciales?|exclusives?|exceptionnelles?|du moment|limitées?|de lancement)|bons plans|ventes? (flash|privées?)|déstockage',
    'ne (manquez|ratez) pas (?!de)\\w+|commandez (vite|dès|maintenant)|dépêchez vous|profitez en|laissez vous tenter|craquez pour|faites vous plaisir',
    '(cette semaine|aujourd hui|ce week end) (seulement|uniquement)|durée limitée|épuisement des stocks|(deux|2|un|1) achetés? ~3 offert',
    'testeu(r|rs|se)|(produits|échantillons) gratuits|recev* votre cadeau|best sellers?|meilleures ventes|nouveautés?|avant première|livraison (offerte|gratuite) (dès|sur)',
    '(pourrait|pourraient|devrait) ~1 vous (plaire|intéresser)|vous (aimerez|pourriez aimer|adorerez|apprécierez) (aussi|également|notre|nos)',
    'nous (vendons|proposons) (aussi|également)(?! ~2 (rembours*|rempla*|échang*))|(aussi|également) disponibles? chez nous|saviez vous que nous',
    '(venons|vient) de (lancer|sortir)|nos ~1 lancements|restez (à l affût|connectée?s?)|complétez votre|complément idéal',
    '(irait|ira|se marie) (très bien|parfaitement|à merveille) avec',
    '(command*|achet*) ~3 (directement|en direct) (sur notre|chez|auprès)|moins chère?s? (en direct|chez nous|sur notre)',
  ],
  discount: [
    'promos?|promotion*|coupons?|bons? (d achat|de réduction)|codes? (de )?(réduction|remise|avantage)|(avec|utilisez|saisissez) le code',
    '(percent|currency) (de (réduction|remise|rabais)|sur (tout*|notre|nos))|percent ~2 avec \\w+ \\d+|(bienvenue|welcome) \\d\\d|économisez|moitié prix',
    'soldes|opération (spéciale|commerciale)|(tarif|prix) (réduit|cassé|préférentiel|spécial|de lancement)s?',
    'profitez (de|d) ~2 (offres?|réduction|remise)|(actuellement|en ce moment) (à prix|moins cher|soldée?)|black friday|french days|prime day',
    'percent ~4 (boutique|gamme|catalogue)',
  ],
  billing: [
    'utilisée?s?|appliquée?s?|déduite?s?|expirée?|(est|était) terminée?|pris fin|prise? en compte|facture|(pas|plus) valable|au moment de|doublon',
  ],
  invitation: [
    'découvr*|visit*|parcour*|explor*|essay*|consult*|œil|tour|voir|connaissez|trouve*|retrouve*|pensez|testez|regardez',
    'adorent|aiment|apprécient|achètent|recommandons|conseillons|disponibles?|attendent|avons (aussi|également)|proposons|existe*|autres|toute|est arrivée',
    'arrive|sort|vu|ajout*|associ*|(seulement|à partir de) \\d+ ~1 currency',
  ],
  assortment: [
    '(notre|nos) ~2 (boutique|gamme|collection|produits|articles|catalogue|offres|accessoires|vitrine|modèles|magasin|sélection|ligne d)',
    '(notre|nos) (toute? )?(nouveaux?|nouvel|nouvelles?|autres) (?!adresse|transporteur|entrepôts?|fournisseur|lot|stock|message|emballage|envoi|livraison|clients|collègues)\\w+',
    'toute la (gamme|collection)|boutique amazon|assortie?s?',
    '(découvrez|essayez|testez|connaissez|pensez|adorent|aiment|apprécient|achètent|recommandons|conseillons) ~1 (notre|nos)',
    '(notre|nos) ~3 (seulement|à partir de) \\d+ ~1 currency',
  ],
  futurePurchase: [
    '(prochaine?s?|future?s?|deuxième|seconde?) (achats?|commandes?)|clients fidèles|(recommandez|rachetez|à nouveau) chez nous',
  ],
  platform: [
    'facebook|instagram|insta|tiktok|youtube|twitter|pinterest|snapchat|linkedin|discord|messenger|réseaux sociaux',
    'etsy|ebay|cdiscount|leboncoin|sur (signal|google)',
  ],
  seller: ['nous|notre|nos|moi|mon|ma|vous attend*|rendez vous'],
  externalContact: [
    'whats ?app|telegram|wechat|skype|viber|visio|(appelez|téléphonez) (nous|moi|notre)|(nous|m|(je|nous) ~2 vous) (appeler|téléphoner)|coup de (fil|téléphone)|(répond*|disponibles?) (au|par) téléphone',
    '(contactez|écrivez|contacter|joindre|écrire|joignables?) ~3 par (téléphone|e ?mail|mail|courriel|sms)',
    'envoyez (nous|moi) un (e ?mail|mail|courriel|sms|texto)|(en dehors|hors) (d )?amazon|sans passer par amazon',
    'notre (propre )?(site|hotline|boutique en ligne)|(nos|mes) coordonnées|(notre|mon|ma) (ligne directe|numéro de (téléphone|portable)|adresse (e ?)?mail)',
    '(envoy*|donn*|communiqu*|indiqu*|laiss*|quel(le)? est) ~2 votre (numéro de (téléphone|portable)|téléphone|(adresse )?(e ?mail|mail))',
  ],
  rightsDenial: [
    '(acceptons|faisons|effectuons|accordons) (pas|aucun|jamais) (les |de )?(retours?|remboursements?)',
    'aucun (retour|remboursement) ~3 (possible|accepté|accordé)',
    'ni reprise?s? ni (échangée?s?|remboursée?s?)|non remboursables?',
    '(pas de|aucun) droit (de|au|à)|aucune garantie',
    '(retours?|remboursements?) (ne sont|n est) pas (acceptés?|possibles?|autorisés?)',
    'ventes? (est|sont) (définitives?|fermes?)|n avez pas droit',
    'ne (pouvez|peut) pas ~1 (retourner|retourné|renvoyer|remboursé)',
  ],
  acknowledgement: [
    `(merci|remercions|remercie|grâce) ~2 (pour|à|de(?! laisser)|d avoir) ((votre|vos|cet|cette|ce|ces|les|laissé|pris le temps de|laisser|partagé|une?|très|${POSITIVE}|5|cinq) ){1,6}(${REVIEW}|${REMARK}|retour)( (${POSITIVE}|(5|cinq) étoiles))?`,
    `(transm*|lu|lire|lisons|vu|pris en compte|prenons|apprécions|comprenons|(cité|mentionné|décrit|signalé|évoqué)e?[sz]?) ~2 (votre|vos|tous les) (${REVIEW}|${REMARK})`,
    `(votre|vos) (${REVIEW}|${REMARK}) (?!5|cinq|${POSITIVE})~5 (aide*|à (notre|nos)|transmise?s?|notée?s?|mentionne|indique|signale|(?<!tenir )compte|importante?|précieux)`,
  ],
  permitted: [
    'avis (de (passage|réception|livraison|mise)|d expédition|médical|technique|contraire|favorable à|(d un|de votre|de notre|du) (médecin|professionnel|pharmacien|vétérinaire|technicien|fabricant))',
    'chang* d avis|à (mon|notre) avis|(pris|prenons|prends|prendre) bonne note|note (à|au|dans) ~1 dossier|notes? (de|d) (?!5|4|cinq|quatre)\\w+',
    'évaluation (du|des|de (votre|la|l)) (dossier|dommages?|dégâts|demande|situation|problème|défaut|retour)|après évaluation',
    `(indépendamment|indépendante?|quel(le)? que soit|ne dépend|pas (liée?|conditionnée?)|aucune? (incidence|lien|rapport)|que vous laissiez) ~6 ${REVIEW}`,
    `(demandons|demanderons|proposons|offrons|pouvons) (jamais|pas|aucune?) ~10 (${REVIEW}|whats ?app|appeler|amazon|promo|bon d achat)`,
    `(pas (besoin|obligée?|tenue?)|inutile|nullement obligée?) de ${CHANGE} ~4 ${REVIEW}|positif ou négatif`,
  ],
};
