/** Nouns that name a kind of product, in the singular. */
export const ENGLISH_PRODUCT_NOUNS = `
accordion adapter adaptor adhesive airer alarm album amplifier anklet antenna apron aquarium
armchair ashtray axe backdrop backpack badge bag balaclava balloon balm bandage bandana bangle
banner barbecue basket bassinet bathrobe battery beanie bedding belt bench bib bicycle bikini bin
binder binoculars biscuit blanket blazer blender blouse blower board bodysuit bodywash bookcase
bookmark bookshelf boot bottle bowl box boxer bra brace bracelet bracket bralette brief briefcase
brooch broom brush bucket bulb bungee bunting cabinet cable caddy cage calculator calendar caliper
camcorder camera camisole candle canister cap capsule carafe card cardigan carrier cartridge case
chainsaw chair chandelier charger chemise chisel choker chopper clamp cleaner cleanser clipper
clock cloth coaster coat colander cologne comb comforter computer concealer conditioner container
controller converter cookbook cooker cooler corkscrew corset costume crate crayon cream crossbody
cufflinks cup cupboard curler curtain cushion cutlery cutter decal decanter decoration
dehumidifier deodorant detector detergent diaper diary diffuser dish dishwasher dispenser doll
doorbell doormat doorstop dress dresser drill drone dryer dumbbell dungaree dungarees duster duvet
earbud earmuff earphone earplug earring easel enclosure envelope eraser espadrille extender
extinguisher eyeliner eyeshadow fan faucet feeder fertiliser fertilizer figure figurine filter
flag flashlight flask flipper fogger folder footrest fork foundation fountain freezer freshener
frother fryer funnel futon gaiter gamepad garland gasket gauge gazebo gel generator gilet glasses
glove glue goggles gown grater grill grinder guitar gummy hairbrush hairdryer hammer hammock
hamper handbag handset hanger harness hat headband headlamp headphone headrest headset heater
helmet holdall holder holster hoodie hook hose hotspot hub humidifier insecticide insole jacket
jar jeans jigsaw jogger journal joystick jug juicer jumper jumpsuit kaftan kettle kettlebell keyboard
keychain keypad keyring killer kimono kite knife knives knob ladder laminator lamp lampshade
lantern lanyard leash leggings lens leotard lighter liner lingerie lipstick loafer lotion lounger
lubricant luggage lunchbox machine magnet mailbox mandolin mandoline marker mascara mask massager
mat mattress microphone microscope microwave mirror mitten mixer modem moisturiser moisturizer
monitor mop motherboard mouse mouthwash mower mug mule multimeter multivitamin muzzle nailer
napkin nappy necklace nightdress nightgown nightlight nightshirt notebook notepad nozzle oil
ointment opener organiser organizer ornament ottoman outfit overalls overcoat pacifier pad paddle
padlock pajama pajamas pan panties pants panty parasol parka pedal pedometer peeler pen pencil
perfume pillow pillowcase pitcher planner planter plate player playmat playpen playset plier
pliers plunger plush poncho poster pot pouch powder pram printer projector protector puller pullover
pump purifier purse pushchair puzzle pyjama pyjamas quilt rack racket radio raincoat rake rattle
razor receiver recliner recorder regulator repellent repeller ribbon ring robe roller romper rope
router rucksack rug ruler sachet saddle salve sandal sander sanitiser sanitizer satchel sauce
saucepan saw scale scanner scarf scarves scissors scooter scraper scratcher screwdriver scrub
scrunchie sealant sealer separator serum shaker shampoo sharpener shaver shawl shears sheet shelf
shelves shirt shoe shorts shovel showerhead shredder sideboard sieve skateboard skillet skirt
slicer slipper smartphone smartwatch sneaker snorkel snowsuit soap sock socket soundbar spanner spatula
speaker spinner splitter sponge spoon spray sprayer sprinkler stapler steamer sticker stocking stole
stool straightener strainer stroller stylus suit suitcase sundress sunglasses sunscreen supplement
suspender swaddle swatter sweater sweatpants sweatshirt sweatsuit swimsuit switcher syrup tablecloth
tambourine tankini tape tarp tarpaulin teapot teether telephone telescope tent tester thermometer
thermostat tiara tights timepiece timer toaster toner tongs toothbrush toothpaste topper torch
towel toy tracker tracksuit trainer trampoline transmitter trap tray treadmill tricycle trimmer
tripod trolley trousers trunks tumbler tunic turntable tweezers tyre ukulele umbrella underlay
underwear urn valve vaporizer vase vest violin visor waistcoat wallet wallpaper warmer washcloth
watch webcam weeder wetsuit wheelbarrow whisk whiteboard wig wipe wreath wrench wristband zapper
zester`;

/** Nouns that as often describe another product: "desk" in "desk lamp". */
export const ENGLISH_AMBIGUOUS_NOUNS = `
ball band bank bar bead bed bike blade blind block book brick chain charm chocolate clip clothing
coffee collar console control cord cover crib desk drive drop drum extract film food frame fridge
game guard gun ink iron jersey joint kit label laptop lead lid light lock magnesium milk mount net
oven paint panel paper patch pendant phone piano pin plug polish press protein refill remover rod
screen screw seat seed sensor shade sign sofa stand station stick strap strip switch system table
tablet tank tea tee tie tool top tote treat treatment tv vacuum vitamin wash wax wheel wrap`;
