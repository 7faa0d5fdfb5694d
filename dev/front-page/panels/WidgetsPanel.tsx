import { createLinkAction, type ClickAction } from '@twofold/mobile/adapters/widgets/clickActions';
import { createLayout } from '@twofold/mobile/adapters/widgets/views/layout';
import { WidgetCard } from '@twofold/mobile/adapters/widgets/views/WidgetCard';
import { selectContent } from '@twofold/mobile/src/services/widgets/content';
import { WIDGET_KINDS, type WidgetContent } from '@twofold/mobile/src/services/widgets/snapshot';
import { DAY_MS } from '@twofold/mobile/src/utils/dates';
import { useState, type ReactElement } from 'react';
import { useSetting } from '../../device/useSetting';
import { tappedLink } from '../../stand-ins/browser/links';
import { tappedLight, widgetSnapshot } from '../../stand-ins/browser/widgets';
import { isDarkMode } from '../appearance';
import { useDeviceTime } from '../useWallClock';
import { AndroidView } from '../widgets/AndroidView';
import { SystemControls } from '../widgets/SystemControls';
import type { PanelProps } from './panel';
import './widgetsPanel.css';

const HEIGHT = 158;
const WIDTHS = { Small: 158, Medium: 338 };
const ELAPSED_TIMES_MS = { Now: 0, 'In 12 hours': DAY_MS / 2, 'In 2 days': 2 * DAY_MS, 'In 3 weeks': 21 * DAY_MS };

export function WidgetsPanel({ device }: PanelProps): ReactElement {
  const [snapshot] = useSetting(device, widgetSnapshot);
  const [isDark] = useSetting(device, isDarkMode);
  const [width, setWidth] = useState(WIDTHS.Medium);
  const [elapsedMs, setElapsedMs] = useState(0);
  const time = useDeviceTime(device) + elapsedMs;
  const layout = createLayout({ width, height: HEIGHT }, isDark ? 'dark' : 'light', 1);

  function handleClick({ clickAction, clickActionData }: ClickAction): void {
    if (clickAction === 'OPEN_URI') device.send(tappedLink, clickActionData.uri);
    else device.send(tappedLight, clickActionData);
  }

  return (
    <>
      <div className="row widget-options">
        <NumberSelect label="Widget size" options={WIDTHS} value={width} onChange={setWidth} />
        <NumberSelect
          label="With the app closed"
          options={ELAPSED_TIMES_MS}
          value={elapsedMs}
          onChange={setElapsedMs}
        />
      </div>
      <div className="home-screen" role="group" aria-label="Home screen">
        <LockScreenCountdown content={selectContent(snapshot, 'countdown', time)} onClick={handleClick} />
        {WIDGET_KINDS.map((kind) => (
          <div key={kind} style={{ width, height: HEIGHT }}>
            <AndroidView onClick={handleClick}>
              <WidgetCard kind={kind} content={selectContent(snapshot, kind, time)} layout={layout} />
            </AndroidView>
          </div>
        ))}
        <SystemControls light={snapshot?.favouriteLight ?? null} onClick={handleClick} />
      </div>
    </>
  );
}

interface NumberSelectProps {
  label: string;
  options: Record<string, number>;
  value: number;
  onChange: (value: number) => void;
}

function NumberSelect({ label, options, value, onChange }: NumberSelectProps): ReactElement {
  return (
    <select aria-label={label} title={label} value={value} onChange={(event) => onChange(Number(event.target.value))}>
      {Object.entries(options).map(([name, optionValue]) => (
        <option key={name} value={optionValue}>
          {name}
        </option>
      ))}
    </select>
  );
}

interface LockScreenCountdownProps {
  content: WidgetContent;
  onClick: (action: ClickAction) => void;
}

function LockScreenCountdown({ content: { figure, message, link }, onClick }: LockScreenCountdownProps): ReactElement {
  return (
    <button type="button" className="lock-screen" title="Lock screen" onClick={() => onClick(createLinkAction(link))}>
      {figure ? (
        <>
          <strong>{`${figure.value} ${figure.unit ?? ''}`}</strong>
          <span className="single-line">{figure.label}</span>
          <small>{figure.caption}</small>
        </>
      ) : (
        message
      )}
    </button>
  );
}
