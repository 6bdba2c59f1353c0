import type { MINIFIG_IMAGES, MODEL_IMAGES } from './artworkImages';

export type ModelName = keyof typeof MODEL_IMAGES;
export type OutfitName = keyof typeof MINIFIG_IMAGES;
export type Choices<Choice> = readonly [Choice, ...Choice[]];
export type ArtworkRule<Choice> = { pattern: RegExp; choices: Choices<Choice> };

/** The rule matches any of the comma-separated `keywords` as a whole word, singular or plural. */
function createRule<const Choice>(
  keywords: string,
  ...choices: Choices<Choice>
): ArtworkRule<Choice> {
  const alternatives = keywords.split(/,\s+/).join('|');
  return { pattern: new RegExp(`\\b(?:${alternatives})(?:e?s)?\\b`, 'i'), choices };
}

/** Themes that decide the model whatever the name says. In each list the first match applies. */
export const FIXED_THEME_RULES: ArtworkRule<ModelName>[] = [
  createRule('book', 'books'),
  createRule('gear', 'gift'),
  createRule('art, dots', 'mosaic'),
  createRule('modular building', 'street', 'cafe', 'hall'),
  createRule('speed champion', 'racer', 'car'),
  createRule('service pack, bulk brick', 'bricks'),
];

export const SET_NAME_RULES: ArtworkRule<ModelName>[] = [
  createRule('advent calendar, gift, birthday, present', 'gift'),
  createRule('train, locomotive, railway, express, monorail, tram', 'train'),
  createRule('crane, excavator, digger, loader, backhoe, bulldozer, dozer, tractor', 'digger'),
  createRule(
    'arcade, game boy, nintendo, atari, vending machine, typewriter, radio, camera',
    'arcade',
  ),
  createRule('mosaic, painting, portrait, postcard, picture, starry night', 'mosaic'),
  createRule(
    'mech, robot, droid, walker, at-at, at-st, at-te, hulkbuster, voltron, wall-e, optimus',
    'robot',
  ),
  createRule('ufo, saucer, millennium falcon, death star, cloud city, space station', 'saucer'),
  createRule(
    'destroyer, attack cruiser, starcruiser, starship, gunship, helicarrier, frigate, freighter',
    'cruiser',
  ),
  createRule(
    'spaceship, starfighter, [abuvxy]-wing, tie, speeder, snowspeeder, jedi interceptor, galaxy',
    'spaceship',
  ),
  createRule('rocket, nasa, apollo, space shuttle, lunar', 'rocket'),
  createRule(
    'plane, airplane, aeroplane, biplane, seaplane, aircraft, airport, jet, helicopter, copter, glider, concorde, batwing',
    'plane',
  ),
  createRule(
    'ship, boat, sailboat, speedboat, ferry, yacht, barge, titanic, bounty, barracuda, submarine, harbor, harbour',
    'ship',
  ),
  createRule(
    'truck, firetruck, lorry, van, bus, transporter, tanker, ambulance, fire engine, camper',
    'truck',
  ),
  createRule(
    'racer, race, racing, f1, formula, ferrari, porsche, lamborghini, bugatti, mclaren, gt, batmobile, tumbler, time machine, dragster, kart, bike, motorcycle, supercar',
    'racer',
  ),
  createRule(
    'car, taxi, jeep, buggy, 4x4, off-roader, land rover, ford, volkswagen, cooper, ecto-1, roadster',
    'car',
  ),
  createRule('temple, pagoda, dojo, monastery, shrine, himeji, ninjago city', 'temple'),
  createRule('castle, fortress, fort, hogwarts, citadel, stronghold, dungeon, barad-dûr', 'castle'),
  createRule('tree, treehouse, bonsai, forest, rainforest, jungle, shire, rivendell', 'tree'),
  createRule(
    'flower, bouquet, rose, orchid, tulip, sunflower, blossom, plant, succulent, garden',
    'flowers',
  ),
  createRule('dinosaur, dino, dragon, t\\W+rex, raptor, triceratops', 'dinosaur'),
  createRule(
    'museum, palace, colosseum, taj mahal, pyramid, statue, cathedral, notre-dame, fountain, capitol, memorial',
    'monument',
  ),
  createRule('tower, skyscraper, skyline, empire state, new york, headquarters, bugle', 'tower'),
  createRule(
    'station, school, hall, hospital, bank, library, factory, mansion, manor, asylum',
    'hall',
  ),
  createRule('street, alley, square, downtown, market, apartment, mall, sanctum', 'street'),
  createRule(
    'cafe, restaurant, diner, bakery, shop, store, hotel, salon, pizzeria, central perk',
    'cafe',
  ),
  createRule('house, home, cottage, cabin, hut, village, villa, farm, stable, blacksmith', 'house'),
  createRule(
    'dog, puppy, pet, cat, kitten, animal, zoo, bunny, rabbit, bear, panda, horse, pony, tiger',
    'dog',
  ),
];

