import { anyOf } from '../../text';

/** Brands that sellers borrow most. Names that are also ordinary words (Apple, Shark) are left out. */
export const KNOWN_BRANDS = anyOf`
  adidas, airpods, airtag, alexa, amazon, armani, asics, asus, avengers, babyliss, balenciaga, barbie,
  batman, bialetti, birkenstock, bmw, bosch, bose, botox, brabantia, brita, burberry, calvin klein,
  camelbak, cartier, casio, cerave, chanel, chilly's, coca cola, colgate, contigo, crayola, cricut,
  crocs, de'?longhi, dewalt, dior, disney, dolce gusto, dr\.? martens, dremel, duplo, duracell, dyson,
  eames, einhell, emsa, epson, fisher price, fitbit, funko, gardena, garmin, ghd, gillette, google,
  gopro, gore tex, grohe, gucci, hansgrohe, harry potter, hasbro, hello kitty, hot wheels, huawei,
  hugo boss, hydro flask, ikea, ipad, iphone, jbl, jellycat, kindle, kitchenaid, kärcher, l'oréal,
  lacoste, le creuset, leatherman, lego, leifheit, lenovo, levi'?s, logitech, louis vuitton,
  lululemon, macbook, magsafe, makita, mattel, michael kors, microsoft, miele, minecraft, moleskine,
  moulinex, nalgene, nespresso, new balance, nike, nikon, nintendo, nivea, north face, nutella,
  nutribullet, oakley, olaplex, oral b, otterbox, pampers, panasonic, pandora, paw patrol, peloton,
  peppa (?:pig|wutz), philips, play doh, playmobil, playstation, pokémon, prada, pyrex,
  ralph lauren, ray ban, razer, red bull, reebok, rimowa, rolex, roomba, rowenta, samsonite, samsung,
  sandisk, senseo, siemens, sigg, skechers, sodastream, sonicare, sonos, sony, spanx, spider ?man,
  squishmallows?, star wars, starbucks, swarovski, swiffer, tassimo, tefal, tempur, theragun,
  thermomix, tiffany, timberland, tommy hilfiger, tonies, toy story, ugg, under armour, versace, victorinox,
  vileda, vitamix, vorwerk, wmf, xbox, xiaomi, yankee candle, zippo`;
