/** Nouns that name a kind of product, in the singular. */
export const ENGLISH_PRODUCT_NOUNS = `
accordion adapter adaptor adhesive airer alarm album amplifier anklet antenna apron aquarium armchair
ashtray axe backpack badge bag balaclava ball balloon balm bandage bandana bangle banner barbecue
basket bassinet bathrobe battery beanie bedding belt bench bib bicycle bikini bin binder binoculars
biscuit blanket blazer blender blouse blower board bodysuit bookcase bookshelf boot bottle bowl box
boxer bra brace bracelet bracket bralette brief briefcase brooch broom brush bucket bulb cabinet cable
caddy cage calculator calendar camcorder camera camisole candle canister cap capsule carafe card
cardigan carrier cartridge case chainsaw chair chandelier charger chemise choker chopper clamp cleaner
cleanser clipper clock cloth coaster coat colander cologne comb comforter computer concealer
conditioner container controller converter cookbook cooker cooler corkscrew corset costume crate crayon
cream cufflinks cup cupboard curler curtain cushion cutlery cutter decal decoration dehumidifier
deodorant detector detergent diaper diary diffuser dish dispenser doll doorbell doormat dress dresser
drill drone dryer dumbbell dungarees duster duvet earbud earphone earplug earring easel enclosure
envelope eraser extender eyeliner eyeshadow fan faucet feeder fertiliser fertilizer figure figurine
filter flag flashlight flask fogger folder fork foundation fountain freezer freshener fryer funnel
futon garland gauge gazebo gel generator gilet glasses glove glue goggles gown grater grill grinder
guitar gummy hairbrush hammer hammock hamper handbag hanger harness hat headband headlamp headphone
headset heater helmet holdall holder holster hoodie hook hose hotspot hub humidifier insecticide insole
jacket jar jeans jigsaw jogger journal jug juicer jumper jumpsuit kettle kettlebell keyboard keychain
keyring killer kimono knife knives knob ladder lamp lantern lanyard leash leggings lens leotard lighter
liner lingerie lipstick loafer lotion lubricant lunchbox machine magnet marker mascara mask massager
mat mattress microphone microscope mirror mitten mixer modem moisturiser moisturizer monitor mop
motherboard mouse mouthwash mower mug multimeter multivitamin napkin nappy necklace nightdress
nightgown nightshirt notebook notepad oil ointment opener organiser organizer ornament ottoman outfit
overalls pad padlock pajamas pan panties pants parasol parka peeler pen pencil perfume pillow
pillowcase pitcher planner planter plate player playpen playset pliers poncho poster pot pouch powder
printer projector protector pullover pump purifier purse pushchair puzzle pyjamas quilt rack racket
radio raincoat razor receiver recorder repellent repeller ribbon ring robe roller romper rope router
rucksack rug ruler sachet salve sandal sander sanitiser sanitizer satchel sauce saucepan saw scale
scanner scarf scarves scissors scooter scraper screwdriver scrub sealant sealer serum shaker shampoo
sharpener shaver shawl shears sheet shelf shelves shirt shoe shorts shovel shredder sieve skateboard
skillet skirt slicer slipper smartphone smartwatch sneaker soap sock socket soundbar spanner spatula
speaker sponge spoon spray sprayer sprinkler stapler steamer sticker stool straightener strainer
stroller suit suitcase sunglasses sunscreen supplement sweater sweatpants sweatshirt swimsuit syrup
tablecloth tankini tape tarpaulin teapot telephone telescope tent tester thermometer thermostat tights
timer toaster toner tongs toothbrush toothpaste topper torch towel toy tracker tracksuit trainer
trampoline trap tray treadmill trimmer tripod trolley trousers trunks tumbler tunic tweezers ukulele
umbrella underwear valve vase vest wallet wallpaper watch webcam wetsuit whisk wig wipe wreath wrench
wristband zapper`;

/** Nouns that as often describe another product: "desk" in "desk lamp". */
export const ENGLISH_AMBIGUOUS_NOUNS = `
band bank bar bead bed bike blade blind block book brick chain charm chocolate clip coffee collar
console cord cover crib desk drive drop drum extract film food frame fridge game guard ink iron jersey
kit label laptop lead lid light lock magnesium milk mount net oven paint panel paper patch pendant
phone piano pin plug polish protein refill remover rod screen screw seat seed sensor sign sofa stand
station stick strap strip switch system table tablet tank tea tee tie tool top tote treat treatment tv
vacuum vitamin wash wax wheel wrap`;
