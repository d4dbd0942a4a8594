import type { SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useMay } from "#hooks/useAuth.ts";

export function useOpenSession(): (state: SessionState) => void {
  const navigation = useNavigation();
  const mayCapture = useMay("capture");
  return ({ session, submit }) =>
    navigation.navigate(mayCapture && !submit ? "Temping" : "Summary", { sessionId: session.id });
}
