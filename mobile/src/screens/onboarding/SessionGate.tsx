import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Frame } from '../../components/Frame';
import { OverlayProvider } from '../../components/OverlayProvider';
import { HomeProvider } from '../../context/HomeContext';
import { useSessionState } from '../../context/SessionContext';
import type { SessionState } from '../../services/session/state';
import { AcceptScreen } from './AcceptScreen';
import { FirstRun } from './FirstRun';
import { FirstSyncScreen } from './FirstSyncScreen';
import { useOpenedInvite } from './hooks/useOpenedInvite';
import { useOpenedRecoveryLink } from './hooks/useOpenedRecoveryLink';
import { useSessionUpkeep } from './hooks/useSessionUpkeep';
import { JoiningScreen } from './JoiningScreen';
import { KeysMissingScreen } from './KeysMissingScreen';
import { LaunchFailedScreen } from './LaunchFailedScreen';
import { RestoringScreen } from './RestoringScreen';

// At any other stage an opened link waits.
const STAGES_THAT_TAKE_INVITES: readonly SessionState['stage'][] = ['onboarding', 'keysMissing', 'firstSync', 'open'];

interface SessionGateProps {
  /** Keeps the screen blank. The session opens the stored household meanwhile. */
  areFontsLoading: boolean;
  children: ReactNode;
}

/** Shows its children once a household is open, and until then whatever leads there. */
export function SessionGate({ areFontsLoading, children }: SessionGateProps): ReactElement {
  useSessionUpkeep();
  const sessionState = useSessionState();
  const state: SessionState = areFontsLoading ? { stage: 'starting' } : sessionState;
  const [link, setLink] = useOpenedInvite();
  const recovery = useOpenedRecoveryLink();
  const isAccepting = link !== null && STAGES_THAT_TAKE_INVITES.includes(state.stage);

  function stageScreen(): ReactElement {
    switch (state.stage) {
      case 'starting':
        return <Frame>{null}</Frame>;
      case 'failed':
        return <LaunchFailedScreen error={state.error} />;
      case 'onboarding':
        return <FirstRun key={recovery?.code} farewell={state.farewell} recovery={recovery} onInvite={setLink} />;
      case 'keysMissing':
        return <KeysMissingScreen />;
      case 'joining':
        return <JoiningScreen problem={state.problem} />;
      case 'restoring':
        return <RestoringScreen progress={state.progress} />;
      case 'firstSync':
      case 'open':
        return (
          <HomeProvider key={state.home.records.memberId} value={state.home}>
            {/* Scoped to the household, so that its toast and confirmation unmount with it. */}
            <OverlayProvider>{state.stage === 'open' ? children : <FirstSyncScreen />}</OverlayProvider>
          </HomeProvider>
        );
    }
  }

  // An invite covers what was showing, so that turning it down loses nothing that was typed there.
  return (
    <View style={styles.fill}>
      <View aria-hidden={isAccepting} collapsable={false} style={styles.fill}>
        {stageScreen()}
      </View>
      {isAccepting && (
        <View style={StyleSheet.absoluteFill}>
          <AcceptScreen link={link} onClose={() => setLink(null)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
