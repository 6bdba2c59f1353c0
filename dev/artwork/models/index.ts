import { buildCruiser, buildPlane, buildRocket, buildSaucer, buildSpaceship } from './aircraft';
import { buildDinosaur, buildDog, buildRobot } from './creatures';
import { buildCastle, buildMonument, buildTemple } from './landmarks';
import { buildFlowers, buildTree } from './nature';
import { buildArcade, buildBooks, buildBricks, buildGift, buildMosaic } from './objects';
import { buildCafe, buildHall, buildHouse, buildStreet, buildTower } from './town';
import { buildCar, buildDigger, buildRacer, buildShip, buildTrain, buildTruck } from './vehicles';

/** Each model is generic: none may follow the design of a real set. */
export const MODEL_BUILDERS = {
  arcade: buildArcade,
  books: buildBooks,
  bricks: buildBricks,
  cafe: buildCafe,
  car: buildCar,
  castle: buildCastle,
  cruiser: buildCruiser,
  digger: buildDigger,
  dinosaur: buildDinosaur,
  dog: buildDog,
  flowers: buildFlowers,
  gift: buildGift,
  hall: buildHall,
  house: buildHouse,
  monument: buildMonument,
  mosaic: buildMosaic,
  plane: buildPlane,
  racer: buildRacer,
  robot: buildRobot,
  rocket: buildRocket,
  saucer: buildSaucer,
  ship: buildShip,
  spaceship: buildSpaceship,
  street: buildStreet,
  temple: buildTemple,
  tower: buildTower,
  train: buildTrain,
  tree: buildTree,
  truck: buildTruck,
};
