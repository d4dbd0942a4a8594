export { ResetPasswordScreen } from "./ResetPasswordScreen.tsx";

export type ResetPasswordParams = undefined;
