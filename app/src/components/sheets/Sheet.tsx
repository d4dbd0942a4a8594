import { Portal } from "@gorhom/portal";
import { useEffect, useState, type ReactNode } from "react";
import { MOTION_MS } from "#constants/theme.ts";
import { SheetPanel, type SheetProps } from "./SheetPanel.tsx";

/** Its children mount afresh each time it opens, and stay as they were while it slides away. */
export function Sheet(props: SheetProps): ReactNode {
  const { open } = props;
  const [showing, setShowing] = useState({ open, mounted: open, turn: 0 });
  if (open !== showing.open) setShowing({ open, mounted: true, turn: showing.turn + Number(open) });

  useEffect(() => {
    if (open || !showing.mounted) return;
    const timer = setTimeout(() => setShowing((last) => ({ ...last, mounted: false })), MOTION_MS);
    return () => clearTimeout(timer);
  }, [open, showing.mounted]);

  if (!showing.mounted) return null;
  return (
    <Portal key={showing.turn}>
      <SheetPanel {...props} />
    </Portal>
  );
}
