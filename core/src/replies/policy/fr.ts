import type { PolicyPatterns } from './policyPatterns';

const REVIEW =
  '(avis|commentaires?|évaluations?|(?<=(une|la|votre|ta|cette|bonnes?|mauvaises?|meilleure|belle|excellente|petite) )notes?|notation|appréciation|témoignage|feedback|étoiles?|starsymbol)';
const POSITIVE =
  '(positi(f|fs|ve|ves)|favorables?|élogieu*|sympa*|gentil*|enthousiaste|bienveillante?|maximale?|chaleureu*|excellente?)';
const NEGATIVE = '(négati*|mauvaise?s?|défavorables?|critiques?|(à )?(une|1|deux|2) étoiles?)';
const CHANGE =
  '(modifi*|chang*|supprim*|suppression|retir*|retrait|enlev*|enlèv*|effac*|revoir|revoyez|révis*|reconsidér*|repens*|réexamin*|réécri*|nuanc*|adouc*|annul*|corrig*|rectifi*|actualis*|réévalu*|ajust*|rehauss*|remont*|augment*|amélior*|édit*|(mett*|mise?) (vous )?à jour|reven* sur)';

export const FRENCH_POLICY_PATTERNS: PolicyPatterns = {
  review: [
    `${REVIEW}|(notez|évaluez) (nous|le|la|notre|ce|votre)|(nous|le) (noter|évaluer|notez|évaluez)|(noter|évaluer) (notre|le|ce|votre) (produit|achat|article|service|boutique)|partag* votre ~1 expérience (sur|avec (les|d) autres|en ligne)`,
  ],
  positiveSteering: [
    '(si|s|pour peu que|à condition|dans la mesure) ~6 (satisfa*|satisfaction|contente?s?|ravie?s?|(?<!s il vous )plaît|plu|aimez|adorez|plaisent|conquise?|appréciez|apprécié|convient|heureu*)',
    `(avant|au lieu|plutôt que) (de|d) ~1 (laisser|publier|poster|déposer|mettre|écrire|rédiger|donner)|(ne pas|éviter de|évitez de) ~1 (laisser|publier|poster|mettre|déposer)|(laissez|mettez|publiez) pas|(${REVIEW} ${NEGATIVE}|${NEGATIVE} ${REVIEW}) ~5 (nui*|pénalis*|tort|mal|préjudic*)`,
    `(${REVIEW} ${NEGATIVE}|${NEGATIVE} ${REVIEW}) ~10 (d abord|avant|chance|petite)|(souffr*|petite|familiale) ~8 (${REVIEW} ${NEGATIVE}|${NEGATIVE} ${REVIEW})|^(satisfaite?|contente?|ravie?|conquise?|convaincue?|séduite?)(?! de vous| d avoir| que)|(êtes vous|vous êtes) (satisfaite?|contente?|ravie?)|^(vous aimez|~3 vous (plaît|a plu)$)|(combien|à quel point) vous|clients? (satisfaite?s?|heureux)|(uniquement|seulement) si`,
    'si tout ~3 (bien|parfait|ordre|ok)|pas ~2 (pénalis*|sanctionn*|tenir rigueur)',
`${REVIEW} (que|uniquement|seulement) (si|s)`,
`éviter une? (${REVIEW} ${NEGATIVE}|${NEGATIVE} ${REVIEW})`,
'si nous ~4 (sourire|mérit*|bien fait|répondu à vos attentes)',
],
  positiveReviewRequest: [
    `(${REVIEW}|retour) (très |client )?${POSITIVE}|(bon|bons|bonne|bonnes|bel|belle|excellente?|super|gentil|gentille|meilleure|joli|jolie) (petite? )?${REVIEW}|(5|cinq|4|quatre) (belles )?(étoiles?|starsymbol)|starsymbol starsymbol starsymbol|maximum d étoiles|(mettre|mettez|donner|donnez|noter|notez|un|note de) ~1 5 (sur )?5`,
    '(noter|notez|évaluer|évaluez|notiez) ~3 (positivement|favorablement)|bien nous noter|(notant|notez nous) bien|(mot|mots) (gentils?|sympa*|positifs?) ~4 (amazon|page|fiche)|(dites|dire|montrez) aux autres ~7 (aimez|plaît|satisfaite?|ravie?|bien|adorez)|partag* votre (satisfaction|enthousiasme|bonne expérience|expérience positive)',
  ],
  change: [
    `${CHANGE} ~4 ${REVIEW}|(le|la|l) ${CHANGE}|${REVIEW} ~5 (supprimée?|retirée?|modifiée?|effacée?|enlevée?|mise? à jour|dispar*|à la hausse)|étoiles? (de plus|supplémentaires?)`,
    `${REVIEW} ~5 (toujours (d actualité|justifiée?)|plus d actualité|reflète)|seconde chance`,
    `${REVIEW} ~5 (en tenir compte|refléter)`,
'(nouveau|autre|second) (regard|coup d œil)|relire',
],
  reviewChangeRequest: [
    `${CHANGE} (votre|cette|ta) (critique|jugement|publication)|${CHANGE} ce que vous avez (écrit|publié)`,
`avant (de|d) (publier|poster|écrire|laisser) ~5 de ${NEGATIVE}`,
'votre (texte|critique|publication) ~9 (disparaître|retirée?|supprimée?)',
],
  reward: [
    'en (échange|contrepartie|remerciement)|pour vous (en )?remercier|récompens*|bons? (d achat|de réduction|cadeau)|cadeaux?|coupons?|réduction|une remise|gratuit*|offert*|offr*|percent|currency|bonus|est pour nous|à nos frais|surprise|chèque|(tirage|tirée?) au sort|concours|gagne*|un avoir|paypal|extension de garantie|geste commercial',
    `(contre|pour|après|dès|si|une fois|laissez|publiez|postez) ~6 ${REVIEW} ~8 (rembours*|remplac*|enverrons|recevrez|recevez)|(rembours*|remplac*) ~8 (si|dès|une fois|après|contre|à condition) ~6 ${REVIEW}`,
'nous \\w+ons ~10 (si|dès que|lorsque|quand) vous ~1 (laiss*|publi*|post*|rédig*|écriv*|dépos*)|prolong* ~2 garantie|petite attention|petit quelque chose',
],
  marketing: [
    'promo|promos|promotion*|coupons?|bons? (d achat|de réduction)|codes? (de )?(réduction|remise|avantage)|(avec|utilisez|saisissez) le code|(percent|currency) (de (réduction|remise|rabais)|sur (votre|tout*|notre|nos))|(réduction|remise|offerte?s?) ~3 prochaine?s? (commande|achat)s?|économisez|newsletter|lettre d information|soldes|opération (spéciale|commerciale)|ventes? (flash|privées?)|déstockage|moitié prix|prix (réduit|cassé)s?|programme de (fidélité|parrainage)|parrainez|club vip|jeu concours|black friday|prime day|offres? (spéciales?|exclusives?|exceptionnelles?|du moment|limitées?|de lancement)|profitez (de|d) ~2 (offres?|réduction|remise)',
    '(découvr*|visit*|parcour*|explor*|essay*|consult*|œil|tour|manquez|voir) ~4 (notre|nos) ~2 (boutique|gamme|collection|produits|articles|nouveautés|catalogue|site|offres|accessoires|meilleures ventes|vitrine|modèles)|(découvrez|essayez|connaissez vous) ~1 (notre|nos)|(notre|nos) (toute? )?(nouvelle|nouveau|nouveaux|nouvelles|autres) (gamme|collection|produits?|modèles?|articles)',
    '(pourrait|pourraient|devrait) ~1 vous (plaire|intéresser)|vous (aimerez|pourriez aimer|adorerez|apprécierez) (aussi|également|notre|nos)|nous (vendons|proposons) (aussi|également)|venons de (lancer|sortir)|recommandez nous|parlez de nous|laissez vous tenter|craquez pour',
    '(suivez|rejoignez|retrouvez|identifiez) nous|abonnez vous|nous suivre|facebook|instagram|insta|tiktok|youtube|pinterest|réseaux sociaux|(command*|achet*) ~3 (directement|en direct) (sur notre|chez|auprès)|moins chers? sur notre',
    '(nos autres|toute notre|le reste de notre) (?!clients|collègues|équipe|attention|entrepôts?)\\w+|(prochaine?s?|future?s?) (achats?|commandes?)(?! (n est|ne sera|est en|partira|arrivera))|(cette semaine|aujourd hui|ce week end) (seulement|uniquement)|durée limitée|ne (manquez|ratez) pas (?!de)|commandez (vite|dès|maintenant)|nouveautés?|boutique amazon|complétez votre|inscrivez vous|(tarif|prix) (préférentiel|spécial|de lancement)',
    '(actuellement|en ce moment) (à prix|moins cher|soldée?)|testeu(r|rs|se)|(produits|échantillons) gratuits|percent ~2 avec \\w+ \\d+',
'rejoignez (notre|nos)|liste de diffusion|avant première|lancements?|(notre|nos) (tout |toute )?(nouveau|nouvel|nouvelle|nouveaux|nouvelles) (?!adresse|transporteur|entrepôt|fournisseur|lot|stock|message|emballage|envoi|livraison)\\w+|vient de sortir|(irait|ira|se marie) (très bien|parfaitement|à merveille) avec|complément idéal|best sellers?|bons plans',
'(dans|sur) notre (boutique|catalogue|vitrine|magasin)(?<!(commande|achat|commandé|confiance) (dans|sur) notre \\w+)|toute la (gamme|collection)|(adorent|aiment|apprécient|achètent|recommandons|conseillons) (aussi |également )?(notre|nos)|nos concours|tentez (de gagner|votre chance)|livraison (offerte|gratuite) (dès|sur)|hashtag|(parlez|recommander) ~3 (amis|proches|entourage)',
'moins chère?s? (en direct|chez nous)|notre (communauté|club|collection)|(deux|2|un|1) achetés? ~3 offert',
'pensez à (nos|notre)|saviez vous que nous',
],
  externalContact: [
    'whats ?app|telegram|wechat|skype|(appelez|téléphonez) (nous|moi|notre)|(nous|m) (appeler|téléphoner)|(contactez|écrivez|contacter|joindre|écrire|joignables?) ~3 par (téléphone|e ?mail|mail|courriel|sms)|envoyez (nous|moi) un (e ?mail|mail|courriel|sms)|(en dehors|hors) (d )?amazon|sans passer par amazon|notre (propre )?(site|hotline|boutique en ligne)',
    '(envoy*|donn*|communiqu*|indiqu*|laiss*) ~2 votre (numéro de (téléphone|portable)|téléphone|(adresse )?(e ?mail|mail))',
  ],
  rightsDenial: [
    '(acceptons|faisons|effectuons|accordons) (pas|aucun|jamais) (les |de )?(retours?|remboursements?)|aucun (retour|remboursement) ~3 (possible|accepté|accordé)|ni reprise?s? ni (échangée?s?|remboursée?s?)|non remboursables?|(pas de|aucun) droit (de|au|à)|aucune garantie|(retours?|remboursements?) (ne sont|n est) pas (acceptés?|possibles?|autorisés?)|ventes? (est|sont) (définitives?|fermes?)|n avez pas droit|ne (pouvez|peut) pas ~1 (retourner|retourné|renvoyer|remboursé)',
  ],
  permitted: [
    `(merci|remercions|remercie) ~2 (pour|de(?! laisser)|d avoir) ((votre|vos|cet|cette|ce|ces|les|laissé|pris le temps de|laisser|partagé|un|une|très|bon|bel|belle|bonne|gentil|excellente?|5|cinq) ){1,6}(${REVIEW}|retour)( (${POSITIVE}|(5|cinq) étoiles))?|(transm*|lu|pris en compte|prenons) (votre|vos) ${REVIEW}|(votre|vos) ${REVIEW} (nous aide*|a été transmis|ont été transmis)`,
    'avis (de (passage|réception|livraison|expédition|mise)|d expédition|médical|contraire|d un (médecin|professionnel|pharmacien))|chang* d avis|à (mon|notre) avis|(pris|prenons|prends|prendre) bonne note|note de (crédit|frais)|évaluation (du|des|de (votre|la|l)) (dossier|dommages?|dégâts|demande|situation|problème|défaut|retour)|après évaluation',
    `(indépendamment de|indépendante? de|quel(le)? que soit|ne dépend pas|pas (liée?|conditionnée?)|aucune? (incidence|lien|rapport)|que vous laissiez) ~5 ${REVIEW}|(demandons|demanderons|proposons|offrons|pouvons) (jamais|pas|aucune?) ~10 ${REVIEW}|(pas (besoin|obligée?|tenue?)|inutile|nullement obligée?) de ${CHANGE} ~4 ${REVIEW}`,
    '(code promo|bon d achat|coupon|bon de réduction|promotion) ~3 (utilisée?|appliquée?|a été)',
`(cité|mentionné|décrit|signalé|évoqué)e?s? dans votre ${REVIEW}`,
],
};
