import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { usePorts } from '../../../context/PortsContext';
import type { FileIntake } from '../hooks/useFileIntake';
import { IntakeNotices } from './IntakeNotices';

export function ScanButtons({ intake, nextPageNumber }: { intake: FileIntake; nextPageNumber: number }): ReactElement {
  const { photos } = usePorts();
  return (
    <>
      <IntakeNotices intake={intake} />
      <Columns>
        <Button variant="tinted" icon="image" label="From photos" onPress={() => intake.pickFrom('library')} />
        {photos.hasCamera() && (
          <Button
            variant="tinted"
            icon="camera"
            label={`Scan page ${nextPageNumber}`}
            onPress={() => intake.pickFrom('camera')}
          />
        )}
      </Columns>
    </>
  );
}
