export { ResetPasswordScreen } from "./ResetPasswordScreen.tsx";

export type ResetPasswordParams = { email: string } | undefined;
