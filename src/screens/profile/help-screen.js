import { t } from '@lingui/core/macro';
import { DAILY_OUTFLOW_CAP_XOF } from '@tama/functions/domain/fees';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';

import SupportButton from '../../components/support-button';
import FlexBox from '../../components/ui/flex-box';
import HeroCard from '../../components/ui/hero-card';
import ListRow from '../../components/ui/list-row';
import NoticeBanner from '../../components/ui/notice-banner';
import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import StyledText from '../../components/ui/styled-text';
import SurfaceCard from '../../components/ui/surface-card';
import ThemedIcon from '../../components/ui/themed-icon';
import { SPACE } from '../../constants/design-tokens';
import { formatXof } from '../../utils/format-values';

function listQuestions() {
  const cap = formatXof(DAILY_OUTFLOW_CAP_XOF);
  return [
    {
      question: t`My payment is still processing`,
      answer: t`Do not pay again. Tama follows it until it is confirmed, and your history shows the result. If it fails, the money returns to your wallet.`,
    },
    {
      question: t`I sent money to the wrong number`,
      answer: t`Within 24 hours, open the receipt in your history and ask for the money back. The recipient can return it from their app. If they do not, give support the receipt’s reference.`,
    },
    {
      question: t`What are the fees and limits?`,
      answer: t`Sending money costs 1%. Paying a merchant is free. You always see the fee before your PIN. You can spend up to ${cap} a day from your wallet.`,
    },
    {
      question: t`My wallet is locked`,
      answer: t`Three wrong PINs lock it for 30 minutes. If you forgot your PIN, reset it from your profile with your identity document. The new one works after 24 hours.`,
    },
    {
      question: t`My phone was lost or stolen`,
      answer: t`Ask support to suspend your account, and your operator to block the SIM card. Your money stays in your account, not on the phone.`,
    },
    {
      question: t`What works without internet?`,
      answer: t`You can read your last balances, receipts, tickets and codes. Payments need a connection.`,
    },
  ];
}

function QuestionRow({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <FlexBox>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <ThemedIcon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <StyledText color="textSecondary" style={{ paddingBottom: SPACE.lg }}>
          {answer}
        </StyledText>
      )}
    </FlexBox>
  );
}

export default function HelpScreen() {
  return (
    <ScreenLayout title={t`Help and support`}>
      <HeroCard>
        <FlexBox gap="xs">
          <StyledText
            variant="heading"
            color="onHeader"
            role="heading"
          >{t`Talk to our team`}</StyledText>
          <StyledText color="onHeaderSecondary">
            {t`For a payment, have the reference on its receipt ready.`}
          </StyledText>
        </FlexBox>
        <SupportButton variant="accent" icon={MessagesSquare} label={t`Open the support group`} />
      </HeroCard>
      <NoticeBanner tone="warning">{t`Support never asks for your PIN or an SMS code.`}</NoticeBanner>
      <SectionTitle title={t`Common questions`} />
      <SurfaceCard isList>
        {listQuestions().map((entry) => (
          <QuestionRow key={entry.question} {...entry} />
        ))}
      </SurfaceCard>
    </ScreenLayout>
  );
}
