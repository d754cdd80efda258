import { t } from '@lingui/core/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { getUserQuery } from '../../api/queries/account';
import ConnectionNotice from '../../components/connection-notice';
import ActionButton from '../../components/ui/action-button';
import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useQuery } from '../../hooks/use-query';
import { useRuntime, useSession, useUserId } from '../../hooks/use-runtime';
import PendingResetNotice from '../recovery/pending-reset-notice';
import BiometricsRow from './biometrics-row';
import LanguageSheet from './language-sheet';
import ProfileHero from './profile-hero';
import SettingRow from './setting-row';
import SignOutSheet from './sign-out-sheet';

export default function ProfileScreen({ navigation }) {
  const { appVersion } = useRuntime().config;
  const language = useSession((session) => session.language);
  const userQuery = useQuery(getUserQuery(useUserId()), { isLive: true });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScreenLayout title={t`Profile`} hero={<ProfileHero user={userQuery.data} />}>
      <ConnectionNotice queries={[userQuery]} />
      <PendingResetNotice />
      <SurfaceCard isList>
        <SettingRow
          icon={UserRound}
          title={t`Personal information`}
          onPress={() => navigation.navigate('PersonalInfo')}
        />
        <SettingRow
          icon={Star}
          title={t`Favourites`}
          onPress={() => navigation.navigate('Favorites')}
        />
        <SettingRow
          icon={Languages}
          title={t`Language`}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
      </SurfaceCard>

      <SectionTitle title={t`Security`} />
      <SurfaceCard isList>
        {userQuery.data?.hasWallet && <BiometricsRow />}
        <SettingRow
          icon={LockKeyhole}
          tone="success"
          title={t`Change my PIN`}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <SettingRow
          icon={KeyRound}
          tone="success"
          title={t`Forgot your PIN?`}
          onPress={() => navigation.navigate('ForgotPin')}
        />
      </SurfaceCard>

      <SectionTitle title={t`About Tama`} />
      <SurfaceCard isList>
        <SettingRow
          icon={LifeBuoy}
          tone="warning"
          title={t`Help and support`}
          onPress={() => navigation.navigate('Help')}
        />
        <SettingRow
          icon={ShieldCheck}
          tone="warning"
          title={t`Privacy`}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SurfaceCard>

      <ActionButton
        variant="danger"
        icon={LogOut}
        label={t`Sign out`}
        onPress={() => setOpenSheet('signOut')}
      />
      <StyledText variant="caption" color="textSecondary" align="center">
        {t`Tama by Telecom Money · version ${appVersion}`}
      </StyledText>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </ScreenLayout>
  );
}
