import SmsCodeForm from '../../components/sms-code-form';
import { useRuntime } from '../../hooks/use-runtime';

export default function CodeScreen({ route }) {
  const { session } = useRuntime();
  const { msisdn } = route.params;
  return (
    <SmsCodeForm
      msisdn={msisdn}
      onSubmit={(code) => session.verifyCode(msisdn, code)}
      onResend={() => session.requestCode(msisdn)}
    />
  );
}
