import { t } from '@lingui/core/macro';
import { formatMobileNumber } from '@tama/functions/domain/mobile-number';
import { useState } from 'react';

import { isConnectionError } from '../api/errors';
import { useAction } from '../hooks/use-action';
import { useIsBefore } from '../hooks/use-deadline';
import { useRuntime } from '../hooks/use-runtime';
import { getErrorMessage } from '../utils/error-messages';
import CountdownText from './countdown-text';
import ErrorNotice from './error-notice';
import ActionButton from './ui/action-button';
import CodeField from './ui/code-field';
import FlexBox from './ui/flex-box';
import ScreenLayout from './ui/screen-layout';
import StyledText from './ui/styled-text';

const CODE_LENGTH = 6;

/** Returns the code in `text`, which can be a whole pasted SMS. */
function extractCode(text) {
  return text.match(/\d{6}/)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** A whole screen that asks for the code just sent to `msisdn`. `onSubmit(code)` rejects to refuse it. */
export default function SmsCodeForm({ msisdn, onSubmit, onResend }) {
  const { clock, durations } = useRuntime();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(() => clock.now() + durations.resendDelayMs);
  const isResendDelayed = useIsBefore(resendAt);
  const submission = useAction(onSubmit);
  const resend = useAction(async () => {
    await onResend();
    setResendAt(clock.now() + durations.resendDelayMs);
    setCode('');
    submission.clearError();
  });

  function handleChangeText(text) {
    const nextCode = extractCode(text);
    setCode(nextCode);
    if (nextCode.length < CODE_LENGTH) submission.clearError();
    else if (nextCode !== code) submission.run(nextCode);
  }

  const number = formatMobileNumber(msisdn).replaceAll(' ', '\u00a0');
  const isRetry = submission.error && isConnectionError(submission.error);
  const footer = (
    <ActionButton
      label={isRetry ? t`Try again` : t`Continue`}
      isDisabled={code.length < CODE_LENGTH}
      isLoading={submission.isRunning}
      onPress={() => submission.run(code)}
    />
  );
  return (
    <ScreenLayout variant="form" footer={footer}>
      <FlexBox gap="sm">
        <StyledText variant="display" role="heading">{t`Enter the code`}</StyledText>
        <StyledText color="textSecondary">{t`We sent a 6-digit code by SMS to ${number}.`}</StyledText>
      </FlexBox>
      <CodeField
        label={t`SMS code`}
        value={code}
        digitCount={CODE_LENGTH}
        onChangeText={handleChangeText}
        errorMessage={submission.error && getErrorMessage(submission.error)}
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        autoFocus
      />
      <ErrorNotice error={resend.error} />
      {isResendDelayed ? (
        <CountdownText
          variant="small"
          color="textSecondary"
          deadlineMs={resendAt}
          formatText={(time) => t`New code available in ${time}`}
        />
      ) : (
        <FlexBox align="flex-start">
          <ActionButton
            variant="link"
            label={t`Send a new code`}
            isLoading={resend.isRunning}
            onPress={resend.run}
          />
        </FlexBox>
      )}
    </ScreenLayout>
  );
}
