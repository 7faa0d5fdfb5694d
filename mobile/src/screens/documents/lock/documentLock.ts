import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../../services/ports';
import type { AuthenticationResult } from '../../../services/ports/deviceAuthentication';
import type { Presence } from '../../../services/ports/lifecycle';
import type { Unsubscribe } from '../../../services/ports/subscription';
import { MINUTE_MS } from '../../../utils/dates';

type LockPorts = Pick<Ports, 'clock' | 'deviceAuthentication' | 'lifecycle' | 'screenProtection'>;

/** `locked` prompts as soon as the app is active. After an unsuccessful result, only `unlock()` prompts. */
export type LockStatus = 'locked' | 'prompting' | AuthenticationResult;

export interface LockState {
  status: LockStatus;
  isAppActive: boolean;
  isShareSheetOpen: boolean;
  /** The system viewer does not report closing, so this stays true until the user touches the app again. */
  isSystemViewerOpen: boolean;
}

/** The user can leave the app from inside a picker without the app being notified, so its exemption expires. */
export const SYSTEM_UI_TIMEOUT_MS = 2 * MINUTE_MS;

/** The lock of the Documents module. The module is open while at least one of its screens is attached. */
export class DocumentLock {
  readonly state = createStore<LockState>(() => ({
    status: 'locked',
    isAppActive: false,
    isShareSheetOpen: false,
    isSystemViewerOpen: false,
  }));
  private attachedScreenCount = 0;
  private openSystemUiCount = 0;
  private exemptBackgroundStartedAt: number | null = null;
  private isPromptOpen = false;
  private unsubscribeFromLifecycle: Unsubscribe | null = null;

  constructor(
    private readonly ports: LockPorts,
    /** True on Android, where pickers and the passcode prompt are separate activities. */
    private readonly doesSystemUiBackgroundApp: boolean,
  ) {}

  /** Call when a screen of the module gains focus. Returns the function to call when it loses focus. */
  attachScreen(): Unsubscribe {
    this.attachedScreenCount += 1;
    if (this.attachedScreenCount === 1) this.openModule();
    // Deferred, because a screen blurs before the next screen of the module focuses, within the same task.
    return () => void setTimeout(() => this.detachScreen());
  }

  /** Prompts for authentication, unless a prompt is already open. */
  async unlock(): Promise<void> {
    if (this.isPromptOpen) return;
    this.isPromptOpen = true;
    this.state.setState({ status: 'prompting' });
    const result = await this.runSystemUi(() => this.ports.deviceAuthentication.authenticate('Unlock your documents'));
    this.isPromptOpen = false;

    // Any other status means that the lock was engaged during the prompt, which invalidates the result.
    if (this.state.getState().status === 'prompting') this.state.setState({ status: result });
    else this.promptIfLocked();
  }

  /** Runs `task`, which shows a picker, the camera or the share sheet, without that engaging the lock. */
  async runSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    this.openSystemUiCount += 1;
    try {
      return await task();
    } finally {
      this.openSystemUiCount -= 1;
    }
  }

  /** Like `runSystemUi`. A notification can close the module beneath the share sheet, which stays protected. */
  async runShareSheet(task: () => Promise<void>): Promise<void> {
    this.state.setState({ isShareSheetOpen: true });
    try {
      await this.runSystemUi(task);
    } finally {
      this.state.setState({ isShareSheetOpen: false });
      this.stopProtectionIfUnused();
    }
  }

  /** Like `runSystemUi`, for a `task` that resolves when the viewer opens. */
  runSystemViewer(task: () => Promise<void>): Promise<void> {
    this.state.setState({ isSystemViewerOpen: true });
    return this.runSystemUi(task);
  }

  /** Call when a screen of the module is touched, which shows that no system viewer is above it. */
  handleScreenTouch(): void {
    if (this.openSystemUiCount === 0) this.state.setState({ isSystemViewerOpen: false });
  }

  private openModule(): void {
    const { lifecycle, screenProtection } = this.ports;
    void screenProtection.setEnabled(true);
    this.lock();
    this.unsubscribeFromLifecycle ??= lifecycle.onChange((presence) => this.handlePresence(presence));
    this.handlePresence(lifecycle.presence());
  }

  private detachScreen(): void {
    this.attachedScreenCount -= 1;
    if (this.attachedScreenCount > 0) return;
    this.state.setState({ status: 'locked', isSystemViewerOpen: false });
    this.stopProtectionIfUnused();
  }

  private stopProtectionIfUnused(): void {
    if (this.attachedScreenCount > 0 || this.state.getState().isShareSheetOpen) return;
    this.unsubscribeFromLifecycle?.();
    this.unsubscribeFromLifecycle = null;
    this.lock();
    void this.ports.screenProtection.setEnabled(false);
  }

  private handlePresence(presence: Presence): void {
    if (presence === 'background') this.handleBackground();
    if (presence === 'active') this.endExemption();
    this.state.setState({ isAppActive: presence === 'active' });
    this.promptIfLocked();
  }

  private handleBackground(): void {
    const isCausedBySystemUi = this.doesSystemUiBackgroundApp && this.openSystemUiCount > 0;
    if (isCausedBySystemUi) this.exemptBackgroundStartedAt ??= this.ports.clock.now();
    else this.lock();
  }

  private endExemption(): void {
    if (this.exemptBackgroundStartedAt === null) return;
    // Absolute, so that setting the clock back does not extend the exemption.
    const elapsedMs = Math.abs(this.ports.clock.now() - this.exemptBackgroundStartedAt);
    this.exemptBackgroundStartedAt = null;
    if (elapsedMs > SYSTEM_UI_TIMEOUT_MS) this.lock();
  }

  private lock(): void {
    this.state.setState({ status: 'locked' });
  }

  private promptIfLocked(): void {
    const { status, isAppActive } = this.state.getState();
    if (status === 'locked' && isAppActive && this.attachedScreenCount > 0) void this.unlock();
  }
}
