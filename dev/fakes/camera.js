import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/**
 * Returns a camera that shows a dim room. While it runs, `phone.scanner` is
 * `{ isTorchOn, onScan, onError }`, through which a test delivers a code or a failure.
 */
export function createFakeCamera(phone) {
  function setScanner(scanner) {
    phone.scanner = scanner;
  }

  function QrScanner({ isTorchOn, onScan, onError }) {
    useEffect(() => {
      setScanner({ isTorchOn, onScan, onError });
      return () => setScanner(null);
    }, [isTorchOn, onScan, onError]);

    return (
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="light" cx="50%" cy="40%" rx="90%" ry="50%">
            <Stop offset="0" stopColor={isTorchOn ? '#8791a5' : '#434b5f'} />
            <Stop offset="1" stopColor="#0b0f1a" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#light)" />
      </Svg>
    );
  }

  return {
    QrScanner,
    hasPermission: async () => phone.hasCameraPermission,
    async requestPermission() {
      phone.hasCameraPermission ||= phone.acceptsCameraPrompt;
      return phone.hasCameraPermission;
    },
  };
}
