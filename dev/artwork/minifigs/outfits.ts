import { COLORS } from '../colors';
import type { Headwear, Outfit } from './drawMinifig';
import * as headwear from './headwear';
import * as prints from './prints';

const { blue, brown, cream, darkBrown, darkGreen, green, grey, navy, orange } = COLORS;
const { pink, purple, red, silver, slate, stone, tan, teal, white, yellow } = COLORS;
/** Light enough to show on the dark palette's surfaces. */
const BLACK = '#444C63';
const BLOND = '#D99A2B';
const GINGER = '#D9632A';

function createOutfit(
  head: Headwear,
  print: string,
  [torsoColor, legColor, armColor]: [torso: string, legs: string, arms?: string],
): Outfit {
  return { headwear: head, print, torsoColor, legColor, armColor };
}

export const OUTFITS = {
  astronaut: createOutfit(headwear.drawVisorHelmet(blue), prints.CONTROL_PANEL, [blue, blue]),
  athlete: createOutfit(headwear.drawCurlyHair(BLACK), prints.drawStripes(yellow), [teal, navy]),
  bear: createOutfit(headwear.drawAnimalHood(brown), prints.drawJacket(cream), [brown, brown]),
  blueJacket: createOutfit(headwear.drawShortHair(brown), prints.drawJacket(white), [blue, tan]),
  blueOveralls: createOutfit(headwear.drawPigtails(GINGER), prints.drawOveralls(blue), [
    pink,
    blue,
  ]),
  builder: createOutfit(headwear.drawHardHat(white), prints.drawSafetyBands(silver), [
    orange,
    blue,
    slate,
  ]),
  chef: createOutfit(headwear.CHEF_HAT, prints.drawButtons(BLACK), [white, slate]),
  detective: createOutfit(headwear.drawBrimmedHat(stone), prints.drawTie(red), [stone, slate]),
  explorer: createOutfit(headwear.drawBrimmedHat(brown), prints.drawOveralls(darkGreen), [
    tan,
    darkGreen,
  ]),
  firefighter: createOutfit(headwear.drawHardHat(red), prints.drawSafetyBands(yellow), [
    BLACK,
    BLACK,
  ]),
  gamer: createOutfit(headwear.drawHeadphones(purple), prints.drawJacket(COLORS.lime), [
    slate,
    BLACK,
  ]),
  greenCreature: createOutfit(headwear.drawAnimalHood(green), prints.drawStripes(cream), [
    green,
    green,
  ]),
  greenJacket: createOutfit(headwear.drawLongHair(GINGER), prints.drawJacket(cream), [
    green,
    slate,
  ]),
  greenNinja: createOutfit(headwear.drawHood(green), prints.drawRobe(yellow), [green, darkGreen]),
  greenStripes: createOutfit(headwear.drawShortHair(GINGER), prints.drawStripes(white), [
    darkGreen,
    tan,
  ]),
  hero: createOutfit(headwear.drawMask(red), prints.drawStar(yellow), [teal, navy]),
  kid: createOutfit(headwear.drawCap(teal), prints.drawStripes(white), [orange, blue]),
  knight: createOutfit(headwear.drawKnightHelmet(red), prints.drawShield(red), [blue, stone, grey]),
  monk: createOutfit(headwear.drawShortHair(BLOND), prints.drawRobe(brown), [cream, brown]),
  officer: createOutfit(headwear.drawPeakedCap(blue), prints.drawTie(navy), [blue, navy]),
  orangeRobe: createOutfit(headwear.drawHairBun(BLACK), prints.drawRobe(cream), [orange, teal]),
  pilot: createOutfit(headwear.drawVisorHelmet(red), prints.drawSafetyBands(white), [red, red]),
  pinkStripes: createOutfit(headwear.drawHairBun(darkBrown), prints.drawStripes(white), [
    pink,
    purple,
  ]),
  pirate: createOutfit(headwear.PIRATE_HAT, prints.drawStripes(red), [white, brown, navy]),
  purpleJacket: createOutfit(headwear.drawCurlyHair(BLOND), prints.drawJacket(white), [
    purple,
    stone,
  ]),
  purpleOveralls: createOutfit(headwear.drawLongHair(BLOND), prints.drawOveralls(purple), [
    white,
    purple,
  ]),
  redCap: createOutfit(headwear.drawCap(red), prints.drawJacket(red), [navy, tan, grey]),
  redNinja: createOutfit(headwear.drawHood(red), prints.drawRobe(BLACK), [red, BLACK]),
  redStar: createOutfit(headwear.drawCurlyHair(darkBrown), prints.drawStar(white), [red, slate]),
  robot: createOutfit(headwear.ROBOT_HEAD, prints.CONTROL_PANEL, [grey, stone]),
  suit: createOutfit(headwear.drawShortHair(grey), prints.drawTie(teal), [slate, BLACK]),
  tealJacket: createOutfit(headwear.drawLongHair(darkBrown), prints.drawJacket(yellow), [
    teal,
    white,
  ]),
  trooper: createOutfit(headwear.drawVisorHelmet(white), prints.CONTROL_PANEL, [
    white,
    silver,
    stone,
  ]),
  villain: createOutfit(headwear.drawHood(BLACK), prints.drawRobe(purple), [BLACK, BLACK]),
  wizard: createOutfit(headwear.drawWizardHat(purple), prints.drawStar(yellow), [purple, purple]),
};
