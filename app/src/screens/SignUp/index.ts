export { SignUpScreen } from "./SignUpScreen.tsx";

export type SignUpParams = { email: string } | undefined;
