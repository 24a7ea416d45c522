import * as fc from 'fast-check';
import { ensurePlaces } from '../scripts/ensurePlaces';
import { resetPhone } from './phone';

ensurePlaces();
for (const name of ['towns', 'borders']) jest.doMock(`@/assets/places/${name}.txt`, () => `assets/places/${name}.txt`);
jest.mock('expo-asset', () => require('./fakes/assets'));
jest.mock('expo-sqlite', () => require('./fakes/sqlite'));
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./fakes/fileSystem').legacy);
jest.mock('@/modules/icloud-folder', () => require('./fakes/iCloud'));
jest.mock('expo-media-library', () => require('./fakes/photos'));
jest.mock('expo-image-picker', () => require('./fakes/photos'));
jest.mock('@rnmapbox/maps', () => require('./fakes/mapbox'));
jest.mock('expo-localization', () => require('./fakes/system').localization);
jest.mock('expo-network', () => require('./fakes/system').network);
jest.mock('expo-location', () => require('./fakes/system').location);
jest.mock('expo-sharing', () => require('./fakes/system').sharing);
jest.mock('expo-document-picker', () => require('./fakes/system').documentPicker);
jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/system').storage);
jest.mock('react-native-keyboard-controller/src/animated', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-keyboard-controller/src/components/KeyboardAwareScrollView',
  () => require('react-native').ScrollView,
);
jest.mock('react-native-keyboard-controller/src/components/KeyboardAvoidingView', () => require('react-native').View);
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), ...require('./fakes/system').haptics }));
for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}`,
    () => require('./fakes/system').dateDialog,
  );
}
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../app.config').default },
}));

// Nothing is laid out under Jest, so the list is told that it has a phone's height and rows of 100.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 100 }),
  };
});

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });

beforeEach(resetPhone);
