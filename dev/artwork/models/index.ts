import { buildCruiser, buildPlane, buildRocket, buildSaucer, buildSpaceship } from './aircraft';
import { buildDinosaur, buildDog, buildRobot } from './creatures';
import { buildCastle, buildMonument, buildTemple } from './landmarks';
import { buildFlowers, buildTree } from './nature';
import { buildBooks, buildBricks, buildGift } from './objects';
import { buildCafe, buildHall, buildHouse, buildStreet, buildTower } from './town';
import { buildCar, buildRacer, buildShip, buildTrain, buildTruck } from './vehicles';

/** Each model is generic: none may follow the design of a real set. */
export const MODEL_BUILDERS = {
  books: buildBooks,
  bricks: buildBricks,
  cafe: buildCafe,
  car: buildCar,
  castle: buildCastle,
  cruiser: buildCruiser,
  dinosaur: buildDinosaur,
  dog: buildDog,
  flowers: buildFlowers,
  gift: buildGift,
  hall: buildHall,
  house: buildHouse,
  monument: buildMonument,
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
