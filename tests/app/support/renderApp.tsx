import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp, initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createEmulatorClient } from '@/dev/device/emulatorClient';
import { createFakeDevice } from '@/dev/device/fakeDevice';
import { createFakeSecureStorage } from '@/dev/device/fakeSecureStorage';
import { DEV_PROJECT_ID, EMULATOR_HOST } from '@/dev/emulatorSettings';
import { GatewaysContext } from '@/hooks/common/useGateways';
import { createAuthStorage } from '@/services/firebase/authStorage';
import { endSession, signInWithPassword } from '@/services/firebase/session';
import { setNetworkConnected } from './deviceEvents';
import { checkControls, listScreenViolations } from './screenChecks';
import { startTestNetwork } from './testNetwork';

const config = {
  firebase: { apiKey: 'demo-api-key', projectId: DEV_PROJECT_ID, appId: 'demo-app-id' },
  support: { email: 'support@sunup.example', phone: '+18005550199' },
};

// The Firestore emulator can corrupt a listen stream when a commit coincides with a new listener.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

let currentApp;

/** One installation of the app: the real routes and Firebase SDK, fake hardware and its own network. */
class TestApp {
  secureStorage = createFakeSecureStorage();
  firebaseAppName = randomUUID();

  constructor(network, device) {
    this.network = network;
    this.device = device;
    this.connectFirebase();
  }

  connectFirebase() {
    this.firebase = createEmulatorClient(
      initializeApp(config.firebase, this.firebaseAppName),
      getReactNativePersistence(createAuthStorage(this.secureStorage)),
      { host: EMULATOR_HOST, ports: this.network.ports },
    );
  }

  renderRoutes(url) {
    const gateways = { config, firebase: this.firebase, ...this.device };
    this.view = renderRouter('app', {
      initialUrl: url,
      wrapper: ({ children }) => <GatewaysContext value={gateways}>{children}</GatewaysContext>,
    });
    // renderRouter installs fake timers, under which no request would complete.
    jest.useRealTimers();
    // The server updates the screen at times that no `act` call can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  }

  async quit() {
    this.view.unmount();
    await deleteApp(this.firebase.auth.app);
  }

  /** Ends the process and launches it again. Only AsyncStorage and secure storage carry over. */
  async restart(url = '/') {
    await this.quit();
    // Both instances share one JavaScript realm, so a retry loop of the old one is still running.
    await this.network.replaceProxies();
    this.connectFirebase();
    this.renderRoutes(url);
  }

  goOffline() {
    this.network.cutConnections();
    setNetworkConnected(false);
  }

  goOnline() {
    this.network.restoreConnections();
    setNetworkConnected(true);
  }
}

/**
 * Launches the app at `url`, signed in as `member` if one is given. `device` sets fields of the fake
 * hardware (see dev/device/fakeDevice.ts), which the returned app exposes as `device`.
 */
export async function renderApp({ member, url = '/', device } = {}) {
  currentApp = new TestApp(await startTestNetwork(), createFakeDevice(device));
  if (member) await signInWithPassword(currentApp.firebase, member.contact, member.password);
  currentApp.renderRoutes(url);
  return currentApp;
}

/** Returns every key and value in AsyncStorage as one string. */
export async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

afterEach(async () => {
  if (!currentApp) return;
  checkControls();
  currentApp.view.unmount();
  await endSession(currentApp.firebase, 'requested');
  await currentApp.quit();
  currentApp.network.stopProxies();
  await AsyncStorage.clear();
  currentApp = undefined;
  expect(listScreenViolations()).toEqual([]);
});
