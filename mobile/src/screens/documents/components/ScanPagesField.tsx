import type { ReactElement } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Notice } from '../../../components/Notice';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import type { Scan, scanSchema } from '../edits/scans';
import { useScanIntake } from '../hooks/useScanIntake';
import { IntakeNotices } from './IntakeNotices';
import { ScanPageCard } from './ScanPageCard';

interface ScanPagesFieldProps {
  control: Control<z.input<typeof scanSchema>, unknown, Scan>;
}

export function ScanPagesField({ control }: ScanPagesFieldProps): ReactElement {
  const { photos } = usePorts();
  const showToast = useToast();
  const { fields: pages, append, insert, remove, swap, update } = useFieldArray({ control, name: 'pages' });
  const { errors } = useFormState({ control, name: 'pages' });
  const errorMessage = errors.pages?.root?.message ?? errors.pages?.message;
  const intake = useScanIntake((fileId) => append({ fileId, rotationDegrees: 0 }));

  function removePage(index: number, page: Scan['pages'][number]): void {
    remove(index);
    showToast(`Page ${index + 1} removed`, { onUndo: () => insert(index, page) });
  }

  return (
    <>
      {pages.map(({ fileId, rotationDegrees }, index) => (
        <ScanPageCard
          key={fileId}
          fileId={fileId}
          rotationDegrees={rotationDegrees}
          pageNumber={index + 1}
          onRotate={() => update(index, { fileId, rotationDegrees: (rotationDegrees + 90) % 360 })}
          onMoveUp={() => swap(index, index - 1)}
          onRemove={() => removePage(index, { fileId, rotationDegrees })}
        />
      ))}
      {pages.length === 0 && (
        <Notice icon="sun" message="Lay each page flat in good light and fill the frame. The pages become one PDF." />
      )}
      <Columns>
        {photos.hasCamera() && (
          <Button
            variant="tinted"
            icon="camera"
            label={pages.length === 0 ? 'Scan a page' : 'Next page'}
            onPress={() => intake.pickFrom('camera')}
          />
        )}
        <Button variant="tinted" icon="image" label="From photos" onPress={() => intake.pickFrom('library')} />
      </Columns>
      <IntakeNotices intake={intake} />
      {errorMessage && <Notice variant="error" message={errorMessage} />}
    </>
  );
}
