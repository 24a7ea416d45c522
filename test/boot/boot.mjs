// Runs a phone's release bundle in Node. It exercises Metro's choice and order of modules, which Jest does not.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { createContext, runInContext, Script } from 'node:vm';
import { nativeGlobals } from './modules.mjs';
import { createViews } from './views.mjs';

export function bundleIn(folder, platform) {
  const bundles = join(folder, '_expo/static/js', platform);
  return join(bundles, readdirSync(bundles)[0]);
}

/** `database` is one of sql.js, and `settings` are what AsyncStorage holds. */
export async function boot(bundle, platform, database, settings = {}) {
  const views = createViews();
  const errors = [];
  let running = true;
  const whileRunning = (start) => (work, ms) => Number(start(() => running && work(performance.now()), ms).unref());
  const globals = createContext();
  // Worklets refuse an object whose prototype is not the bundle's own.
  const handOver = (data) => runInContext('JSON', globals).parse(JSON.stringify(data));
  Object.assign(globals, {
    ...nativeGlobals(database, settings, handOver),
    ...{ clearTimeout, clearInterval, queueMicrotask, performance, TextEncoder },
    setTimeout: whileRunning(setTimeout),
    setInterval: whileRunning(setInterval),
    requestAnimationFrame: (work) => whileRunning(setTimeout)(work, 16),
    cancelAnimationFrame: clearTimeout,
    nativeLoggingHook: (message, level) => level >= 3 && errors.push(message),
    nativeFabricUIManager: views.manager,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException: (error) => errors.push(error.stack),
    __nativeComponentRegistry__hasComponent: () => true,
  });
  // Metro's bundles define each module through __d.
  const modulesRun = [];
  globals.defineWatched = (factory, ...rest) =>
    globals.__d((...given) => (modulesRun.push(factory), factory(...given)), ...rest);
  const script = new Script(readFileSync(bundle, 'utf8').replace(/^__d\(/gm, 'defineWatched('), bundle);
  const startedAt = performance.now();
  script.runInContext(globals);
  globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  async function find(what, passes) {
    for (const start = Date.now(); errors.length === 0 && Date.now() - start < 20_000; await pause(1)) {
      const path = views.pathTo(passes);
      if (path) return path;
    }
    const onScreen = new Set();
    views.pathTo((props, name) => void onScreen.add(props.text ?? name));
    throw new Error(`The ${platform} bundle did not show ${what}, only ${[...onScreen]}\n${errors.join('\n')}`);
  }
  const shown = (text) => find(text, (props) => props.text === text);

  const [provider] = await find('its root', (_, name) => name === 'RNCSafeAreaProvider');
  views.send(provider, 'topInsetsChange', handOver({ insets: { top: 0, right: 0, bottom: 0, left: 0 } }));
  return {
    startedAt,
    shown,
    press: async (text) =>
      views.send(
        (await shown(text)).find((node) => node.props.role === 'button'),
        'topClick',
      ),
    async type(label, text) {
      const [field] = await find(label, (props) => props.accessibilityLabel === label);
      views.send(field, 'topChange', { text, eventCount: 1, selection: { start: text.length, end: text.length } });
      await shown(text);
    },
    hasRun: (code) => modulesRun.some((factory) => String(factory).includes(code)),
    rows: (query) => database.exec(query)[0].values,
    stop: () => (running = false),
  };
}
