export { SignInScreen } from "./SignInScreen.tsx";

export type SignInParams = undefined;
