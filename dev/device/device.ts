import type { Unsubscribe } from '@twofold/mobile/src/services/ports/subscription';

/** Part of a phone's state outside the app, such as airplane mode. It is JSON, and outlasts a restart. */
export interface Setting<Value> {
  name: string;
  initial: Value;
}

/** Something that happens to a phone, such as a tap on a link. Only an app that is running hears it. */
export interface Signal<Detail> {
  name: string;
  /** Never set: it only carries the type. */
  detail?: Detail;
}

/**
 * One phone in the browser. Its stand-ins read it, and the front page and the journeys work it.
 * Devices of the same name are the same phone, whichever frame made them.
 */
export class Device {
  constructor(readonly name: string) {}

  get<Value>(setting: Setting<Value>): Value {
    return parseSettingValue(setting, localStorage.getItem(this.keyOf(setting)));
  }

  set<Value>(setting: Setting<Value>, value: NoInfer<Value>): void {
    localStorage.setItem(this.keyOf(setting), JSON.stringify(value));
    announce(this.keyOf(setting));
  }

  watch<Value>(setting: Setting<Value>, listener: (value: Value) => void): Unsubscribe {
    const onStorage = ({ key, newValue }: StorageEvent): void => {
      if (key === this.keyOf(setting)) listener(parseSettingValue(setting, newValue));
    };
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  }

  resetSettings(): void {
    for (const key of Object.keys(localStorage).filter((each) => each.startsWith(`${this.name}/`))) {
      localStorage.removeItem(key);
      announce(key);
    }
  }

  send<Detail>(signal: Signal<Detail>, detail: NoInfer<Detail>): void {
    const channel = new BroadcastChannel(this.keyOf(signal));
    channel.postMessage(detail);
    channel.close();
  }

  on<Detail>(signal: Signal<Detail>, listener: (detail: Detail) => void): Unsubscribe {
    const channel = new BroadcastChannel(this.keyOf(signal));
    channel.onmessage = ({ data }: MessageEvent<Detail>) => listener(data);
    return () => channel.close();
  }

  private keyOf({ name }: { name: string }): string {
    return `${this.name}/${name}`;
  }
}

function parseSettingValue<Value>(setting: Setting<Value>, json: string | null): Value {
  return json === null ? setting.initial : (JSON.parse(json) as Value);
}

// The browser tells only the other frames.
function announce(key: string): void {
  dispatchEvent(new StorageEvent('storage', { key, newValue: localStorage.getItem(key) }));
}
