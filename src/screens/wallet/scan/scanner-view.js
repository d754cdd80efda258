import { t } from '@lingui/core/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActionButton from '../../../components/ui/action-button';
import IconButton from '../../../components/ui/icon-button';
import ScreenHeader from '../../../components/ui/screen-header';
import { SPACE } from '../../../constants/design-tokens';
import { SCANNER_COLORS } from '../../../constants/scanner-colors';
import { useRuntime, useStatus } from '../../../hooks/use-runtime';
import ScanStatus from './scan-status';
import { useQrPayment } from './use-qr-payment';
import Viewfinder from './viewfinder';

/** The camera with its controls. It runs only if `isAllowed`, and never behind a screen or a sheet. */
export default function ScannerView({ isAllowed, onCameraError }) {
  const navigation = useNavigation();
  const { QrScanner } = useRuntime().device.camera;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isActive = useStatus((status) => status.isForeground) && isFocused;
  const isSheetOpen = useStatus((status) => status.paymentPrompt !== null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const scan = useQrPayment();

  const frameSize = Math.min(width * 0.68, height * 0.32);
  const frameCenterY = height * 0.38;
  const torchButton = (
    <IconButton
      icon={Flashlight}
      label={isTorchOn ? t`Turn the torch off` : t`Turn the torch on`}
      color={isTorchOn ? 'onAccent' : 'onHeader'}
      background={isTorchOn ? 'accent' : 'headerControl'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + SPACE.md }]}>
      {isActive && <StatusBar style="light" />}
      {isAllowed && isActive && !isSheetOpen && (
        <QrScanner isTorchOn={isTorchOn} onScan={scan.handleScan} onError={onCameraError} />
      )}
      <Viewfinder centerX={width / 2} centerY={frameCenterY} size={frameSize} />
      <View style={{ height: frameCenterY + frameSize / 2 }}>
        <ScreenHeader title={t`Scan to pay`} color="onHeader" action={torchButton} />
      </View>
      <ScrollView contentContainerStyle={styles.status}>
        {!isSheetOpen && <ScanStatus scan={scan} />}
      </ScrollView>
      <ActionButton
        variant="onHeader"
        icon={Keyboard}
        label={t`Enter the merchant code`}
        onPress={() => navigation.navigate('MerchantCode')}
        style={styles.codeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SCANNER_COLORS.background },
  status: { padding: SPACE.lg, paddingTop: SPACE.xl },
  codeButton: { marginHorizontal: SPACE.lg },
});
