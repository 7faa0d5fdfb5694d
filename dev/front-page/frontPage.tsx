import { BrandMark } from '@twofold/mobile/src/components/BrandMark';
import type { ComponentType, ReactElement } from 'react';
import { readAddress } from '../device/address';
import { pageServer } from '../stand-ins/browser/pageServer';
import { MEMORY_SERVER_URL } from '../stand-ins/memoryBackend';
import { Button } from '../ui/Button';
import { Themed } from '../ui/Themed';
import './frontPage.css';
import { ServerChoice } from './ServerChoice';
import { Station } from './Station';
import { usePhonePair } from './usePhonePair';

/** Two phones side by side, each the real app in a frame of its own. */
export function frontPage(serverUrl: string): ComponentType {
  const { server } = readAddress(location.search);
  // Made here rather than by a phone, whose frame would take the server's timers with it on a restart.
  pageServer();

  return function FrontPage(): ReactElement {
    const { left, right, areOn, problem, loadSample, reset } = usePhonePair(serverUrl);
    return (
      <Themed className="front-page">
        <header className="masthead">
          <BrandMark size={40} />
          <div className="title">
            <h1>Twofold</h1>
            {problem ? (
              <p role="alert">{problem}</p>
            ) : (
              <p className="hint">Create a household on one phone and invite the other, or start from the sample.</p>
            )}
          </div>
          <ServerChoice isInMemory={serverUrl === MEMORY_SERVER_URL} />
          <Button label="Reset" icon="rotate-ccw" isDisabled={!areOn} onPress={reset} />
          <Button label="Load a sample household" icon="home" isPrimary isDisabled={!areOn} onPress={loadSample} />
        </header>
        <main className="stations">
          <Station title="Left phone" device={left} otherDevice={right} server={server} isOn={areOn} />
          <Station title="Right phone" device={right} otherDevice={left} server={server} isOn={areOn} />
        </main>
      </Themed>
    );
  };
}
