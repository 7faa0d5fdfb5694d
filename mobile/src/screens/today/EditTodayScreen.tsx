import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import type { Area } from '../../navigation/area';
import { useNavigate } from '../../navigation/useNavigate';
import { SortableCardRow, type DragState } from './components/SortableCardRow';
import { useDashboardLayout } from './hooks/useDashboardLayout';
import { useSetupProgress } from './hooks/useSetupProgress';
import { moveCard, setCardVisibility } from './rules/cardOrder';

/** Saves each change immediately. */
export function EditTodayScreen(): ReactElement {
  const { back } = useNavigate();
  const { cards, availableCards, isChecklistDismissed, updateLayout } = useDashboardLayout();
  const { openSteps } = useSetupProgress();
  const drag = useSharedValue<DragState | null>(null);

  function handleMove(area: Area, toIndex: number): void {
    const target = availableCards[toIndex]?.area;
    if (!target || target === area) return;
    updateLayout({ cards: moveCard(cards, area.id, target.id) });
    AccessibilityInfo.announceForAccessibility(`${area.title} is now ${toIndex + 1} of ${availableCards.length}`);
  }

  return (
    <Screen title="Edit Today" footer={<Button label="Done" onPress={back} />}>
      <Text tone="muted">Choose your cards and their order. Only you see this arrangement.</Text>
      <View>
        {availableCards.map((card, index) => (
          <SortableCardRow
            key={card.area.id}
            card={card}
            index={index}
            rowCount={availableCards.length}
            drag={drag}
            onMove={(toIndex) => handleMove(card.area, toIndex)}
            onVisibilityChange={(isVisible) =>
              updateLayout({ cards: setCardVisibility(cards, card.area.id, isVisible) })
            }
          />
        ))}
        <Text variant="caption" tone="muted">
          A card appears once its module has something in it.
        </Text>
      </View>
      {openSteps.length > 0 && (
        <Row
          title="Setup checklist"
          trailing={
            <Toggle
              label="Show the setup checklist"
              value={!isChecklistDismissed}
              onChange={(isVisible) => updateLayout({ isChecklistDismissed: !isVisible })}
            />
          }
        />
      )}
    </Screen>
  );
}
