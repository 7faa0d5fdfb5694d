import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePorts } from '../context/PortsContext';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import type { ScannedCode, Symbology } from '../services/ports/codeScanner';
import { themedStyles } from '../theme';
import { Notice } from './Notice';

interface CodeScannerViewProps {
  symbologies: readonly Symbology[];
  /** Called once for each new code that comes into view. */
  onScan: (code: ScannedCode) => void;
  /** What to do without a camera: "You can paste the link instead." */
  deniedHint: string;
}

export function CodeScannerView({ symbologies, onScan, deniedHint }: CodeScannerViewProps): ReactElement {
  const styles = useStyles();
  const { codeScanner, links } = usePorts();
  const access = useCameraAccess();
  const isFocused = useIsScreenFocused();
  const lastValue = useRef<string>(null);

  function report(code: ScannedCode): void {
    if (code.value === lastValue.current) return;
    lastValue.current = code.value;
    onScan(code);
  }

  if (access === 'denied') {
    return (
      <Notice
        icon="camera-off"
        message={`Twofold is not allowed to use the camera. ${deniedHint}`}
        action={{ label: 'Open Settings', onPress: () => links.openSettings() }}
      />
    );
  }

  return (
    <View role="group" aria-label="Camera" style={styles.window}>
      {access === 'granted' && isFocused && <codeScanner.Viewfinder symbologies={symbologies} onScan={report} />}
      <View style={styles.guide} />
    </View>
  );
}

type CameraAccess = 'asking' | 'granted' | 'denied';

function useCameraAccess(): CameraAccess {
  const { codeScanner } = usePorts();
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    codeScanner.requestAccess().then(
      (isGranted) => setAccess(isGranted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, [codeScanner]);

  return access;
}

const useStyles = themedStyles(({ colors, radii }) => ({
  window: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.codeInk,
    overflow: 'hidden',
  },
  guide: {
    position: 'absolute',
    inset: '12%',
    borderWidth: 2,
    borderColor: colors.codePaper,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
}));
