import type { ReactElement, ReactNode } from 'react';
import { Frame } from '../../../components/Frame';
import { ModalHeader } from '../../../components/ModalHeader';
import { Scroller } from '../../../components/Scroller';
import { themedStyles } from '../../../theme';

interface TransferPageProps {
  title: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** Uses no navigator, because onboarding also shows it. */
export function TransferPage({ title, onClose, footer, children }: TransferPageProps): ReactElement {
  const styles = useStyles();
  return (
    <Frame footer={footer}>
      <ModalHeader title={title} onClose={onClose} />
      <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
