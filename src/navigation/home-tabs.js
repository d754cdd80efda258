import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { getUserQuery } from '../api/queries/account';
import { useQuery } from '../hooks/use-query';
import { useRuntime, useUserId } from '../hooks/use-runtime';
import LineTab from '../screens/line/line-tab';
import { useMyCodes } from '../screens/marketplace/ecards/use-my-codes';
import MarketplaceTab from '../screens/marketplace/marketplace-tab';
import WalletTab from '../screens/wallet/wallet-tab';
import { localizeScreens } from './localize-screens';
import TabBar from './tab-bar';

const Tabs = createBottomTabNavigator();
const TAB_SCREENS = localizeScreens({ LineTab, WalletTab, MarketplaceTab });

export default function HomeTabs({ navigation }) {
  const { sessionStore, statusStore } = useRuntime();
  useQuery(getUserQuery(useUserId()), { isLive: true });
  // Codes must be on the phone before the connection ends, even if My codes was never opened.
  useMyCodes();

  // The app was closed during a payment, so its outcome is the first thing to show.
  useEffect(() => {
    const intent = Object.values(sessionStore.getState().intents).find(
      ({ dismissedAt }) => !dismissedAt,
    );
    if (intent) navigation.navigate('Receipt', { requestId: intent.requestId, isNew: true });
  }, [navigation, sessionStore]);

  // Returning to Home abandons the payments that were waiting for a top-up.
  useFocusEffect(useCallback(() => statusStore.setState({ suspendedIntents: [] }), [statusStore]));

  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
