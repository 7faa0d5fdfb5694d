import { useEffect, useState } from 'react';
import type { Device, Setting } from './device';

export function useSetting<Value>(device: Device, setting: Setting<Value>): [Value, (value: Value) => void] {
  const [value, setValue] = useState(() => device.get(setting));
  useEffect(() => device.watch(setting, setValue), [device, setting]);
  return [value, (next) => device.set(setting, next)];
}
