import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Frame } from '../../components/Frame';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { PhotoButtons } from '../../components/PhotoButtons';
import { Scroller } from '../../components/Scroller';
import { Skeleton } from '../../components/Skeleton';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { ExpenseEditor } from './components/ExpenseEditor';
import { useReceiptScan } from './hooks/useReceiptScan';

// A long receipt fills a narrow strip of the frame, and its print must stay legible after scaling.
const PHOTO_LONGEST_SIDE_PX = 2560;

/** Takes or picks a photo, recognises its text on the device, and then becomes the expense form. */
export function ReceiptScanScreen(): ReactElement {
  const styles = useStyles();
  const { back, replace } = useNavigate();
  const { state, scanPhoto } = useReceiptScan();
  if (state.status === 'recognized') return <ExpenseEditor receipt={state.receipt} />;

  const isRecognizing = state.status === 'recognizing';
  const footer = (
    <>
      {state.status === 'unreadable' && (
        <Notice variant="error" message="That photo could not be read. Try another, or enter the expense by hand." />
      )}
      {!isRecognizing && (
        <PhotoButtons cameraVariant="primary" longestSide={PHOTO_LONGEST_SIDE_PX} onPick={scanPhoto} />
      )}
      <Button variant="plain" label="Enter by hand" onPress={() => replace({ name: 'ExpenseForm' })} />
    </>
  );

  return (
    <Frame footer={footer}>
      <ModalHeader title="Scan receipt" onClose={back} />
      <Scroller contentContainerStyle={styles.content}>
        {isRecognizing ? (
          <>
            <Notice icon="camera" message="Reading your receipt…" />
            <Skeleton rows={4} />
          </>
        ) : (
          <EmptyState
            icon="file-text"
            message="Lay the receipt flat and get it all in the picture. It is read on this phone, and shared only if you attach it."
          />
        )}
      </Scroller>
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
