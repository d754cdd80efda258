import ForgotPinScreen from '../recovery/forgot-pin-screen';
import CancelPinResetScreen from './cancel-pin-reset-screen';
import ChangePinScreen from './change-pin-screen';
import EnableBiometricsScreen from './enable-biometrics-screen';
import HelpScreen from './help-screen';
import PersonalInfoScreen from './personal-info-screen';
import PrivacyScreen from './privacy-screen';
import ProfileScreen from './profile-screen';

export default {
  Profile: ProfileScreen,
  PersonalInfo: PersonalInfoScreen,
  EnableBiometrics: EnableBiometricsScreen,
  ChangePin: ChangePinScreen,
  ForgotPin: ForgotPinScreen,
  CancelPinReset: CancelPinResetScreen,
  Help: HelpScreen,
  Privacy: PrivacyScreen,
};
