export { UnsentBanner } from "./components/UnsentBanner.tsx";
export { SignInScreen } from "./SignInScreen.tsx";

export type SignInParams = undefined;
