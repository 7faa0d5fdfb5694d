import { clipboard } from '@twofold/mobile/adapters/clipboard';
import { haptics } from '@twofold/mobile/adapters/haptics';
import { readRegion } from '@twofold/mobile/adapters/region';
import { App } from '@twofold/mobile/src/App';
import type { Ports } from '@twofold/mobile/src/services/ports';
import { registerRootComponent } from 'expo';
import { type ComponentType, createElement } from 'react';
import { readAddress } from './device/address';
import { Device } from './device/device';
import { handset } from './device/handset';
import { frontPage } from './front-page/frontPage';
import { blobFileStreams } from './stand-ins/blobFileStreams';
import { browserBackend } from './stand-ins/browser/backend';
import { createBrowserBrightness } from './stand-ins/browser/brightness';
import { BrowserDatePicker } from './stand-ins/browser/BrowserDatePicker';
import { BrowserPdfView } from './stand-ins/browser/BrowserPdfView';
import { browserClock } from './stand-ins/browser/clock';
import { browserCodeScanner } from './stand-ins/browser/codeScanner';
import { browserCryptography } from './stand-ins/browser/cryptography';
import { createBrowserAuthentication } from './stand-ins/browser/deviceAuthentication';
import { browserFilePicker } from './stand-ins/browser/filePicker';
import { browserFileSharing } from './stand-ins/browser/fileSharing';
import { browserFileStorage } from './stand-ins/browser/fileStorage';
import { createBrowserIncomingShares } from './stand-ins/browser/incomingShares';
import { createBrowserHomeAssistant } from './stand-ins/browser/homeAssistant';
import { browserKeychain } from './stand-ins/browser/keychain';
import { browserLifecycle } from './stand-ins/browser/lifecycle';
import { browserLinks } from './stand-ins/browser/links';
import { browserNetwork } from './stand-ins/browser/network';
import { createBrowserNotifications } from './stand-ins/browser/notifications';
import { createBrowserPhoneCalendar } from './stand-ins/browser/phoneCalendar';
import { browserPhotos } from './stand-ins/browser/photos';
import { browserPrinter } from './stand-ins/browser/printer';
import { browserScheduler } from './stand-ins/browser/scheduler';
import { createBrowserScreenProtection } from './stand-ins/browser/screenLock';
import { openSettingsApp } from './stand-ins/browser/settingsApp';
import { browserSharing } from './stand-ins/browser/sharing';
import { browserStorage } from './stand-ins/browser/storage';
import { createBrowserTextRecognizer } from './stand-ins/browser/textRecognizer';
import { createBrowserVoice } from './stand-ins/browser/voice';
import { browserWakeLock } from './stand-ins/browser/wakeLock';
import { createBrowserWebClient } from './stand-ins/browser/webClient';
import { createBrowserWidgets, registerBrowserWidgetTasks } from './stand-ins/browser/widgets';

const { phone, server = String(process.env.EXPO_PUBLIC_SERVER_URL ?? '') } = readAddress(location.search);

function standInsFor(device: Device): Ports {
  return {
    buildId: document.lastModified,
    defaultServerUrl: server,
    brightness: createBrowserBrightness(device),
    clipboard,
    clock: browserClock(device),
    codeScanner: browserCodeScanner(device),
    connectBackend: browserBackend(device),
    cryptography: browserCryptography,
    DatePicker: BrowserDatePicker,
    deviceAuthentication: createBrowserAuthentication(device),
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    fileStorage: browserFileStorage(device),
    fileStreams: blobFileStreams,
    haptics,
    incomingShares: createBrowserIncomingShares(device),
    homeAssistant: createBrowserHomeAssistant(device),
    keychain: browserKeychain(device),
    lifecycle: browserLifecycle(device),
    links: browserLinks(device, openSettingsApp),
    network: browserNetwork(device),
    notifications: createBrowserNotifications(device),
    PdfView: BrowserPdfView,
    phoneCalendar: createBrowserPhoneCalendar(device),
    photos: browserPhotos(device),
    printer: browserPrinter,
    region: readRegion(),
    scheduler: browserScheduler,
    screenProtection: createBrowserScreenProtection(device),
    sharing: browserSharing(device),
    storage: browserStorage(device),
    textRecognizer: createBrowserTextRecognizer(device),
    voice: createBrowserVoice(device),
    wakeLock: browserWakeLock(device),
    webClient: createBrowserWebClient(device),
    widgets: createBrowserWidgets(device),
  };
}

function phonePage(device: Device): ComponentType {
  const ports = standInsFor(device);
  registerBrowserWidgetTasks(device, ports);
  return handset(device, createElement(App, { ports }));
}

registerRootComponent(phone ? phonePage(new Device(phone)) : frontPage(server));
