import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { usePorts } from '../../../context/PortsContext';
import { themedStyles } from '../../../theme';
import { PdfPasswordForm } from './PdfPasswordForm';

export function PdfPreview({ uri, onUnreadable }: { uri: string; onUnreadable: () => void }): ReactElement {
  const styles = useStyles();
  const { PdfView } = usePorts();
  const [pageLabel, setPageLabel] = useState('Opening…');
  const [password, setPassword] = useState('');
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);

  function handlePassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setIsPasswordRequired(false);
  }

  if (isPasswordRequired) return <PdfPasswordForm wasIncorrect={password !== ''} onSubmit={handlePassword} />;
  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        password={password}
        onPageChange={(pageNumber, pageCount) => setPageLabel(`Page ${pageNumber} of ${pageCount}`)}
        onError={(error) => (error === 'password' ? setIsPasswordRequired(true) : onUnreadable())}
      />
      <View style={styles.pageLabel}>
        <Badge label={pageLabel} tone="text" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  pages: { flex: 1, backgroundColor: colors.line },
  pageLabel: { position: 'absolute', right: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
}));
