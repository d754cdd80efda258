import { t } from '@lingui/core/macro';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';

import NoticeBanner from '../../../components/ui/notice-banner';
import { useRuntime } from '../../../hooks/use-runtime';
import MerchantCodeScreen from './merchant-code-screen';
import ScannerView from './scanner-view';
import { useCameraPermission } from './use-camera-permission';

export default function ScanScreen() {
  const { device } = useRuntime();
  const isAllowed = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);

  if (isAllowed !== false && !hasCameraError) {
    return <ScannerView isAllowed={isAllowed} onCameraError={() => setHasCameraError(true)} />;
  }

  const action = hasCameraError
    ? { label: t`Try again`, onPress: () => setHasCameraError(false) }
    : { label: t`Settings`, onPress: device.links.openSettings };
  const notice = (
    <NoticeBanner tone="warning" icon={CameraOff} action={action}>
      {hasCameraError
        ? t`The camera did not start. You can still enter the merchant code.`
        : t`Allow the camera to scan, or enter the merchant code.`}
    </NoticeBanner>
  );
  return <MerchantCodeScreen notice={notice} />;
}
