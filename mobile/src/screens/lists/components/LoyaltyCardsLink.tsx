import { memo, type ReactElement } from 'react';
import { TextLink } from '../../../components/TextLink';
import { useVisibleAreas } from '../../../navigation/AreasContext';
import { useNavigate } from '../../../navigation/useNavigate';

/** Renders nothing while the Loyalty cards module is hidden. */
export const LoyaltyCardsLink = memo(function LoyaltyCardsLink(): ReactElement | null {
  const { open } = useNavigate();
  const area = useVisibleAreas().find(({ home }) => home === 'LoyaltyCards');
  if (!area) return null;

  return <TextLink icon={area.icon} label={area.title} onPress={() => open({ name: 'LoyaltyCards' })} />;
});
