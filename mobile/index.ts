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
import { deviceAuthentication } from './adapters/deviceAuthentication';
import { expoFileMover } from './adapters/expoFileMover';
import { expoWebClient } from './adapters/expoWebClient';
import { filePicker } from './adapters/filePicker';
import { fileSharing } from './adapters/fileSharing';
import { openFileStorage } from './adapters/fileStorage';
import { fileStreams } from './adapters/fileStreams';
import { haptics } from './adapters/haptics';
import { createHomeAssistant } from './adapters/homeAssistant';
import { httpBackend } from './adapters/httpBackend';
import { createIncomingShares } from './adapters/incomingShares';
import { keychain } from './adapters/keychain';
import { lifecycle } from './adapters/lifecycle';
import { createLinks } from './adapters/links';
import { network } from './adapters/network';
import { createNotifications } from './adapters/notifications';
import { PdfView } from './adapters/PdfView';
import { phoneCalendar } from './adapters/phoneCalendar';
import { photos } from './adapters/photos';
import { printer } from './adapters/printer';
import { readRegion } from './adapters/region';
import { scheduler } from './adapters/scheduler';
import { screenProtection } from './adapters/screenProtection';
import { sharing } from './adapters/sharing';
import { openStorage } from './adapters/storage';
import { textRecognizer } from './adapters/textRecognizer';
import { createVoice } from './adapters/voice';
import { wakeLock } from './adapters/wakeLock';
import { createWidgets } from './adapters/widgets';
import { registerAndroidWidgetTasks } from './adapters/widgets/androidTasks';
import { App } from './src/App';
import { areas } from './src/areas';
import type { Ports } from './src/services/ports';
import { sessionFor } from './src/services/session/sessionFor';

const ports: Ports = {
  buildId: buildSettings.buildId,
  defaultServerUrl: buildSettings.serverUrl,
  brightness: createBrightness(),
  clipboard,
  clock,
  codeScanner,
  connectBackend: httpBackend({ WebSocket, fileMover: expoFileMover }),
  cryptography,
  DatePicker,
  deviceAuthentication,
  filePicker,
  fileSharing,
  fileStorage: openFileStorage(),
  fileStreams,
  haptics,
  incomingShares: createIncomingShares(),
  homeAssistant: createHomeAssistant(),
  keychain,
  lifecycle,
  links: createLinks(),
  network,
  notifications: createNotifications(),
  PdfView,
  phoneCalendar,
  photos,
  printer,
  region: readRegion(),
  scheduler,
  screenProtection,
  sharing,
  storage: openStorage(),
  textRecognizer,
  voice: createVoice(),
  wakeLock,
  webClient: expoWebClient,
  widgets: createWidgets(clock),
};

syncInBackground(() => sessionFor(ports, areas).syncOnce());
registerAndroidWidgetTasks(ports);
registerRootComponent(() => createElement(App, { ports }));
