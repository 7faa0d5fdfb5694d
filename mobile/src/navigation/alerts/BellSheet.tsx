import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import type { Section } from '../../components/listEntries';
import { Sheet } from '../../components/Sheet';
import { useHome } from '../../context/HomeContext';
import type { Area } from '../area';
import { useVisibleAreas } from '../AreasContext';
import type { Destination } from '../routes';
import { useNavigate } from '../useNavigate';
import { useSummaryContext } from '../useSummaryContext';
import { AlertList } from './AlertList';
import { createChangeSections, listDueRows, type AlertRow } from './alertSections';

/** Keeps a backlog from pushing the partner's changes out of view. */
const COLLAPSED_DUE_ROW_COUNT = 3;

/** The alerts of `currentArea`, or of every visible area if it reports no changes of its own. */
export function BellSheet({ currentArea, onClose }: { currentArea: Area; onClose: () => void }): ReactElement {
  const { readState } = useHome();
  const { open } = useNavigate();
  const visibleAreas = useVisibleAreas();
  const context = useSummaryContext();
  const unseenRanges = useStore(readState.unseenRanges);
  const [isScoped, setIsScoped] = useState(currentArea.changeSources !== undefined);
  const [isDueExpanded, setIsDueExpanded] = useState(false);

  const areas = useMemo(() => (isScoped ? [currentArea] : visibleAreas), [isScoped, currentArea, visibleAreas]);
  const dueRows = useMemo(() => listDueRows(areas, context), [areas, context]);
  const changeSections = useMemo(
    () => createChangeSections(areas, unseenRanges, context),
    [areas, unseenRanges, context],
  );

  const hasUnseen = changeSections.some(({ items }) => items.some(({ isUnseen }) => isUnseen));
  const isDueCollapsed = hasUnseen && !isDueExpanded && dueRows.length > COLLAPSED_DUE_ROW_COUNT;
  const dueSection: Section<AlertRow> = {
    title: `To do now · ${dueRows.length}`,
    items: isDueCollapsed ? dueRows.slice(0, COLLAPSED_DUE_ROW_COUNT) : dueRows,
    action: isDueCollapsed ? { label: 'Show all', onPress: () => setIsDueExpanded(true) } : undefined,
  };
  const { partner } = context.people;
  const emptyMessage = partner ? `Nothing is due, and nothing is new from ${partner.displayName}.` : 'Nothing is due.';

  function handleClose(): void {
    readState.markSeen(areas.flatMap(({ changeSources = [] }) => changeSources.map(({ index }) => index.kind.name)));
    onClose();
  }

  function handleSelect(destination: Destination): void {
    handleClose();
    open(destination);
  }

  return (
    <Sheet
      title={isScoped ? `Alerts in ${currentArea.title}` : 'Alerts'}
      scroll={false}
      footer={isScoped && <Button variant="tinted" label="Show all alerts" onPress={() => setIsScoped(false)} />}
      onClose={handleClose}
    >
      <AlertList
        key={String(isScoped)}
        sections={[dueSection, ...changeSections]}
        emptyMessage={emptyMessage}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
