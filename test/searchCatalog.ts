import { buildMinifigListing, buildSetListing } from './factories';
import { buildBagCode, buildSeriesListing, FALCON } from './scannerFixtures';

const UCS = 'Ultimate Collector Series';

function buildSet(setNumber, name, theme, year, pieces, overrides = {}) {
  return buildSetListing({ setNumber, name, theme, year, pieces, ...overrides });
}

function buildMinifig(figId, bricklinkId, name) {
  return buildMinifigListing({ figId, bricklinkId, name, series: null });
}

/** Items whose names, themes and numbers overlap as they do in the real catalog. */
export const SEARCH_CATALOG = {
  sets: [
    { ...FALCON, year: 2017, subtheme: UCS },
    buildSet('75257', 'Millennium Falcon', 'Star Wars', 2019, 1328),
    buildSet('75313', 'AT-AT', 'Star Wars', 2021, 1267),
    buildSet('75417', 'AT-ST', 'Star Wars', 2025, 1513),
    buildSet('75355', 'X-wing Starfighter', 'Star Wars', 2023, 1949, { subtheme: UCS }),
    buildSet('75060', 'Slave I', 'Star Wars', 2015, 1996),
    buildSet('10123', 'Cloud City', 'Star Wars', 2003, 707, { minifigIds: ['fig-2'] }),
    buildSet('75312', "Boba Fett's Starship", 'Star Wars', 2021, 593, {
      minifigIds: ['fig-1', 'fig-3'],
    }),
    buildSet('10294', 'Titanic', 'Icons', 2021, 9092),
    buildSet('76178', 'Daily Bugle', 'Marvel', 2021, 3803),
    buildSet('76140', 'Iron Man Mech', 'Marvel', 2020, 148),
    buildSet('21348', "Dungeons & Dragons: Red Dragon's Tale", 'Ideas', 2024, 3747),
    buildSet('21318', 'Tree House', 'Ideas', 2019, 3037),
    buildSet('21037', 'LEGO House', 'Architecture', 2017, 774),
    buildSet('21335', 'Motorized Lighthouse', 'Ideas', 2022, 2065),
    buildSet('41683', 'Horse Stable', 'Friends', 2021, 511),
    buildSet('71043', 'Hogwarts Castle', 'Harry Potter', 2018, 6020),
    buildSet('4842', 'Hogwarts Castle', 'Harry Potter', 2010, 1291),
    buildSet('10255', 'Assembly Square', 'Modular Buildings', 2017, 4002),
    buildSet('10182', 'Café Corner', 'Modular Buildings', 2007, 2058),
    buildSet('10316', 'The Lord of the Rings: Rivendell', 'Icons', 2023, 6167),
    buildSet('7519', 'Police Car', 'City', 2005, 20),
    buildSet('6002', 'Cargo Train', 'City', 2005, 200),
    buildSet('620-3', 'Blue Building Plate', 'Classic', 2010, 1),
    buildSet('9001', 'Millenium Mug', 'Gear', 2017, 0, { category: 'gear' }),
    buildSet('9002', 'Titanic', 'Gear', 2021, 10000, { category: 'gear' }),
    buildSet('42113', 'Osprey', 'Technic', 2020, 1636, { isWithdrawn: true }),
    buildSeriesListing({ theme: 'Collectible Minifigures', year: 2024, pieces: 7 }),
  ],
  minifigs: [
    buildMinifig('fig-0', null, 'Boba Fett, Plain Hips'),
    buildMinifig('fig-1', 'sw1158', 'Boba Fett, Plain Legs'),
    buildMinifig('fig-2', 'sw0107', 'Boba Fett, Light Gray Armor, Printed Legs'),
    buildMinifig('fig-3', 'sw1135', 'The Mandalorian'),
    buildMinifigListing(),
  ],
  bagCodes: [buildBagCode()],
};
