// Stand-ins for the native modules that a launch touches. A call that is not named here does nothing.
import { randomBytes } from 'node:crypto';

class Emitter {
  addListener = () => ({ remove() {} });
}

function nothing() {
  return new.target ? this : Promise.resolve();
}

/** Like an object from the native side, this has every key. */
export const lenient = (known, other = () => undefined) =>
  new Proxy(known, {
    has: () => true,
    get: (_, name) => (name in known || name === 'then' ? known[name] : other(name)),
  });
const asModule = (parts) => lenient({ ...new Emitter(), getConstants: () => ({}), ...parts }, () => nothing);

/** expo-sqlite's native half, over sql.js. */
function sqlite(database) {
  class NativeStatement {
    async runAsync(_, values) {
      this.prepared.bind(Object.values(values));
      return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
    }
    getColumnNamesAsync = async () => this.prepared.getColumnNames();
    resetAsync = async () => this.prepared.reset();
  }
  class NativeDatabase {
    initAsync = nothing;
    execAsync = async (source) => database.exec(source);
    prepareAsync = async (statement, source) => void (statement.prepared = database.prepare(source));
  }
  return { defaultDatabaseDirectory: '/app/SQLite', NativeDatabase, NativeStatement };
}

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  create() {}
}

const DEFAULT_FLAGS = lenient({}, () => () => undefined);
const NO_UI_THREAD = lenient(
  { getSettledUpdates: () => [], synchronizableGetBlocking: () => false },
  () => () => lenient({}),
);
const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 1, fontScale: 1 };

export function nativeGlobals(database, settings, handOver) {
  const withConstants = (constants) => ({ getConstants: () => handOver(constants) });
  const expo = {
    ExpoSQLite: sqlite(database),
    FileSystem: {
      FileSystemDirectory: Entry,
      FileSystemFile: Entry,
      documentDirectory: 'file:///app/',
      cacheDirectory: 'file:///cache/',
    },
    ExpoLocalization: {
      getLocales: () => [{ languageCode: 'en', languageScriptCode: 'Latn', regionCode: 'GB', currencyCode: 'GBP' }],
      getCalendars: () => [{ timeZone: 'Europe/London', firstWeekday: 2 }],
    },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoLinking: { getLinkingURL: () => null },
    ExponentConstants: { manifest: { scheme: 'tripjournal' }, executionEnvironment: 'bare' },
    ExpoMediaLibraryNext: { getPermissionsAsync: async () => ({ status: 'undetermined' }) },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: false }) },
  };
  const reactNative = {
    // A list's cells are placed absolutely. Each is as high as a row, and all else fills the screen.
    NativeDOMCxx: {
      measureLayout: ({ props }, _, __, measured) =>
        measured(0, 0, SCREEN.width, props.position === 'absolute' ? 80 : SCREEN.height),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    PlatformConstants: withConstants({ Version: 36, osVersion: '27.0', reactNativeVersion: { major: 0, minor: 86 } }),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { frame: SCREEN, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
    }),
    RNGetRandomValues: { getRandomBase64: (length) => randomBytes(length).toString('base64') },
    RNCAsyncStorage: {
      multiGet: (keys, answer) =>
        answer(
          null,
          keys.map((key) => [key, settings[key] ?? null]),
        ),
      multiSet: (_, answer) => answer(null),
    },
  };
  const ABSENT =
    /^(ExpoGo|ExpoUpdates|EXDevLauncher|ExpoObserve|PlatformLocalStorage|RNC_Async\w+|NativePerformanceCxx)$/;
  const from = (known) => (name) =>
    ABSENT.test(String(name))
      ? undefined
      : name === 'NativeReactNativeFeatureFlagsCxx'
        ? DEFAULT_FLAGS
        : asModule(known[name]);
  return {
    __turboModuleProxy: from(reactNative),
    __workletsModuleProxy: NO_UI_THREAD,
    __reanimatedModuleProxy: NO_UI_THREAD,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
    nativeModuleProxy: lenient({}, from(reactNative)),
    expo: {
      modules: lenient({}, from(expo)),
      EventEmitter: Emitter,
      NativeModule: Emitter,
      SharedObject: Emitter,
      SharedRef: Emitter,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    },
  };
}
