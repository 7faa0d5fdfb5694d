import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { syncInBackground } from './adapters/backgroundSync';
import { createBrightness } from './adapters/brightness';
import { buildSettings } from './adapters/buildSettings';
import { clipboard } from './adapters/clipboard';
import { clock } from './adapters/clock';
import { codeScanner } from './adapters/codeScanner';
import { cryptography } from './adapters/cryptography';
import { DatePicker } from './adapters/DatePicker';
import { expoFileMover } from './adapters/expoFileMover';
import { openFileStorage } from './adapters/fileStorage';
import { haptics } from './adapters/haptics';
import { httpBackend } from './adapters/httpBackend';
import { keychain } from './adapters/keychain';
import { lifecycle } from './adapters/lifecycle';
import { links } from './adapters/links';
import { network } from './adapters/network';
import { createNotifications } from './adapters/notifications';
import { photos } from './adapters/photos';
import { readRegion } from './adapters/region';
import { sharing } from './adapters/sharing';
import { openStorage } from './adapters/storage';
import { textRecognizer } from './adapters/textRecognizer';
import { wakeLock } from './adapters/wakeLock';
import { App } from './src/App';
import { areas } from './src/areas';
import type { Ports } from './src/services/ports';
import { sessionFor } from './src/services/session/sessionFor';

const ports: Ports = {
  defaultServerUrl: buildSettings.serverUrl,
  brightness: createBrightness(),
  clipboard,
  clock,
  codeScanner,
  connectBackend: httpBackend({ WebSocket, fileMover: expoFileMover }),
  cryptography,
  DatePicker,
  fileStorage: openFileStorage(),
  haptics,
  keychain,
  lifecycle,
  links,
  network,
  notifications: createNotifications(),
  photos,
  region: readRegion(),
  sharing,
  storage: openStorage(),
  textRecognizer,
  wakeLock,
};

syncInBackground(() => sessionFor(ports, areas).syncOnce());
registerRootComponent(() => createElement(App, { ports }));
