import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IdCard from 'lucide-react-native/icons/id-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { getUserQuery } from '../../api/queries/account';
import ConnectionNotice from '../../components/connection-notice';
import QueryContent from '../../components/query-content';
import ActionButton from '../../components/ui/action-button';
import ContactAvatar from '../../components/ui/contact-avatar';
import FlexBox from '../../components/ui/flex-box';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import { useQuery } from '../../hooks/use-query';
import { useIsOnline, useUserId } from '../../hooks/use-runtime';
import { formatDate } from '../../utils/format-dates';
import DisplayNameSheet from './display-name-sheet';
import SettingRow from './setting-row';

function UserDetails({ user }) {
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SurfaceCard>
        <FlexBox align="center" gap="sm">
          <ContactAvatar name={user.displayName} size={64} background="accent" color="onAccent" />
          <StyledText variant="heading" align="center">
            {user.displayName || t`My account`}
          </StyledText>
        </FlexBox>
        <ActionButton
          variant="secondary"
          label={t`Edit my name`}
          isDisabled={!isOnline}
          onPress={() => setIsEditing(true)}
        />
      </SurfaceCard>
      <SurfaceCard isList>
        <SettingRow
          icon={Smartphone}
          title={formatMobileNumber(user.msisdn)}
          subtitle={t`Mobile number`}
        />
        <SettingRow
          icon={IdCard}
          title={user.registeredName ?? t`Not registered`}
          subtitle={t`SIM card holder`}
        />
        <SettingRow
          icon={CalendarDays}
          title={formatDate(user.createdAt)}
          subtitle={t`Account opened`}
        />
      </SurfaceCard>
      <NoticeBanner>
        {t`People who pay you see the SIM card holder’s name. If it is wrong, contact support.`}
      </NoticeBanner>
      {isEditing && <DisplayNameSheet user={user} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export default function PersonalInfoScreen() {
  const userQuery = useQuery(getUserQuery(useUserId()), { isLive: true });
  return (
    <ScreenLayout title={t`Personal information`}>
      <ConnectionNotice queries={[userQuery]} />
      <QueryContent query={userQuery}>{(user) => <UserDetails user={user} />}</QueryContent>
    </ScreenLayout>
  );
}
