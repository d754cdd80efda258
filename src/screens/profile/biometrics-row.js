import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/design-tokens';
import { useActiveEffect } from '../../hooks/use-active-effect';
import { useRuntime, useSession } from '../../hooks/use-runtime';
import { createThemedStyles } from '../../hooks/use-theme-tokens';
import SettingRow from './setting-row';

/** Reports whether a fingerprint or face is enrolled, which can change while the app is away. */
function useIsEnrolled() {
  const { device } = useRuntime();
  const [isEnrolled, setIsEnrolled] = useState(true);
  useActiveEffect(() => {
    device.biometrics.isAvailable().then(setIsEnrolled);
  }, true);
  return isEnrolled;
}

function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

export default function BiometricsRow() {
  const navigation = useNavigation();
  const { session } = useRuntime();
  const isOn = useSession((state) => state.hasDeviceCredential);
  const isEnrolled = useIsEnrolled();
  const rowProps = { icon: FingerprintPattern, title: t`Biometrics` };

  if (!isEnrolled && !isOn) {
    return (
      <SettingRow
        {...rowProps}
        tone="neutral"
        subtitle={t`No fingerprint or face is set up on this phone.`}
      />
    );
  }
  return (
    <SettingRow
      {...rowProps}
      tone="success"
      subtitle={t`Pay with fingerprint or face`}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={isOn ? session.disableBiometrics : () => navigation.navigate('EnableBiometrics')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
