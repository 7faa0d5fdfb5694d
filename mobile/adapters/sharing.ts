import { Share } from 'react-native';
import type { Sharing } from '../src/services/ports/sharing';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
