import { ClockPanel } from './ClockPanel';
import { HomeAssistantPanel } from './HomeAssistantPanel';
import { LinksPanel } from './LinksPanel';
import { NotificationsPanel } from './NotificationsPanel';
import type { Panel } from './panel';
import { PermissionsPanel } from './PermissionsPanel';
import { ScreenLockPanel } from './ScreenLockPanel';
import { SharePanel } from './SharePanel';
import { SystemPanel } from './SystemPanel';
import { VoicePanel } from './VoicePanel';
import { WidgetsPanel } from './WidgetsPanel';

export const panels: readonly Panel[] = [
  { title: 'System', icon: 'smartphone', startsOpen: true, Controls: SystemPanel },
  { title: 'Open a link', icon: 'link', startsOpen: true, Controls: LinksPanel },
  { title: 'Share into the app', icon: 'share', Controls: SharePanel },
  { title: 'Say a phrase', icon: 'mic', Controls: VoicePanel },
  { title: 'Notifications', icon: 'bell', Controls: NotificationsPanel },
  { title: 'Home Assistant', icon: 'home', Controls: HomeAssistantPanel },
  { title: 'Widgets', icon: 'grid', Controls: WidgetsPanel },
  { title: 'Clock', icon: 'clock', Controls: ClockPanel },
  { title: 'Screen lock', icon: 'lock', Controls: ScreenLockPanel },
  { title: 'Permissions', icon: 'shield', Controls: PermissionsPanel },
];
