/**
 * One native stack over the tabs.
 */

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'react-native';
import { useRaiseShield } from '../context/TapShieldContext';
import { useTheme } from '../design-system/ThemeContext';
import { themes } from '../design-system/themes';
import LockDetailScreen from '../screens/locks/LockDetailScreen';
import LockFormScreen from '../screens/locks/LockFormScreen';
import BeltDetailScreen from '../screens/roadmap/BeltDetailScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SubmissionScreen from '../screens/submission/SubmissionScreen';
import { mapValues } from '../utils/objects';
import { screenLayout, screenOptions } from './screenDefaults';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// The navigator's own background shows between screens during a transition.
const NAVIGATION_THEMES = mapValues({ light: DefaultTheme, dark: DarkTheme }, (base, scheme) => ({
  ...base,
  colors: { ...base.colors, background: themes[scheme].background },
}));

function RootNavigator() {
  const { scheme } = useTheme();
  const raiseShield = useRaiseShield();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[scheme]} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={screenLayout}
        screenListeners={{ focus: raiseShield }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="LockDetail" component={LockDetailScreen} />
        <Stack.Screen name="LockForm" component={LockFormScreen} />
        <Stack.Screen name="BeltDetail" component={BeltDetailScreen} />
        <Stack.Screen name="Submission" component={SubmissionScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default RootNavigator;
