import type { IntentPatterns } from './intentPatterns';

const SHIPMENT = '(commande|colis|paquet|livraison|envoi|article|achat|produit)';
const RECEIVED = '(reçue?s?|reçois|livrée?s?|envoyée?s?|arrivée?s?|expédiée?s?)';
const COUNT = '(\\d+|un|une|deux|trois|quatre|cinq|six|huit|dix|la moitié)';
const DOCUMENT =
  '(factures?|facturation|justificatif*|preuve (d achat|de paiement)|ticket de caisse|(un|le|mon|de) reçu)';
const REMEDY = '(rembours*|retour|retourner|renvoyer|annul*|échange*)';
const OPERATE =
  '(fonctionn*|march*|allum*|charg*|recharg*|démarr*|chauff*|ferm*|ouvr*|tourn*|répond|répondent|connect*|tient|tiennent|aspir*|éclair*|gonfl*|colle|éteint|réagit)';

export const FRENCH_INTENT_PATTERNS: IntentPatterns = {
  deliveryStatus: [
    `où (en )?(est|sont|se trouve) ~2 ${SHIPMENT}s?|où (est (il|elle)|(il|elle) (est|se trouve))(?! fabriqu*)`,
    `(pas|jamais|rien|non) (encore |été |toujours ){0,2}${RECEIVED}(?! ~1 (rembours*|argent|facture|bonne?|le bon))|n arrive (toujours )?pas(?! à)|toujours (rien|pas là)|(pas de|aucune?|sans) (nouvelles?|trace|colis|livraison)(?! ~2 rembours*)`,
    'quand ~7 (livrée?s?|livrer|livraison|expédi*|arriv*|envoyée?|envoyer|recev*(?! ~1 (rembours*|argent)))|(arriver*|livrée?|recevoir|recevrai|l avoir|l aurai) ~3 (avant|à temps|d ici|quand)',
    'suivi|tracking|(indiquée?|marquée?|notée?|indique|affiche|déclarée?|apparaît|soi disant) ~3 livrée?|(date|délais?|statut|adresse|tentative|retard) de (la )?livraison|avis de passage|en transit|en cours d acheminement|mauvaise adresse',
    `${SHIPMENT} ~5 (retard|perdue?|égarée?|bloquée?|volée?|disparue?|en route|partie?(?! d))|attend* ~5 (ma|mon|le|la) ${SHIPMENT}|(nouvelles|statut|état) de (ma|mon) ${SHIPMENT}|(a t (il|elle) été|avez vous) ~1 (expédiée?|envoyée?)`,
    '(remis|déposé|laissé|livré) ~3 (gardien*|voisin*|ailleurs|inconnu|poubelle)|(pas|plus) (bougé|de mouvement)|bouge (pas|plus) depuis|rien (vu|eu|dans (ma|la) boîte)|se fait attendre',
    '(aurais|aurait|devais|devait) (dû )?~1 (avoir|recevoir|arriver|être livrée?) (le \\d+|hier|lundi|mardi|mercredi|jeudi|vendredi|samedi|il y a|depuis|la semaine)|(finir par|un jour) (venir|arriver)|est (déjà )?parti (ou|oui)',
`(écrit|dit|mis|annoncée?|signalée?) ~1 livrée?|n ai (toujours )?rien(?! (contre|à|fait|compris|demandé|touché))|(aurai|avoir|arriver*|recevoir|recevrai|là) ~1 pour (noël|son|le|les|samedi|vendredi|l anniversaire)|mains vides|(pas|jamais) ~1 parvenue?|en (cours de )?préparation|(qu en est il|que se passe t il) ~2 ${SHIPMENT}`,
'à l expéditeur',
`(arrive|arrivera|livrée?|expédiée?|reçois|recevoir|pour) quand|(chercher|retirer|récupérer) (le|mon|ma) ${SHIPMENT}`,
'(quelle date|quel jour|quel délai|comptez vous) ~4 (expédi*|livr*|envoy*|recev*)',
'(il|elle|c) est où|(aucun|pas de|aucune) ~2 (expédition|envoi)|est (il|elle) partie?',
`ni (l|le|ma|mon|la) ${SHIPMENT}`,
],
  deliveryStatusHints: [
    'colissimo|chronopost|la poste|mondial relay|point relais|dpd|dhl|ups|gls|transporteur|livreur|facteur|voisins?|boîte aux lettres|livraison|expédition|colis|attends|retard|devait (arriver|être)|commandé il y a|prévue?',
    'porte|gardien|relais|consigne|signature|douane|lundi|mardi|mercredi|jeudi|vendredi|samedi|(ça fait|cela fait|depuis|voilà) ~2 (jours|semaines?|mois)|attend*|attente|annoncée?|promis|enfin|relancer|enquête|vacances|urgent|express|toujours pas|paquet|acheminement',
'retrait|casier|locker',
'statut|livrée?|commandé ~8 il y a|accélér*',
'prélevée?|débitée?|silence|après demain',
],
  damagedOrDefective: [
    'cassée?s?|casser|brisée?s?|abîmée?s?|abîmer|endommag*|défect*|défaut*|défaill*|dysfonction*|détérior*|fissur*|fêlée?s?|fêlure|fendue?s?|ébréchée?s?|rayée?s?|rayures?|cabossée?s?|bosses?|enfoncée?s?|écrasée?s?|tordue?s?|déformée?s?|voilée?|déchir*|décousue?s?|découd|trouée?s?|un trou|percée?s?|tachée?s?|rouill*|moisi*|périmée?s?|fuit|fuient|fuite|a coulé|panne|hs|hors service|inutilisable|morte?|grésill*|clignote|craqué|lâché|décollée?s?|décolle|écaill*|dégonfle|bancale?|coincée?',
    `${OPERATE} ((déjà|toujours|absolument|même|vraiment|tout simplement) )?(pas|plus|mal)|(jamais|pas|cessé de|arrêté de) (fonctionn*|march*)|(impossible|refuse) (de|d) ~2 ${OPERATE}|n est pas étanche`,
    'en (mille )?(morceaux|miettes)|rendu l âme|rien ne se passe|ne se passe rien|(aucun|pas de|plus de) (son|image|signe de vie)|(message|code) (d )?erreur|(éteint|arrête|coupe|déconnecte) (toute? seule?|sans (cesse|arrêt)|au bout|après)|écran ~1 noir|bruit (bizarre|anormal|étrange)|drôle de bruit|(s est|se sont|se) (détachée?s?|défaite?s?)',
    '(boug*|coupe|lit|broie|pompe|vaporise|refroidit|clipse|serre|sonne|capte) (pas|plus|rien)(?! depuis)|muette?|muet|flaque|grippée?|effiloch*|effrit*|émiettée?s?|rance|avariée?s?|a sauté|a cédé|foutue?|pétée?|déconne|bugu?e?|plante|en (deux|trois|quatre|plusieurs|\\d+) (morceaux|parties)|(a tenu|a duré|a fonctionné|a marché) ~3 (jours?|semaines?|minutes|heures?|fois)|se (vide|décharge)|(déjà|visiblement|manifestement) (été )?(utilisée?|servi|ouverte?|portée?)|restée? dans (la|les) mains?',
'ne ~2 plus (que|qu) (d un|par|si|quelques)|s est (vidée?|renversée?|répandue?|ouverte?) dans|(il|elle|ça|appareil) ne (s |se )\\w+ (pas|plus)',
'(affiche|indique) (une erreur|erreur|e \\d)|(bipe|clique) (sans|en)|(tient|dure) (que|à peine) ~1 (minutes|heures?)|perdu (toute )?(sa|son) (puissance|aspiration|couleur|forme)|éraflée?s?|gondolée?s?|oxydée?s?|esquintée?s?|amochée?s?|défoncée?s?|éventrée?|de travers|un (pet|choc|éclat|accroc)',
'(puis|et) (s éteint|s arrête|se coupe|plus rien)|(prend|pris) l eau|(un|une) qui (marche|fonctionne)|fracassée?s?|explosée?|pulvérisée?|éclatée?s?',
'pas (survécu|résisté|supporté|tenu)|rompue?s?|détruite?s?|bousillée?|fichue?|nase|naze|rien ne (marche|fonctionne)|bourdonn*|grince*|couine*|siffle|vibre|claque|cliquet*|sature|saccad*|fige|coupures|déborde|goutte|suinte|affaissée?|imprécise?|poreux|peluche déjà|bouloch*|décolorée?|(poids|mesures?|valeurs?|température|heure) (différente?s?|fausses?|faux|fantaisistes?)|buée|vice (caché|de fabrication)|malfaçon|pixels? morts?|effondrée?|se (bloque|démonte|dévisse|casse|déchire)|détendue?|usée?s?|(bruit|son) (affreux|horrible|infernal|épouvantable|insupportable)',
'(que|qu) (du|d un) côté|(tous|toutes|complètement) (secs?|sèches?)|desséchée?s?',
],
  damagedOrDefectiveHints: [
    'remplac*|répar*|sav|mauvaise qualité|(après|au bout (de|d)) ~2 (jours?|semaines?|utilisations?|lavages?)',
    'moteur|couvercle|poignée|anse|charnière|fermeture|sangle|bouton|touche|écran|interrupteur|roue|joint|lames?|pompe|batterie|fermoir|revêtement|cadre|couture|déballage|ouvrant|état|photos? (ci )?jointes?|mouillée?|trempée?',
    'reste (éteinte?|froide?|bloquée?)|à plat|éraflure*|bulles|déteint|rétréci|perd|moitié de|éclaté|détachée?',
`(il|elle) (n )?a (que |à peine )?${COUNT} (jours|semaines?|mois)|sous garantie|camelote|a perdu`,
'par intermittence|arrivée? (complètement|totalement|toute?|avec)',
'plus (courte?|longue?) que (l|les) autres?',
'aucune réaction(?! de)',
],
  wrongOrMissingItem: [
    'mauvaise?s? (articles?|produits?|taille|couleur|modèle|pointure|référence|version|coloris|commande|colis|parfum|format|livre|pièce|quantité)|pas (reçu )?(le|la|les|du|de la) bon(ne)?s?|manque|manquent|manquait|manquant*|incompl*|absente?s?|pas compl*|erreur (de|d|dans|sur) ~1 (article|produit|taille|couleur|modèle|référence|préparation|envoi|livraison|colis)|vous êtes trompée?s?|(carton|colis|boîte|enveloppe|emballage|paquet) ~2 vide|(non|pas) conforme|correspond* pas|rien à voir|vous avez oublié',
    `(${RECEIVED}|avait|a|contient|contenait|ai) (qu|que|seulement) ${COUNT}|(un seul|une seule|seulement ${COUNT}) ~4 (${RECEIVED}|sur|dans le|au lieu)`,
    `(commandé|payé|choisi|demandé) ~8 (ai reçu|reçois|avez (envoyé|livré)|a (envoyé|livré)|me retrouve avec)|commandé ~4 (?<!pas |rien |jamais |non |encore |bien )reçu (?!le \\d)\\w+|${RECEIVED} ~7 (au lieu|à la place|alors que j (avais|ai) (commandé|choisi))|${RECEIVED} ~2 (autre|différente?)|pas (ce|celui|celle|l article|le produit|le modèle|la couleur|la taille) ~3 (commandée?|choisie?|demandée?)|quelqu un d autre|jamais commandé`,
    `${RECEIVED} sans|il n y (a|avait) (pas|aucune?|ni) ~4 dans (le carton|la boîte(?! aux)|le colis|le paquet|l emballage)|pas (fournie?s?|incluse?s?|dans (le carton|la boîte(?! aux)|le colis|le paquet))|(pas de|aucune?) ~3 dans (le carton|la boîte(?! aux)|le colis)`,
    `${RECEIVED} ~4 mais (où|pas|sans|aucun*)|j avais (pris|commandé|choisi|demandé|sélectionné)|ma commande (indique|portait|était pour|mentionne)|pourtant (commandé|choisi|pris)|(en )?compte (que )?${COUNT}|(pas de|aucune?) ~2 dans (le sachet|le kit|le lot|l emballage)|introuvable dans|deux (pieds|chaussures|gants) (gauches?|droite?s?)|en moins`,
    'j ai payé pour|(mis|envoyé|livré) ~5 je voulais',
`(boîte|étiquette|emballage|annonce|description|descriptif|photo|titre|fiche) ~1 (indique|indiquait|dit|montre|montrait|mentionne|annonce) ~9 (mais|or|alors)|seule?s? (le|la|les|l) ~2 (est|sont|a été) ${RECEIVED}|${RECEIVED} (que|seulement|uniquement) (le|la|l|les)|aucune? des|autre (client|cliente|personne)|(devrait|devait|censé) y avoir|où (est|sont) (le reste|les autres|l autre|le deuxième|le second)`,
'pas (du tout )?(le|la|les|celui|celle) (même|~3 (photo|annonce|description|voulue?|choisie?))|ressemble (pas|en rien)',
`n y (est|était|sont|étaient|figure) pas|(tout|toute|complètement|totalement) (autre|différente?)|un autre (produit|modèle|article)(?! est)|alors que j (ai|avais) (commandé|payé|pris|acheté)|(eu|trouvé) (qu|que) ${COUNT}|contrefaçon|ancien(ne)? (modèle|version)`,
'(celui|celle) que j ai ~1 est|(moitié|partie|reste) de (ma|la) commande',
],
  wrongOrMissingItemHints: [
    'erreur|au lieu|à la place|le reste|(le bon|la bonne)|lot de|l annonce',
    `noire?s?|blanc*|bleue?s?|rouges?|verte?s?|roses?|grise?s?|argenté*|dorée?|beige|(que|seulement) ${COUNT}|avez envoyé|devrait|censée?|sur la photo|descriptif|vis|contenu`,
    'ai reçu (un|une|des|du)|ai acheté (un|une)',
  ],
  returnOrRefund: [
    'rembours*|retour|retours|retourn*|renvoyer|renvoyée?s?|renvoie|renvoi|réexpédi*|(le|la|les|vous) (rendre|reprendre)|rendre (le|la|les|l|ce|cet|cette)|échang*|rétract*|mon argent|mes sous|recrédit*|crédité',
    '(convient|conviennent|plaît|plaisent|me va|me vont|lui va) ~1 pas|trop (petite?s?|grande?s?|serrée?s?|larges?|courte?s?|étroite?s?|justes?)|changé d avis|pas (le|la|les) garder|(somme|montant|argent|virement) ~6 compte',
    '(étiquette|bordereau|bon) (prépayée?|d envoi|de transport)|vous (le|la|les) (faire parvenir|poster|expédier)|(venir|faire) ~1 (récupérer|chercher|enlever)|(taille|pointure) (au dessus|en dessous)|à quelle adresse|un centime',
'reprenez|repreniez|reprise|trop (foncée?|claire?|lourde?|longue|dure?|mou|molle|bruyante?|fine?|épaisse?|encombrante?)|m y (fais|habitue) pas',
'pas (ce que j (espérais|attendais|imaginais)|à mes attentes)|(débitée?|prélevée?) (deux|2) fois|trop perçu',
],
  returnOrRefundHints: [
    'étiquette|bon de|jamais (portée?s?|utilisée?s?|servi)|emballage d origine|ai (renvoyé|retourné)|mon (retour|remboursement)',
    'argent|posté|déposé|chez vous|votre entrepôt|banque|garder|étiquettes|pas (à mon goût|satisfaite?|convaincue?)|va ~1 pas|frais de port|un peu juste',
    'scellée?|sous blister|jamais ouverte?|comment (je procède|procéder)|marche à suivre',
  ],
  cancellation: [
    'annul*|(stopper|stoppez|supprimer|supprimez|bloquer|bloquez|arrêter|arrêtez|retirer|renonce à|renoncer à) ~2 (commande|envoi|expédition|achat)|ne pas ~2 (expédier|envoyer|livrer)|(expédiez|envoyez|livrez) (pas|rien)',
    '(command*|acheté|achat|validé|cliqué) ~6 (par (erreur|mégarde|accident|inadvertance)|deux fois|2 fois|en double|sans (faire exprès|mon accord|ma permission|le vouloir))(?! ~12 (retour*|renvoyer|échang*))|doublon|double commande',
    '(deux|2) commandes|(si|s) ~4 pas (encore|déjà) (partie?|expédiée?|envoyée?)|(trop tard pour|encore temps de) ~1 (arrêter|stopper)|voulais pas ~1 (commander|acheter)|(fausse|mauvaise|erreur de) manip*|pas donner suite',
    '(inutile|pas la peine|plus la peine) (de|d) ~2 (envoyer|expédier|livrer)',
'ne pas (traiter|valider|préparer)|laiss* tomber ~1 commande',
],
  cancellationHints: [
    'plus besoin|(veux|souhaite) plus|moins cher ailleurs|avant (l )?(expédition|envoi)',
  ],
  invoice: [
    `${DOCUMENT}|tva|siret|hors taxes?|notes? de frais|(document|papier|pdf|attestation) ~8 (compta*|impôts|employeur|société|entreprise)|(comptable|comptabilité|compta) ~4 (besoin|demande|réclame|exige|document)`,
  ],
  invoiceHints: [
    'société|entreprise|compta*|ht|ttc|duplicata',
    'document|papier|professionnel|sarl|sas|auto entrepreneur|déduire|détail',
'déclaration|trace écrite',
],
  productQuestion: [
    '(est (il|elle|ce)|sont (ils|elles)|est ce (que|qu) ~4 (est|sont)|si ~4 est) ~2 (compatibles?|adaptée?s?|étanches?|lavables?|réglables?|disponibles?|fournie?s?|incluse?s?|garantie?|vegan|bio|sans|en|imperméables?|rechargeables?|amovibles?|possible de (l|le|la) (utiliser|laver|mettre))',
    '(convient|passe|fonctionne|marche|contient|existe|résiste|va|supporte|taille|possède|dispose|s adapte) (t )?(il|elle)|(conviennent|passent|fonctionnent|existent|taillent) (ils|elles)|est ce (que|qu) ~3 (convient|passe|fonctionne|marche|contient|existe|va)|(peut on|puis je|on peut|je peux) ~2 (utiliser|laver|mettre|brancher|régler|nettoyer|installer|prendre|fixer)',
    '(quelle?s?|quels?) ~3 (dimensions?|taille|matière|matériau|poids|composition|puissance|capacité|contenance|longueur|largeur|hauteur|différence|autonomie|type|âge|diamètre|ingrédients|piles)|combien (de|mesure|pèse)|comment ~3 (utilis*|nettoy*|nettoie|lave*|install*|monte*|régle*|connect*|appair*|réinitialis*|change*|fonctionne|détartr*|entret*)|(avez|vendez|proposez|faites) vous|(de nouveau|bientôt) (disponible|en stock)|avant (de|d) ~1 (commander|acheter)|où ~4 fabriqu*',
    '(trouve|comprends|sais|vois) pas comment|est (il|elle) efficace|une astuce|un conseil',
'si (je|j) ~1 (achète|commande|prends)|réapprovision*|réassort|bientôt',
'(savoir|dire|préciser|confirmer) (si|s|quel*) (?!~1 (commande|colis|livraison|remboursement))\\w+|^ça (marche|fonctionne|passe|va) (avec|sur|au|pour)|(?<!(colis|commande|livraison|remboursement|se) )\\w+e t (il|elle)',
'^(ce|cet|cette|ces) \\w+ (va|vont|passe|passent|convient|conviennent|rentre|rentrent) (dans|sur|pour|au|à)',
],
  productQuestionHints: [
    'compatible|dimensions?|matière|composition|lave vaisselle|micro ondes|notice|mode d emploi|garantie|taille|poids|stock|question|renseignement|savoir (si|s)|dire (si|s)|est ce|y a t il|est (il|elle)',
    'longueur|largeur|hauteur|diamètre|contenance|watts?|volts?|cm|litres?|allergi*|âge|extérieur|four|induction|pièces? détachées?|recharges|conseill*|comment|combien|quel*|peut (il|elle)',
    'faut il|doit on|assez',
  ],
  other: [
    '(voulais|tenais à|tiens à|pour) ~2 (remercier|dire merci)|(très|super) (satisfaite?|contente?)|ravie?|(excellent|super|très bon) (service|produit|vendeur)|tout est (parfait|rentré|ok)|grossiste|en gros|remise|réduction|partenariat|collaboration|influenceu*|(arrêtez|cessez) de m|ignorer mon',
    'autre (vendeur|boutique)|tarifs? (pro*|dégressifs?)|revendeur*|distribut*|adore|enchantée?|continuez|(joyeux|joyeuses|bonnes?) (noël|fêtes|année)|échantillons?|tester vos|(notre|mon|ma|nos) (agence|services|chaîne|blog)|seo|stage|emploi(?<!mode d emploi)|mes données|rgpd|pas tenir compte|tenez pas compte|finalement (arrivée?|reçue?|retrouvée?)|merci ~1 pour (votre|la|l) (rapidité|réactivité|aide|envoi|livraison)',
'(fonctionne|marche|convient) (parfaitement|très bien|à merveille|impeccablement)|a (t il )?quelqu un|nous sommes ~2 (fabricant|fournisseur|agence|société|association)|nos tarifs|un don',
'seriez vous intéressée?s?|sponsor*',
'problème ~3 (réglé|résolu)',
],
  otherHints: ['avis|commentaire|évaluation|étoiles|parfaite?|bravo'],
  complaint: ['chaque fois|sans (cesse|arrêt)|j ai beau|déjà|essayé|première? (utilisation|usage|lavage)|problème|souci|même (avec|après)|malgré|première? (nuit|jour|semaine|sortie|essai)|tout le temps|en permanence|d un coup|soudain*|à peine|correctement|(il|elle|ça) (ne|n) ~1 (plus)',
'(ne|n) \\w+ (pas|plus)$',
],
  irrelevant: [
    `(veux|souhaite|demande|cherche|désire|compte|voudrais) ~1 pas ((de|d|un|une|à|le|la|l|être|me faire) ){0,2}(${REMEDY}|${DOCUMENT})( ni ~2 ${REMEDY})?|(pas besoin|inutile|plutôt (que|qu)|au lieu) ((de|d|un|une|me) ){1,2}(${REMEDY}|${DOCUMENT})|(annulez|remboursez) ~1 pas|ne pas ~1 annuler|pas de remboursement (juste|mais|je)`,
    `${DOCUMENT} (indique|mentionne) ${COUNT}|${DOCUMENT} (ci jointe?|en pièce jointe)|(sinon|faute de quoi) ~4 annul*|(votre|un) retour (rapide|de votre part)|votre retour|par retour|retour en stock`,
    '(commandé|choisi|pris|sélectionné) (le|la) mauvaise? \\w+|(ancien|ancienne|précédente?) ~3 (cassée?|panne)|(étais|été|suis) absente?|par défaut|à défaut|(suivi|lien) ne (fonctionne|marche) pas',
    'm absente',
'(?<=remboursement n )(est|a) ~1 (pas|jamais) ~1 (arrivé|parvenu|reçu)|remplacement (?=est (bien )?arrivé)|est bien (le bon|la bonne)|(?<=(bientôt|il|elle|est|sera) )de retour',
'(retourné|renvoyé|reparti|retour) (?=à l expéditeur)',
'correspond* (?=pas à mes (attentes|besoins))',
'aucune (?=trace écrite)',
],
};
