import { PortalProvider } from "@gorhom/portal";
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { match } from "ts-pattern";
import { useStore } from "zustand";
import { ErrorBoundary } from "#components/index.ts";
import type { Theme } from "#constants/theme.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { NoticeTaps } from "#screens/Alerts/index.ts";
import { CallBackScreen } from "#screens/CallBack/index.ts";
import { CatalogScreen } from "#screens/Catalog/index.ts";
import { CorrectionScreen } from "#screens/Correction/index.ts";
import { DevicesScreen } from "#screens/Devices/index.ts";
import { JoinRestaurantScreen } from "#screens/JoinRestaurant/index.ts";
import { NewRestaurantScreen } from "#screens/NewRestaurant/index.ts";
import { OpeningScreen } from "#screens/Opening/index.ts";
import { PinPadScreen } from "#screens/PinPad/index.ts";
import { ReadingScreen } from "#screens/Reading/index.ts";
import { ResetPasswordScreen } from "#screens/ResetPassword/index.ts";
import { RestaurantPickerScreen } from "#screens/RestaurantPicker/index.ts";
import { ReviewScreen } from "#screens/Review/index.ts";
import { SetupScreen } from "#screens/Setup/index.ts";
import { SetupAreaScreen } from "#screens/SetupArea/index.ts";
import { SignInScreen } from "#screens/SignIn/index.ts";
import { SignUpScreen } from "#screens/SignUp/index.ts";
import { SummaryScreen } from "#screens/Summary/index.ts";
import { SupportScreen } from "#screens/Support/index.ts";
import { SupportInboxScreen } from "#screens/SupportInbox/index.ts";
import { SupportSettingsScreen } from "#screens/SupportSettings/index.ts";
import { SyncQueueScreen } from "#screens/SyncQueue/index.ts";
import { TeachProductScreen } from "#screens/TeachProduct/index.ts";
import { TeamScreen } from "#screens/Team/index.ts";
import { TempingScreen } from "#screens/Temping/index.ts";
import { ThermometerScreen } from "#screens/Thermometer/index.ts";
import { MainTabs } from "./MainTabs.tsx";
import { navigationRef, type RootParams } from "./routes.ts";

const Root = createNativeStackNavigator<RootParams>();

type Stage = "signedOut" | "support" | "noRestaurant" | "opening" | "restaurant";

function useStage(): Stage {
  const { person, restaurantId } = useAuth();
  const loadedId = useStore(useServices().log.store, ({ setup }) => setup?.restaurantId);
  if (person === null) return "signedOut";
  if (person.isSupport) return "support";
  if (restaurantId === null) return "noRestaurant";
  return loadedId === restaurantId ? "restaurant" : "opening";
}

/** Only the screens that the person may see exist. The first of them is where they start. */
export function RootStack(): ReactNode {
  const theme = useTheme();
  const stage = useStage();
  const { link, memberships, restaurantId } = useAuth();
  const captures = useMay("capture");
  const manages = useMay("manage");
  const managesTeam = useMay("manageTeam");

  const anyMember = (
    <>
      {memberships.length > 0 && (
        <Root.Screen name="RestaurantPicker" component={RestaurantPickerScreen} />
      )}
      <Root.Screen name="NewRestaurant" component={NewRestaurantScreen} />
      <Root.Screen name="JoinRestaurant" component={JoinRestaurantScreen} />
      <Root.Screen name="Support" component={SupportScreen} />
      <Root.Screen name="CallBack" component={CallBackScreen} />
    </>
  );

  return (
    <NavigationContainer
      key={`${stage}/${restaurantId}`}
      ref={navigationRef}
      theme={navigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Root.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {match(stage)
          .with("signedOut", () => (
            <>
              {link && <Root.Screen name="PinPad" component={PinPadScreen} />}
              <Root.Screen name="SignIn" component={SignInScreen} />
              <Root.Screen name="SignUp" component={SignUpScreen} />
              <Root.Screen name="ResetPassword" component={ResetPasswordScreen} />
              <Root.Screen name="CallBack" component={CallBackScreen} />
            </>
          ))
          .with("support", () => (
            <>
              <Root.Screen name="SupportInbox" component={SupportInboxScreen} />
              <Root.Screen name="Support" component={SupportScreen} />
              <Root.Screen name="SupportSettings" component={SupportSettingsScreen} />
            </>
          ))
          .with("noRestaurant", () => anyMember)
          .with("opening", () => (
            <>
              <Root.Screen name="Opening" component={OpeningScreen} />
              {anyMember}
            </>
          ))
          .with("restaurant", () => (
            <>
              <Root.Screen name="Tabs" component={MainTabs} />
              <Root.Screen name="Reading" component={ReadingScreen} />
              <Root.Screen name="Summary" component={SummaryScreen} />
              <Root.Screen name="SyncQueue" component={SyncQueueScreen} />
              {captures && (
                <>
                  <Root.Screen name="Temping" component={TempingScreen} />
                  <Root.Screen name="Correction" component={CorrectionScreen} />
                  <Root.Screen name="Thermometer" component={ThermometerScreen} />
                </>
              )}
              {manages && (
                <>
                  <Root.Screen name="Review" component={ReviewScreen} />
                  <Root.Screen name="Setup" component={SetupScreen} />
                  <Root.Screen name="SetupArea" component={SetupAreaScreen} />
                  <Root.Screen name="Catalog" component={CatalogScreen} />
                  <Root.Screen name="TeachProduct" component={TeachProductScreen} />
                  <Root.Screen name="Devices" component={DevicesScreen} />
                </>
              )}
              {managesTeam && <Root.Screen name="Team" component={TeamScreen} />}
              {anyMember}
            </>
          ))
          .exhaustive()}
      </Root.Navigator>
      {/* In a restaurant, the tabs follow them. */}
      {stage !== "restaurant" && <NoticeTaps />}
    </NavigationContainer>
  );
}

/** Each screen hosts its own sheets, so that the next screen covers them too. */
function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary>
      <PortalProvider>{children}</PortalProvider>
    </ErrorBoundary>
  );
}

function navigationTheme({ scheme, surface, ink }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: {
      primary: ink.primary,
      background: surface.ground,
      card: surface.ground,
      text: ink.text,
      border: surface.well,
      notification: ink.danger,
    },
  };
}
