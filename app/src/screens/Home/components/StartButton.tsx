import { findArea, productsOf, type Instant, type SessionState } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, Sheet, Text } from "#components/index.ts";
import { AREA_EMBLEMS } from "#constants/icons.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useExtraCheck, useSessionWords } from "#screens/Temping/index.ts";
import { dotted } from "#services/reports/wording.ts";
import type { Board } from "../board.ts";
import { useOpenSession } from "../hooks/useOpenSession.ts";

/** Opens the most urgent session. With none to open, it offers an extra check. */
export function StartButton({ board, now }: { board: Board; now: Instant }): ReactNode {
  const { t } = useTranslation(["home", "temping"]);
  const setup = useSetup();
  const words = useSessionWords(now);
  const openSession = useOpenSession();
  const extraCheck = useExtraCheck();
  const [offering, setOffering] = useState(false);
  const { first, upcoming } = board;
  const stocked = setup.areas.filter(
    ({ id, active }) => active && productsOf(setup, id).length > 0,
  );

  const describe = (state: SessionState) =>
    dotted([findArea(setup, state.session.areaId)?.name, words.name(state)]);

  return (
    <>
      <Button
        label={t(first && first.progress.done > 0 ? "resume" : "start")}
        caption={first ? describe(first) : undefined}
        icon="play"
        variant={first ? "filled" : "tinted"}
        disabled={!first && stocked.length === 0}
        onPress={() => (first ? openSession(first) : setOffering(true))}
      />
      <Sheet
        open={offering}
        title={t("nothingDue.title")}
        caption={upcoming ? t("nothingDue.next", { session: describe(upcoming) }) : undefined}
        onClose={() => setOffering(false)}
      >
        <Text>{t("nothingDue.text")}</Text>
        {stocked.map(({ id, name, type }) => (
          <Row
            key={id}
            {...AREA_EMBLEMS[type]}
            title={name}
            caption={t("temping:session.extra")}
            onPress={() => {
              setOffering(false);
              extraCheck(id);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