/** Applies to a set whose name matches no rule. */
export const THEME_RULES: ArtworkRule<ModelName>[] = [
  createRule('star wars', 'spaceship', 'cruiser'),
  createRule('space', 'spaceship', 'rocket', 'saucer', 'cruiser'),
  createRule('technic', 'racer', 'truck', 'car'),
  createRule('racer, car', 'racer', 'car'),
  createRule('train', 'train'),
  createRule('pirate, aquazone, atlantis, viking', 'ship'),
  createRule('ninjago, ninja, monkie kid, chinese', 'temple'),
  createRule('harry potter', 'castle', 'hall', 'street'),
  createRule('castle, knight, disney, hobbit, elves', 'castle'),
  createRule(
    'bionicle, hero factory, mindstorms, exo-force, mixel, brickheadz, lego league',
    'robot',
  ),
  createRule('marvel, dc, super hero, agent', 'tower', 'robot', 'racer', 'plane'),
  createRule('jurassic, dino, dinosaur, chima, pokémon', 'dinosaur'),
  createRule('botanical', 'flowers'),
  createRule('architecture', 'monument', 'tower'),
  createRule('minecraft, mario, sonic, adventurer, animal crossing', 'tree', 'house'),
  createRule('friends, belville, scala, fabuland', 'house', 'cafe', 'dog', 'flowers'),
  createRule('city, town, legoland, junior', 'street', 'truck', 'car', 'cafe'),
  createRule('duplo, primo', 'bricks', 'dog', 'house'),
  createRule('seasonal, promotional, brand store', 'gift', 'bricks', 'flowers', 'house'),
  createRule('icons, ideas, creator, designer program', 'house', 'cafe', 'tree', 'bricks'),
];

const WOMEN_OUTFITS = [
  'blueOveralls',
  'greenJacket',
  'orangeRobe',
  'pinkStripes',
  'purpleOveralls',
  'tealJacket',
] as const;
const MEN_OUTFITS = ['blueJacket', 'greenStripes', 'redCap', 'redStar', 'suit'] as const;

export const EVERYDAY_OUTFITS: Choices<OutfitName> = [
  ...WOMEN_OUTFITS,
  ...MEN_OUTFITS,
  'athlete',
  'explorer',
  'gamer',
  'kid',
  'monk',
  'purpleJacket',
];

export const MINIFIG_NAME_RULES: ArtworkRule<OutfitName>[] = [
  createRule('droid, robot, cyborg, c-3po, r2-d2', 'robot'),
  createRule('darth, vampire, villain, emperor, voldemort, ghost, orc, garmadon', 'villain'),
  createRule('\\w*trooper, clone, mandalorian, fett, captain rex', 'trooper'),
  createRule('astronaut, spaceman, spacesuit, space, diver', 'astronaut', 'trooper'),
  createRule('chef, baker, cook', 'chef'),
  createRule('firefighter, fireman, firewoman', 'firefighter'),
  createRule('pirate, buccaneer', 'pirate'),
  createRule('police\\w*, officer, conductor, guard', 'officer'),
  createRule('knight, viking, warrior, barbarian, soldier, gladiator, king', 'knight'),
  createRule('ninja, samurai, kai, lloyd, cole, jay, zane, nya', 'redNinja', 'greenNinja'),
  createRule('wizard, witch, professor, gandalf, dumbledore, sprite, fairy', 'wizard'),
  createRule('batman, superman, spider-man, iron man, hero, cape', 'hero'),
  createRule('pilot, driver, racer', 'pilot'),
  createRule('construction, worker, miner, mechanic, hard hat', 'builder'),
  createRule('gamer, dj, musician', 'gamer'),
  createRule('doctor, nurse, dentist, scientist', 'tealJacket', 'suit'),
  createRule('reporter, photographer, tourist', 'blueJacket', 'greenJacket'),
  createRule('assistant, clerk, vendor, waiter', 'greenStripes', 'purpleJacket'),
  createRule('player, sprinter, runner, surfer', 'athlete', 'greenStripes'),
  createRule('detective, fedora, top hat', 'detective'),
  createRule('explorer, farmer, cowboy, ranger, goatherd, gardener', 'explorer'),
  createRule('alien, dragon, dinosaur, triceratops, monster, goblin, yoda', 'greenCreature'),
  createRule('costume, bear, ewok, wookiee, chewbacca', 'bear'),
  createRule('jedi, skywalker, kenobi, robe', 'monk'),
  createRule(
    'woman, girl, female, lady, mrs, mum, mom, princess, queen, skirt, dress, ballerina, hermione, leia',
    ...WOMEN_OUTFITS,
  ),
  createRule('kid, boy, child, cap', 'kid', 'redCap'),
  createRule('man, male, guy, mr, dad, harry, ron, solo', ...MEN_OUTFITS),
];
