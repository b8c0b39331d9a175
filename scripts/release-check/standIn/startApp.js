// Runs a release bundle in Node, over a stand-in for the native side. It shows what
// the JavaScript does at a start. It lays nothing out, and it is not Hermes.
import { createContext, runInContext } from 'node:vm';
import { nativeModules, withAnyMethod } from './nativeModules.js';

const GIVE_UP_AFTER_MS = 30000;

const idle = (known = {}) => withAnyMethod(known, () => () => ({}));

function timersThatStop() {
  const started = [];
  const noted =
    start =>
    (work, ms, ...args) =>
      started[started.push(start(work, ms, ...args)) - 1];
  return {
    stop: () => started.forEach(clearTimeout),
    globals: {
      setTimeout: noted(setTimeout),
      setInterval: noted(setInterval),
      requestAnimationFrame: noted(setTimeout),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
  };
}

/** Metro's `__d`, made to say when each module runs. Returns the modules, by id. */
function watchModules(sandbox, sources, onRun) {
  const modules = new Map();
  const unnamed = sources.slice(sources.indexOf('index.js'));
  let define;
  Object.defineProperty(sandbox, '__d', {
    set: metros => (define = metros),
    get: () => (factory, id, dependencies) => {
      const module = { path: unnamed[modules.size], size: `${factory}`.length };
      modules.set(id, module);
      const watched = (...args) => {
        onRun(module);
        return factory(...args);
      };
      define(watched, id, dependencies);
    },
  });
  return modules;
}

/**
 * `launch`: {disk, card, url}. `drive(app)` runs with the app started, and any error
 * that the app reports rejects. `app.untilDrawn(testID)` resolves to what came
 * before that view: {ran: module} and {called: 'Module.method'}.
 */
export async function withStartedApp({ code, map }, launch, drive) {
  const events = [];
  const timers = timersThatStop();
  let fail;
  const failure = new Promise((_, reject) => (fail = reject));
  const uncommitted = [];
  const sandbox = {
    ...timers.globals,
    console: idle(),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({
      BVLinearGradient: { NativeProps: {} },
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: idle(),
    __workletsModuleProxy: idle(),
    HermesInternal: idle(),
    nativeFabricUIManager: idle({
      createNode(_tag, _name, _root, props) {
        uncommitted.push({ drew: props?.testID });
        return {};
      },
      completeRoot: () => events.push(...uncommitted.splice(0)),
    }),
    nativeModuleProxy: nativeModules({
      ...launch,
      onCall: called => events.push({ called }),
      onError: ({ message }) => fail(new Error(message)),
    }),
  };
  const modules = watchModules(sandbox, map.sources, ran =>
    events.push({ ran }),
  );

  async function untilDrawn(testID) {
    const { setTimeout: later } = timers.globals;
    const timeUp = new Error(`Never drew ${testID}`);
    const deadline = later(fail, GIVE_UP_AFTER_MS, timeUp);
    const position = () => events.findIndex(({ drew }) => drew === testID);
    while (position() < 0) {
      await new Promise(resolve => later(resolve, 10));
    }
    clearTimeout(deadline);
    return events.slice(0, position());
  }

  async function start() {
    runInContext(code, createContext(sandbox));
    sandbox.RN$AppRegistry.runApplication('TransitCard', {
      rootTag: 1,
      fabric: true,
    });
    return drive({ untilDrawn, modules, require: sandbox.__r });
  }
  return Promise.race([failure, start()]).finally(timers.stop);
}
