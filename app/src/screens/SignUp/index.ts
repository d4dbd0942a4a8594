export { SignUpScreen } from "./SignUpScreen.tsx";

export type SignUpParams = undefined;
