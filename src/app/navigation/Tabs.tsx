import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { CrewsScreen } from '../../features/crews';
import { ReportsScreen, useReportAhead } from '../../features/reports';
import { SettingsScreen } from '../../features/settings';
import { Icon } from '../../shared/ui/components/Icon';
import { Text } from '../../shared/ui/components/Text';
import { Touch } from '../../shared/ui/components/Touch';
import { AT_REST_MS } from '../../shared/ui/hooks/useReadAhead';
import { COLUMN, themedStyles } from '../../shared/ui/theme';
import { tabScreenLayout } from './screenLayouts';

const TABS = [
  { name: 'Crews', icon: HardHat, screen: CrewsScreen },
  { name: 'Reports', icon: ChartColumn, screen: ReportsScreen },
  { name: 'Settings', icon: Settings, screen: SettingsScreen },
] as const;

// VoiceOver knows tabs only as the children of a tab bar.
const TAB_LIST = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const Tab =
  createBottomTabNavigator<Record<(typeof TABS)[number]['name'], undefined>>();

/** The library's own bar has a fixed height, which clips large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  // Reports is built while the user reads Crews, once its figures have been read ahead.
  useEffect(() => {
    const timer = setTimeout(
      () => navigation.preload('Reports'),
      2 * AT_REST_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole={TAB_LIST} style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const colour = isSelected ? 'link' : 'secondary';
          return (
            <Touch
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon glyph={icon} colour={colour} size={24} />
              <Text variant="caption" colour={colour}>
                {name}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  useReportAhead();
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenLayout={tabScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tabs: { ...COLUMN, flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
}));
