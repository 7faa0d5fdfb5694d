import { createLightAction, createLinkAction, type ClickAction } from '@twofold/mobile/adapters/widgets/clickActions';
import { createAppLink, type AppLinkName } from '@twofold/mobile/src/services/links/appLinks';
import type { WidgetDevice } from '@twofold/mobile/src/services/widgets/snapshot';
import type { IconName } from '@twofold/mobile/src/theme/icons';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';

const OPENING_CONTROLS: readonly { label: string; icon: IconName; linkName: AppLinkName }[] = [
  { label: 'Shopping list', icon: 'shopping-cart', linkName: 'shopping' },
  { label: 'Tasks', icon: 'check-circle', linkName: 'tasks' },
  { label: 'Countdown', icon: 'gift', linkName: 'countdown' },
  { label: 'Add expense', icon: 'credit-card', linkName: 'add-expense' },
];

interface SystemControlsProps {
  light: WidgetDevice | null;
  onClick: (action: ClickAction) => void;
}

/** The controls of iOS's Control Centre. The light behaves as Android's quick-settings tile. */
export function SystemControls({ light, onClick }: SystemControlsProps): ReactElement {
  const lightAction = light?.isSwitchable
    ? createLightAction({ entityId: light.entityId, isOn: !light.isOn })
    : createLinkAction(createAppLink('smart-home'));

  return (
    <div className="system-controls" role="group" aria-label="Controls">
      <button type="button" role="switch" aria-checked={light?.isOn ?? false} onClick={() => onClick(lightAction)}>
        <Icon name="power" />
        <span className="single-line">{light ? `${light.name} · ${light.statusLabel}` : 'Favourite light'}</span>
      </button>
      {OPENING_CONTROLS.map(({ label, icon, linkName }) => (
        <button
          key={label}
          type="button"
          title={label}
          onClick={() => onClick(createLinkAction(createAppLink(linkName)))}
        >
          <Icon name={icon} />
        </button>
      ))}
    </div>
  );
}
