import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "#components/index.ts";

const DOUBLE_TAP_MS = 300;

/**
 * Capture, confirm and Capture again all happen on this one spot, so that a gloved thumb needn't
 * move. Each ignores its first moments, or a double tap on one would press the next.
 */
export function ThumbButton(props: ButtonProps): ReactNode {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={!settled && styles.settling}>
      <Button {...props} large />
    </View>
  );
}

const styles = StyleSheet.create({ settling: { pointerEvents: "none" } });
