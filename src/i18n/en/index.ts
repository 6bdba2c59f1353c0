import { achievements } from './achievements';
import { backup } from './backup';
import { catalog } from './catalog';
import { collection } from './collection';
import { common } from './common';
import { completion } from './completion';
import { discover } from './discover';
import { forms } from './forms';
import { importing } from './importing';
import { insights } from './insights';
import { investor } from './investor';
import { leaderboard } from './leaderboard';
import { minifigs } from './minifigs';
import { navigation } from './navigation';
import { notificationChannels } from './notificationChannels';
import { notifications } from './notifications';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { portfolio } from './portfolio';
import { profitCheck } from './profitCheck';
import { reports } from './reports';
import { scanner } from './scanner';
import { series } from './series';
import { settings } from './settings';
import { startup } from './startup';
import { sync } from './sync';
import { terms } from './terms';
import { themes } from './themes';
import { today } from './today';
import { wishlists } from './wishlists';

export const en = {
  achievements,
  backup,
  catalog,
  collection,
  common,
  completion,
  discover,
  forms,
  importing,
  insights,
  investor,
  leaderboard,
  minifigs,
  navigation,
  notificationChannels,
  notifications,
  offers,
  onboarding,
  portfolio,
  profitCheck,
  reports,
  scanner,
  series,
  settings,
  startup,
  sync,
  terms,
  themes,
  today,
  wishlists,
};
