import { Portal } from "@gorhom/portal";
import { useEffect, useId, useState, type ReactNode } from "react";
import { MOTION_MS } from "#constants/theme.ts";
import { SheetPanel, type SheetProps } from "./SheetPanel.tsx";

/** Its children mount afresh each time it opens, and stay as they were while it slides away. */
export function Sheet(props: SheetProps): ReactNode {
  const { open } = props;
  const id = useId();
  const [showing, setShowing] = useState({ open, mounted: open, turn: 0 });
  if (open !== showing.open) setShowing({ open, mounted: true, turn: showing.turn + Number(open) });

  useEffect(() => {
    if (open || !showing.mounted) return;
    const timer = setTimeout(() => setShowing((last) => ({ ...last, mounted: false })), MOTION_MS);
    return () => clearTimeout(timer);
  }, [open, showing.mounted]);

  if (!showing.mounted) return null;
  // The host lists every sheet of the screen side by side, and gives them no keys itself.
  return (
    <Portal key={showing.turn}>
      <SheetPanel key={`${id}/${showing.turn}`} {...props} />
    </Portal>
  );
}
