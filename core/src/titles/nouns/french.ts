/** Nouns that name a kind of product, in the singular. */
export const FRENCH_PRODUCT_NOUNS = `
adaptateur aérosol affiche agenda aimant album ampoule anneau appareil appât aquarium arbre
arrosoir aspirateur assiette autocollant babyphone bac bâche bague balai balance balle ballon
bandeau barbecue basket batterie baume bavoir biberon blender blouson bocal bocaux body boîte bol
bonnet botte boucle bougie bouilloire bouillotte boule boxer bracelet brassière brosse brume câble
cadenas cadre cafetière cahier calendrier caméra canapé carafe carnet cartable carte cartouche
casque casquette casserole ceinture chaise chapeau chargeur chariot chaussette chausson chaussure
chemise chevalet chiffon cintre ciseaux clavier clé climatiseur cocotte collant colle collier
complément coque corbeille corde costume couche couette coupe coussin couteau couverture crayon
crème crochet cuillère débardeur déguisement démaquillant dentifrice déodorant détecteur diffuseur
disque distributeur doudou doudoune drap drone écharpe échelle écouteur égouttoir émulsion
enceinte entonnoir épilateur éponge essuie étagère étiquette étui fauteuil feutre figurine filet
filtre fluide fontaine four friteuse fumigène gamelle gant gel gelée gigoteuse gilet glacière
gobelet gommage gourde grille guirlande guitare hachoir haltère hamac harnais horloge housse huile
humidificateur imprimante insecticide jean jeu jouet jumelles jupe laisse lait lampadaire lampe
lanterne legging lessive lingette liniment lisseur lotion lunettes machine maillot mandoline
manette manteau marteau masque matelas meuble micro minuteur miroir mitigeur mixeur montre moule
moulin mousse moustiquaire mug nappe nettoyant nettoyeur ordinateur oreiller organisateur
paillasson panier pansement pantalon parapluie parasol parure passoire pastille peigne peignoir
peinture pelle peluche pendentif perceuse piège pile pince pinceau pistolet plafonnier plaid
planche plaquette plateau pochette poêle pommade pommeau pompe portefeuille poubelle poudre poupée
poussette presse projecteur pull puzzle pyjama radiateur rallonge ramette râpe raquette rasoir
répulsif réveil rideau robe robinet robot ruban sac sacoche sandale savon scie seau sécateur sèche
serrure sérum serviette shampoing shampooing shirt short siège souris soutien spatule spot spray
store stylo support sweat tableau tablier tabouret taie tapis tasse télécommande tente théière
thermomètre thermostat tisane tondeuse torchon tournevis trampoline transat trépied trottinette
trousse tunique tuyau valise vase veilleuse ventilateur vernis veste`;

/** Nouns that as often describe another product or its packaging. */
export const FRENCH_AMBIGUOUS_NOUNS = `
armoire bande barre beurre bloc bouteille bureau café cassette eau écran feuille film gélule kit
lit livre outil pain papier parfum patch plaque porte pot prise protection recharge rouleau sachet
soin solution stick table tablette téléphone thé traitement vélo verre`;
