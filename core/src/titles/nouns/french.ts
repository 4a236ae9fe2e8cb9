/** Nouns that name a kind of product, in the singular. */
export const FRENCH_PRODUCT_NOUNS = `
adaptateur aérosol affiche agenda aimant album ampoule anneau appareil appât arrosoir aspirateur
assiette autocollant bac bâche bague balai balance balle ballon bandeau barbecue basket batterie baume
bavoir biberon blender blouson bocal bocaux body boîte bol bonnet botte boucle bougie bouilloire boule
boxer bracelet brosse brume câble cadenas cadre cafetière cahier calendrier caméra canapé carafe carnet
cartable carte cartouche casque casquette casserole ceinture chaise chapeau chargeur chariot chaussette
chausson chaussure chemise chiffon cintre ciseaux clavier clé collant colle collier complément coque
corbeille corde costume couche couette coussin couteau couverture crayon crème crochet cuillère
déguisement démaquillant dentifrice déodorant détecteur diffuseur disque distributeur doudou drap drone
écharpe échelle écouteur égouttoir émulsion enceinte éponge essuie étagère étiquette étui fauteuil
feutre figurine filet filtre fluide fontaine four friteuse fumigène gamelle gant gel gelée gilet gobelet
gommage gourde guirlande guitare haltère hamac harnais horloge housse huile humidificateur imprimante
insecticide jean jeu jouet jumelles jupe laisse lait lampadaire lampe lanterne legging lessive lingette
liniment lotion lunettes machine maillot manette manteau marteau masque matelas meuble micro miroir
mixeur montre moule moulin mousse moustiquaire mug nappe nettoyant nettoyeur ordinateur oreiller
organisateur paillasson panier pansement pantalon parapluie parasol parure pastille peigne peignoir
peinture pelle peluche pendentif perceuse piège pile pince pinceau pistolet plafonnier plaid planche
plaquette plateau poêle pommade pompe portefeuille poubelle poudre poupée poussette projecteur pull
puzzle pyjama radiateur rallonge râpe raquette rasoir répulsif réveil rideau robe robinet robot ruban
sac sacoche sandale savon scie seau sérum serviette shampoing shampooing shirt short siège souris spatule
spray stylo support sweat tableau tablier tabouret taie tapis tasse télécommande tente théière
thermomètre tisane tondeuse torchon tournevis trépied trottinette trousse tuyau valise vase veilleuse
ventilateur vernis veste`;

/** Nouns that as often describe another product or its packaging. */
export const FRENCH_AMBIGUOUS_NOUNS = `
armoire bande barre beurre bloc bouteille bureau café cassette eau écran feuille film gélule kit lit
livre outil pain papier parfum patch plaque porte pot prise protection recharge rouleau sachet soin
solution stick table tablette téléphone thé traitement vélo verre`;
