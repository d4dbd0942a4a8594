export { PinForm } from "./components/PinForm.tsx";
export { useRoleOptions } from "./hooks/useRoleOptions.ts";
export { useTeam } from "./hooks/useTeam.ts";
export { TeamScreen } from "./TeamScreen.tsx";

export type TeamParams = { invite: true } | undefined;
