import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Frame } from '../../../components/Frame';
import { Notice } from '../../../components/Notice';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { usePorts } from '../../../context/PortsContext';
import { AUTHENTICATION_MESSAGES } from './authentication';
import { useDocumentLock } from './useDocumentLock';

/** Covers a screen while the module is locked or the app is inactive. */
export function LockScreen({ hasHeader = true }: { hasHeader?: boolean }): ReactElement {
  const { links } = usePorts();
  const lock = useDocumentLock();
  const status = useStore(lock.state, (state) => state.status);
  const hasNoPasscode = status === 'noPasscode';

  const footer = status !== 'authenticated' && (
    <>
      {status === 'failed' && <Notice variant="error" message={AUTHENTICATION_MESSAGES.failed} />}
      {hasNoPasscode && <Button icon="settings" label="Open settings" onPress={() => links.openSettings()} />}
      <Button
        variant={hasNoPasscode ? 'tinted' : 'primary'}
        icon="unlock"
        label={hasNoPasscode ? 'Try again' : 'Unlock'}
        busy={status === 'prompting'}
        onPress={() => lock.unlock()}
      />
    </>
  );

  return (
    <Frame footer={footer}>
      {hasHeader && <ScreenHeader title="Documents" />}
      {hasNoPasscode ? (
        <EmptyState icon="shield-off" message={AUTHENTICATION_MESSAGES.noPasscode} />
      ) : (
        <EmptyState icon="lock" message="Your documents are locked." />
      )}
    </Frame>
  );
}
