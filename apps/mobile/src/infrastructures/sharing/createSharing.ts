import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { HandOver, Sharing } from '../../repositories/printing';
import { toBase64 } from './toBase64';

const TYPE = 'application/pdf';

const openSheet =
  (saveToFiles: boolean): HandOver =>
  async ({ name, bytes }) => {
    try {
      const { success } = await Share.open({
        url: `data:${TYPE};base64,${toBase64(bytes)}`,
        type: TYPE,
        // The library adds the extension itself, except for the share sheet on iOS.
        filename: Platform.OS === 'ios' && !saveToFiles ? `${name}.pdf` : name,
        saveToFiles,
        // Android's file provider covers the private cache, and not the external one.
        useInternalStorage: true,
        failOnCancel: false,
      });
      return success ? 'done' : 'cancelled';
    } catch (error) {
      // Leaving the Files picker rejects, whatever `failOnCancel` says.
      if ((error as { code?: string } | null)?.code === 'CANCELLED') return 'cancelled';
      throw error;
    }
  };

export const createSharing = (): Sharing => ({
  share: openSheet(false),
  save: Platform.OS === 'ios' ? openSheet(true) : null,
});
