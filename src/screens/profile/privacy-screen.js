import { t } from '@lingui/core/macro';
import BookUser from 'lucide-react-native/icons/book-user';
import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import IdCard from 'lucide-react-native/icons/id-card';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Truck from 'lucide-react-native/icons/truck';

import SupportButton from '../../components/support-button';
import ActionButton from '../../components/ui/action-button';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { SPACE } from '../../constants/design-tokens';
import { useRuntime } from '../../hooks/use-runtime';
import SettingRow from './setting-row';

function listCollectedData() {
  return [
    {
      icon: IdCard,
      title: t`Your number and name`,
      subtitle: t`To sign you in, and so that people know whom they pay. A document number is checked for a PIN reset, and not kept.`,
    },
    {
      icon: ReceiptText,
      title: t`Your payments and purchases`,
      subtitle: t`For your receipts, your limits and loan offers. The partner that you pay gets what it needs to serve you.`,
    },
    {
      icon: Smartphone,
      title: t`Your line’s balances and usage`,
      subtitle: t`From your operator, to show your consumption and suggest a pass.`,
    },
    {
      icon: Truck,
      title: t`Your delivery address`,
      subtitle: t`Shared with the delivery team when you order from the store.`,
    },
    {
      icon: LockKeyhole,
      title: t`Your PIN`,
      subtitle: t`Kept only in a scrambled form that no one can read, not even support.`,
    },
    {
      icon: Bug,
      title: t`Error reports`,
      subtitle: t`Sent to Sentry to fix the app, with your phone model and an account identifier. Never your number, PIN or codes.`,
    },
  ];
}

function listPermissions() {
  return [
    { icon: Camera, title: t`Camera`, subtitle: t`To scan a QR code. No photo is saved.` },
    {
      icon: BookUser,
      title: t`Contacts`,
      subtitle: t`Tama gets only the contact that you pick. Your favourites are saved in your account.`,
    },
    {
      icon: MapPin,
      title: t`Approximate location`,
      subtitle: t`To list nearby stations and billers first. It stays on your phone.`,
    },
    {
      icon: FingerprintPattern,
      title: t`Fingerprint or face`,
      subtitle: t`Your phone checks them. Tama never receives them.`,
    },
  ];
}

function TopicList({ topics, tone }) {
  return (
    <SurfaceCard isList>
      {topics.map((topic) => (
        <SettingRow
          key={topic.title}
          tone={tone}
          style={{ alignItems: 'flex-start', paddingVertical: SPACE.md }}
          {...topic}
        />
      ))}
    </SurfaceCard>
  );
}

export default function PrivacyScreen() {
  const { device } = useRuntime();
  return (
    <ScreenLayout title={t`Privacy`}>
      <NoticeBanner tone="success" icon={ShieldCheck}>
        {t`Your data is encrypted in transit. Signing out deletes it from this phone.`}
      </NoticeBanner>
      <SectionTitle title={t`What we collect, and why`} />
      <TopicList topics={listCollectedData()} />
      <SectionTitle title={t`Only if you allow it`} />
      <TopicList topics={listPermissions()} tone="success" />
      <ActionButton
        variant="secondary"
        label={t`Manage permissions`}
        onPress={device.links.openSettings}
      />
      <SectionTitle title={t`Your rights`} />
      <StyledText color="textSecondary">
        {t`Contact support to see or correct your data, or to ask to close your account.`}
      </StyledText>
      <SupportButton />
    </ScreenLayout>
  );
}
