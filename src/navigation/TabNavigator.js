import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ROUTES } from '../constants/routes';
import { useIncomingFiles } from '../hooks/useIncomingFiles';
import { ScoreLibraryScreen } from '../screens/library/ScoreLibraryScreen';
import { SetlistsScreen } from '../screens/setlists/SetlistsScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { ResumeSetDialog } from '../screens/viewer/ResumeSetDialog';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** The three tabs. It stays mounted for the app's lifetime, so it also hosts what happens at launch. */
export function TabNavigator() {
  useIncomingFiles();

  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        <Tabs.Screen name={ROUTES.library} component={ScoreLibraryScreen} />
        <Tabs.Screen name={ROUTES.setlists} component={SetlistsScreen} />
        <Tabs.Screen name={ROUTES.tools} component={ToolsScreen} />
      </Tabs.Navigator>
      <ResumeSetDialog />
    </>
  );
}
