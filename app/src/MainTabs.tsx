import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "#components/index.ts";
import type { IconName } from "#constants/icons.ts";
import { RADIUS, TYPE } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useMay } from "#hooks/useAuth.ts";
import { AlertsScreen, NoticeTaps, useUnreadCount } from "#screens/Alerts/index.ts";
import { HomeScreen } from "#screens/Home/index.ts";
import { LogsScreen } from "#screens/Logs/index.ts";
import { ReportsScreen } from "#screens/Reports/index.ts";
import { SettingsScreen } from "#screens/Settings/index.ts";
import type { TabParams } from "./routes.ts";

const Tabs = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 64;

const ICONS = {
  Home: "home-variant",
  Logs: "clipboard-text",
  Reports: "chart-box",
  Alerts: "bell",
  Settings: "cog",
} as const satisfies Record<keyof TabParams, IconName>;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { ink, tint } = useTheme();
  const insets = useSafeAreaInsets();
  const readsReports = useMay("readReports");
  const unread = useUnreadCount();

  return (
    <>
      <Tabs.Navigator
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          freezeOnBlur: true,
          title: t(`tabs.${name}`),
          tabBarActiveTintColor: ink.primary,
          tabBarInactiveTintColor: ink.muted,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: [TYPE.caption, { fontFamily: "System" }],
          tabBarBadgeStyle: {
            color: ink.inverse,
            fontFamily: "System",
            fontSize: 12,
            fontWeight: "700",
          },
          tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 4 },
          tabBarIcon: ({ focused }) => (
            <View style={[styles.marker, focused && { backgroundColor: tint.primary }]}>
              <Icon
                name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
                tone={focused ? "primary" : "muted"}
              />
            </View>
          ),
        })}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Logs" component={LogsScreen} />
        {readsReports && <Tabs.Screen name="Reports" component={ReportsScreen} />}
        <Tabs.Screen
          name="Alerts"
          component={AlertsScreen}
          options={{ tabBarBadge: unread || undefined }}
        />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <NoticeTaps />
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 56,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
