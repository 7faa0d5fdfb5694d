import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CodeScannerView } from '../../../components/CodeScannerView';
import { Columns } from '../../../components/Columns';
import { Sheet } from '../../../components/Sheet';
import { usePorts } from '../../../context/PortsContext';

interface ScanOrPasteProps {
  pasteLabel: string;
  scannerTitle: string;
  /** Shown when the camera permission is denied. */
  deniedHint: string;
  onText: (text: string) => Promise<void>;
}

const QR_ONLY = ['qr'] as const;

export function ScanOrPaste({ pasteLabel, scannerTitle, deniedHint, onText }: ScanOrPasteProps): ReactElement {
  const { clipboard } = usePorts();
  const [isScanning, setIsScanning] = useState(false);

  function handleScan({ value }: { value: string }): void {
    setIsScanning(false);
    void onText(value);
  }

  return (
    <>
      <Columns>
        <Button variant="tinted" icon="maximize" label="Scan code" onPress={() => setIsScanning(true)} />
        <Button variant="tinted" icon="clipboard" label={pasteLabel} onPress={() => clipboard.paste().then(onText)} />
      </Columns>
      <Sheet visible={isScanning} title={scannerTitle} onClose={() => setIsScanning(false)}>
        <CodeScannerView symbologies={QR_ONLY} onScan={handleScan} deniedHint={deniedHint} />
      </Sheet>
    </>
  );
}
