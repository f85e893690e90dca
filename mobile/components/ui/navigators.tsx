import {
  createBottomTabNavigator,
  type BottomTabNavigationEventMap,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  useIsFocused,
  type ParamListBase,
  type StackNavigationState,
  type TabNavigationState,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationEventMap,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { withLayoutContext } from 'expo-router';
import type { ReactNode } from 'react';
import { Inert } from './Inert';
import { TabBar } from './TabBar';

const StackNavigator = createStackNavigator().Navigator;
const TabNavigator = createBottomTabNavigator().Navigator;

const RouterStack = withLayoutContext<
  StackNavigationOptions,
  typeof StackNavigator,
  StackNavigationState<ParamListBase>,
  StackNavigationEventMap
>(StackNavigator);
const RouterTabs = withLayoutContext<
  BottomTabNavigationOptions,
  typeof TabNavigator,
  TabNavigationState<ParamListBase>,
  BottomTabNavigationEventMap
>(TabNavigator);

interface LayoutProps {
  children?: ReactNode;
}

// Covered screens stay mounted, and in a browser the keyboard would still reach them.
function Scene({ children }: LayoutProps) {
  const focused = useIsFocused();
  return (
    <Inert when={!focused} className={`flex-1 ${focused ? '' : 'web:invisible'}`}>
      {children}
    </Inert>
  );
}

const inScene = ({ children }: LayoutProps) => <Scene>{children}</Scene>;

function StackLayout(props: LayoutProps): ReactNode {
  return (
    <RouterStack screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }} screenLayout={inScene} {...props} />
  );
}

function TabsLayout(props: LayoutProps): ReactNode {
  return (
    <RouterTabs
      screenOptions={{ headerShown: false }}
      screenLayout={inScene}
      tabBar={(bar) => <TabBar {...bar} />}
      {...props}
    />
  );
}

export const Stack = Object.assign(StackLayout, { Screen: RouterStack.Screen, Protected: RouterStack.Protected });
export const Tabs = Object.assign(TabsLayout, { Screen: RouterTabs.Screen });
