import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Frame } from '../../components/Frame';
import { ModalHeader } from '../../components/ModalHeader';
import { Row } from '../../components/Row';
import { Scroller } from '../../components/Scroller';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { usePorts } from '../../context/PortsContext';
import { useToast } from '../../context/ToastContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePeople } from '../../hooks/usePeople';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { BOTH } from '../../services/household/people';
import { themedStyles } from '../../theme';
import { CardFace } from './components/CardFace';
import { EnlargedBarcode } from './components/EnlargedBarcode';
import { useFullBrightness } from './hooks/useFullBrightness';
import { loyaltyCardKind, type LoyaltyCard } from './kinds';
import { getBarcode, getOwnerName } from './rules/cards';

export function LoyaltyCardScreen({ route: { params } }: ScreenProps<'LoyaltyCard'>): ReactElement {
  const card = useRecord(loyaltyCardKind, params.cardId);
  const { back } = useNavigate();
  if (card) return <CardViewer key={card.id} card={card} />;

  return (
    <Frame>
      <EmptyState icon="trash-2" message="This card has been deleted." action={{ label: 'Close', onPress: back }} />
    </Frame>
  );
}

function CardViewer({ card }: { card: LoyaltyCard }): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const toast = useToast();
  const { clipboard } = usePorts();
  const { open, back } = useNavigate();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const barcode = getBarcode(card);
  const title = card.ownerMemberId === BOTH ? 'Shared card' : `${getOwnerName(card, people)}’s card`;
  useKeepAwake();
  useFullBrightness();

  function copyNumber(): void {
    clipboard.copy(card.number).then(
      () => toast('Number copied'),
      () => toast('The number could not be copied. Try again.'),
    );
  }

  function openForm(): void {
    open({ name: 'LoyaltyCardForm', params: { cardId: card.id } });
  }

  return (
    <Frame
      footer={
        <Columns>
          <Button variant="tinted" icon="edit-2" label="Edit card" onPress={openForm} />
          <Button label="Done" onPress={back} />
        </Columns>
      }
    >
      <ModalHeader title={title} onClose={back} />
      <Scroller contentContainerStyle={styles.content}>
        <CardFace card={card} onEnlarge={() => setIsEnlarged(true)} />
        <Card divided>
          {barcode && <Row icon="maximize-2" title="Enlarge code" onPress={() => setIsEnlarged(true)} />}
          <Row icon="copy" title="Copy number" onPress={copyNumber} />
        </Card>
        {card.note !== null && (
          <Card icon="file-text" title="Note">
            <Text selectable>{card.note}</Text>
          </Card>
        )}
        {card.photoId !== null && (
          <View style={styles.photo}>
            <StoredImage fileId={card.photoId} label="Photo of the card" shape="whole" />
          </View>
        )}
      </Scroller>
      {isEnlarged && barcode && <EnlargedBarcode barcode={barcode} onClose={() => setIsEnlarged(false)} />}
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  photo: { aspectRatio: 4 / 3 },
}));
