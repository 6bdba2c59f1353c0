import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { isPushConfigured, listLegalPages } from './buildConfig';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: null } }));

const PROJECT = { extra: { eas: { projectId: 'project' } } };
const FIREBASE = { android: { googleServicesFile: './google-services.json' } };

it.each([
  ['ios', 'no project id', false, {}],
  ['ios', 'a project id', true, PROJECT],
  ['android', 'a project id only', false, PROJECT],
  ['android', 'a project id and googleServicesFile', true, { ...PROJECT, ...FIREBASE }],
])('reports push on %s with %s as configured: %s', (platform, _description, expected, config) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.replaceProperty(Constants, 'expoConfig', config);

  expect(isPushConfigured()).toBe(expected);
});

it('lists only the legal pages that have a URL', () => {
  const legalUrls = { termsOfUse: 'https://example.com/terms' };
  jest.replaceProperty(Constants, 'expoConfig', { extra: { legalUrls } });

  expect(listLegalPages()).toEqual([{ name: 'termsOfUse', url: 'https://example.com/terms' }]);
});
