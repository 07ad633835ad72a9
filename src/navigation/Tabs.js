/**
 * The five tabs.
 */

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BadgesScreen from '../screens/badges/BadgesScreen';
import LocksScreen from '../screens/locks/LocksScreen';
import LogScreen from '../screens/log/LogScreen';
import RoadmapScreen from '../screens/roadmap/RoadmapScreen';
import TimerScreen from '../screens/timer/TimerScreen';
import { screenLayout, screenOptions } from './screenDefaults';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar({ state, navigation }) {
  return (
    <TabBar
      names={state.routeNames}
      activeName={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
    />
  );
}

function Tabs() {
  return (
    <Tab.Navigator screenOptions={screenOptions} screenLayout={screenLayout} tabBar={renderTabBar}>
      <Tab.Screen name="Roadmap" component={RoadmapScreen} />
      <Tab.Screen name="Timer" component={TimerScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Locks" component={LocksScreen} />
      <Tab.Screen name="Badges" component={BadgesScreen} />
    </Tab.Navigator>
  );
}

export default Tabs;
