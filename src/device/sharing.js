import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
  /** Shares a PNG of a view. On Android the view needs `collapsable={false}`. */
  async shareView(viewRef, dialogTitle) {
    const path = await captureRef(viewRef, { format: 'png' });
    // iOS returns a path without a scheme.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    await shareAsync(uri, { dialogTitle, mimeType: 'image/png', UTI: 'public.png' });
  },
};
