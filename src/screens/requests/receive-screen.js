import { t } from '@lingui/core/macro';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import ActionButton from '../../components/ui/action-button';
import FlexBox from '../../components/ui/flex-box';
import IconButton from '../../components/ui/icon-button';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SoundRings from '../../components/ui/sound-rings';
import StyledText from '../../components/ui/styled-text';
import ThemedIcon from '../../components/ui/themed-icon';
import { SPACE } from '../../constants/design-tokens';
import { useUser } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import CodeAmountSheet from './code-amount-sheet';
import PersonalCodeCard from './personal-code-card';

const RING_SIZE = 500;

/** The personal code, drawn from the cached User, and the way to money requests. */
export default function ReceiveScreen({ navigation }) {
  const { device } = useRuntime();
  const user = useUser();
  const isOnline = useIsOnline();
  const cardRef = useRef(null);
  const [amountXof, setAmountXof] = useState(null);
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const sharing = useAction(() => device.sharing.shareView(cardRef, t`My Tama code`));

  function saveAmount(nextAmountXof) {
    setAmountXof(nextAmountXof);
    setIsEditingAmount(false);
  }

  const shareButton = (
    <IconButton icon={Share2} color="onHeader" label={t`Share my code`} onPress={sharing.run} />
  );
  const footer = (
    <>
      <FlexBox isRow gap="sm" align="stretch">
        <ActionButton
          isCompact
          variant="onHeader"
          icon={amountXof ? Pencil : Plus}
          label={t`Amount`}
          accessibilityLabel={amountXof ? t`Change the amount` : t`Add an amount`}
          onPress={() => setIsEditingAmount(true)}
          style={styles.halfButton}
        />
        <ActionButton
          isCompact
          variant="onHeader"
          icon={ListChecks}
          label={t`My requests`}
          onPress={() => navigation.navigate('MoneyRequests')}
          style={styles.halfButton}
        />
      </FlexBox>
      <ActionButton
        variant={isOnline ? 'accent' : 'onHeader'}
        icon={HandCoins}
        label={t`Request money`}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('RequestPayer')}
      />
    </>
  );
  return (
    <ScreenLayout background="header" title={t`Receive`} headerAction={shareButton} footer={footer}>
      {sharing.error && (
        <NoticeBanner tone="error">{t`The code could not be shared. Try again.`}</NoticeBanner>
      )}
      <FlexBox gap="lg" justify="center" style={styles.codeArea}>
        <SoundRings size={RING_SIZE} style={styles.rings} />
        {user && <PersonalCodeCard ref={cardRef} user={user} amountXof={amountXof} />}
        <FlexBox isRow gap="sm" justify="center">
          <ThemedIcon icon={WifiOff} color="onHeaderSecondary" size={16} />
          <StyledText variant="small" color="onHeaderSecondary" style={{ flexShrink: 1 }}>
            {t`Your code works without a connection`}
          </StyledText>
        </FlexBox>
      </FlexBox>
      {isEditingAmount && (
        <CodeAmountSheet
          amountXof={amountXof}
          onSave={saveAmount}
          onClose={() => setIsEditingAmount(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  codeArea: {
    flexGrow: 1,
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.lg,
    overflow: 'hidden',
  },
  rings: { top: '50%', left: '50%', marginTop: -RING_SIZE / 2, marginLeft: -RING_SIZE / 2 },
  halfButton: { flex: 1 },
});
