/**
 * The five tabs.
 */

import { startTransition, useEffect, useState } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BadgesScreen from '../screens/badges/BadgesScreen';
import LocksScreen from '../screens/locks/LocksScreen';
import LogScreen from '../screens/log/LogScreen';
import RoadmapScreen from '../screens/roadmap/RoadmapScreen';
import TimerScreen from '../screens/timer/TimerScreen';
import { screenLayout, screenOptions } from './screenDefaults';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = Object.entries({
  Roadmap: RoadmapScreen,
  Timer: TimerScreen,
  Log: LogScreen,
  Locks: LocksScreen,
  Badges: BadgesScreen,
});

const MOUNT_EVERY_MS = 300;

function renderTabBar({ state: { routeNames, index }, navigation }) {
  return (
    <TabBar names={routeNames} activeName={routeNames[index]} navigate={navigation.navigate} />
  );
}

function Tabs() {
  // Mounting the other tabs one by one after launch keeps that work out of their first taps.
  const [mounted, setMounted] = useState(1);
  useEffect(() => {
    // As a transition, so that a tap that comes meanwhile goes first.
    const mountNext = () => startTransition(() => setMounted(Math.min(mounted + 1, TABS.length)));
    const timer = setTimeout(mountNext, MOUNT_EVERY_MS);
    return () => clearTimeout(timer);
  }, [mounted]);

  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={screenLayout} tabBar={renderTabBar}>
      {TABS.map(([name, screen], index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{ lazy: index >= mounted }}
        />
      ))}
    </Tab.Navigator>
  );
}

export default Tabs;
