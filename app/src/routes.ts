import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type Route,
} from "@react-navigation/native";
import type { AlertsParams } from "#screens/Alerts/index.ts";
import type { CallBackParams } from "#screens/CallBack/index.ts";
import type { CatalogParams } from "#screens/Catalog/index.ts";
import type { CorrectionParams } from "#screens/Correction/index.ts";
import type { DevicesParams } from "#screens/Devices/index.ts";
import type { HomeParams } from "#screens/Home/index.ts";
import type { JoinRestaurantParams } from "#screens/JoinRestaurant/index.ts";
import type { LogsParams } from "#screens/Logs/index.ts";
import type { NewRestaurantParams } from "#screens/NewRestaurant/index.ts";
import type { OpeningParams } from "#screens/Opening/index.ts";
import type { PinPadParams } from "#screens/PinPad/index.ts";
import type { ReadingParams } from "#screens/Reading/index.ts";
import type { ReportsParams } from "#screens/Reports/index.ts";
import type { ResetPasswordParams } from "#screens/ResetPassword/index.ts";
import type { RestaurantPickerParams } from "#screens/RestaurantPicker/index.ts";
import type { ReviewParams } from "#screens/Review/index.ts";
import type { SettingsParams } from "#screens/Settings/index.ts";
import type { SetupParams } from "#screens/Setup/index.ts";
import type { SetupAreaParams } from "#screens/SetupArea/index.ts";
import type { SignInParams } from "#screens/SignIn/index.ts";
import type { SignUpParams } from "#screens/SignUp/index.ts";
import type { SummaryParams } from "#screens/Summary/index.ts";
import type { SupportParams } from "#screens/Support/index.ts";
import type { SupportInboxParams } from "#screens/SupportInbox/index.ts";
import type { SupportSettingsParams } from "#screens/SupportSettings/index.ts";
import type { SyncQueueParams } from "#screens/SyncQueue/index.ts";
import type { TeachProductParams } from "#screens/TeachProduct/index.ts";
import type { TeamParams } from "#screens/Team/index.ts";
import type { TempingParams } from "#screens/Temping/index.ts";
import type { ThermometerParams } from "#screens/Thermometer/index.ts";

export type TabParams = {
  Home: HomeParams;
  Logs: LogsParams;
  Reports: ReportsParams;
  Alerts: AlertsParams;
  Settings: SettingsParams;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CallBack: CallBackParams;
  Catalog: CatalogParams;
  Correction: CorrectionParams;
  Devices: DevicesParams;
  JoinRestaurant: JoinRestaurantParams;
  NewRestaurant: NewRestaurantParams;
  Opening: OpeningParams;
  PinPad: PinPadParams;
  Reading: ReadingParams;
  ResetPassword: ResetPasswordParams;
  RestaurantPicker: RestaurantPickerParams;
  Review: ReviewParams;
  Setup: SetupParams;
  SetupArea: SetupAreaParams;
  SignIn: SignInParams;
  SignUp: SignUpParams;
  Summary: SummaryParams;
  Support: SupportParams;
  SupportInbox: SupportInboxParams;
  SupportSettings: SupportSettingsParams;
  SyncQueue: SyncQueueParams;
  TeachProduct: TeachProductParams;
  Team: TeamParams;
  Temping: TempingParams;
  Thermometer: ThermometerParams;
};

export type ScreenProps<Params extends object | undefined> = { route: Route<string, Params> };

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<RootParams>();
