import type { ConnectBackend } from './backend';
import type { Brightness } from './brightness';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CodeScanner } from './codeScanner';
import type { Cryptography } from './cryptography';
import type { DatePicker } from './datePicker';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { FilePicker } from './filePicker';
import type { FileSharing } from './fileSharing';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PdfView } from './pdfView';
import type { PhoneCalendar } from './phoneCalendar';
import type { Photos } from './photos';
import type { Region } from './region';
import type { ScreenProtection } from './screenProtection';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { TextRecognizer } from './textRecognizer';
import type { WakeLock } from './wakeLock';

/** Everything the app needs from outside itself. An entry point hands it in. */
export interface Ports {
  /** The server that onboarding offers first; empty if the build names none. */
  defaultServerUrl: string;
  brightness: Brightness;
  clipboard: Clipboard;
  clock: Clock;
  codeScanner: CodeScanner;
  connectBackend: ConnectBackend;
  cryptography: Cryptography;
  DatePicker: DatePicker;
  deviceAuthentication: DeviceAuthentication;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  haptics: Haptics;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  network: Network;
  notifications: Notifications;
  PdfView: PdfView;
  phoneCalendar: PhoneCalendar;
  photos: Photos;
  region: Region;
  screenProtection: ScreenProtection;
  sharing: Sharing;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
  wakeLock: WakeLock;
}
