import { usePortal } from "@gorhom/portal";
import { useEffect, useId, useLayoutEffect, useState, type ReactNode } from "react";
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

  return showing.mounted && <OverScreen key={showing.turn} {...props} />;
}

/** `<Portal>` would show each change a frame after the screen's own. */
function OverScreen(props: SheetProps): null {
  const id = useId();
  const { updatePortal, removePortal } = usePortal();
  // The host lists every sheet of the screen side by side, and gives them no keys itself.
  useLayoutEffect(
    () => updatePortal(id, <SheetPanel key={id} {...props} />),
    [updatePortal, id, props],
  );
  useLayoutEffect(() => () => removePortal(id), [removePortal, id]);
  return null;
}
