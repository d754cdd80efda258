import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession, useStatus } from '../hooks/use-runtime';
import { useThemeTokens } from '../hooks/use-theme-tokens';
import checkoutRoutes from '../screens/checkout/routes';
import FavoritesScreen from '../screens/contacts/favorites-screen';
import historyRoutes from '../screens/history/routes';
import InboxScreen from '../screens/inbox/inbox-screen';
import lineRoutes from '../screens/line/routes';
import contentRoutes from '../screens/marketplace/content-routes';
import shopRoutes from '../screens/marketplace/shop-routes';
import PaymentSheet from '../screens/payment/payment-sheet';
import ReceiptScreen from '../screens/payment/receipt-screen';
import WalletLockedScreen from '../screens/payment/wallet-locked-screen';
import profileRoutes from '../screens/profile/routes';
import ForgotPinScreen from '../screens/recovery/forgot-pin-screen';
import requestRoutes from '../screens/requests/routes';
import SearchScreen from '../screens/search/search-screen';
import sendRoutes from '../screens/send/routes';
import BiometricsOfferScreen from '../screens/sign-in/biometrics-offer-screen';
import CodeScreen from '../screens/sign-in/code-screen';
import NumberScreen from '../screens/sign-in/number-screen';
import PinScreen from '../screens/sign-in/pin-screen';
import walletRoutes from '../screens/wallet/routes';
import HomeTabs from './home-tabs';
import { localizeScreens } from './localize-screens';

const Stack = createNativeStackNavigator();

// Only the screens of the current stage exist, so no navigation can skip a sign-in step.
const PIN_SCREENS = localizeScreens({ SignInPin: PinScreen, ForgotPin: ForgotPinScreen });
const SCREENS_BY_STAGE = {
  signedOut: localizeScreens({ SignInNumber: NumberScreen, SignInCode: CodeScreen }),
  createPin: PIN_SCREENS,
  enterPin: PIN_SCREENS,
  offerBiometrics: localizeScreens({ BiometricsOffer: BiometricsOfferScreen }),
  ready: localizeScreens({
    Home: HomeTabs,
    Favorites: FavoritesScreen,
    Inbox: InboxScreen,
    Receipt: ReceiptScreen,
    Search: SearchScreen,
    WalletLocked: WalletLockedScreen,
    ...sendRoutes,
    ...requestRoutes,
    ...lineRoutes,
    ...walletRoutes,
    ...checkoutRoutes,
    ...historyRoutes,
    ...shopRoutes,
    ...contentRoutes,
    ...profileRoutes,
  }),
};

function PaymentPrompt() {
  const intent = useStatus(({ paymentPrompt }) => paymentPrompt?.intent);
  return intent && <PaymentSheet key={intent.requestId} intent={intent} />;
}

export default function RootNavigator() {
  const { colors, isDark } = useThemeTokens();
  const sessionStage = useSession((session) => session.stage);
  const hasBiometricsOffer = useStatus((status) => status.biometricsOfferPin !== null);
  const stage = sessionStage === 'ready' && hasBiometricsOffer ? 'offerBiometrics' : sessionStage;
  // ForgotPin exists on both sides of the PIN check, and must not stay open across it.
  const navigationKey = stage === 'ready' ? 'verified' : 'unverified';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_STAGE[stage].map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            navigationKey={navigationKey}
          />
        ))}
      </Stack.Navigator>
      <PaymentPrompt />
    </NavigationContainer>
  );
}
