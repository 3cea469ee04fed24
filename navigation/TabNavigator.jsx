import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { InboxScreen } from '../components/chat/InboxScreen';
import { Icon } from '../components/common/Icon';
import { RoomsScreen } from '../components/rooms/RoomsScreen';
import { SearchScreen } from '../components/search/SearchScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { selectUnreadCount } from '../store/inboxSlice';
import { FONTS, TYPOGRAPHY } from '../theme/tokens';
import { createStyles, useTheme } from '../theme/useTheme';

const TAB_BAR_HEIGHT = 62;
const { Navigator, Screen } = createBottomTabNavigator();

function buildTabOptions(label, icon) {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={26}
        color={focused ? 'text' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useSelector(selectUnreadCount);
  const inboxLabel = unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox';

  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}>
      <Screen
        name="Search"
        component={SearchScreen}
        options={buildTabOptions('Search', 'search')}
      />
      <Screen name="Rooms" component={RoomsScreen} options={buildTabOptions('Rooms', 'people')} />
      <Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          ...buildTabOptions(inboxLabel, 'chatbubble'),
          tabBarBadge: unreadCount || undefined,
        }}
      />
      <Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions('Settings', 'settings')}
      />
    </Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  tabBar: { paddingTop: 4, borderTopWidth: 0, elevation: 0, backgroundColor: colors.background },
  label: { ...TYPOGRAPHY.caption, fontFamily: FONTS.medium, fontWeight: 'normal' },
  badge: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    color: colors.onFill,
    backgroundColor: colors.primary,
  },
}));
