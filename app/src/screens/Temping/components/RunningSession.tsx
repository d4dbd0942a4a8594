import { isUnresolved, type SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen, Sheet, useSnackbar, type IconButtonProps } from "#components/index.ts";
import { TOUCH } from "#constants/theme.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useNow } from "#hooks/useNow.ts";
import { useSessionWords } from "../hooks/useSessionWords.ts";
import { useSteps } from "../hooks/useSteps.ts";
import { useThumbnailKeys } from "../hooks/useThumbnailKeys.ts";
import { AIM, isAllTemped, manualEntryOf } from "../steps.ts";
import { CaptureControl } from "./CaptureControl.tsx";
import { LiveReading } from "./LiveReading.tsx";
import { ManualSheet } from "./ManualSheet.tsx";
import { NextUp } from "./NextUp.tsx";
import { OffLineSheet } from "./OffLineSheet.tsx";
import { Pick } from "./Pick.tsx";
import { ProductGrid } from "./ProductGrid.tsx";
import { Result } from "./Result.tsx";
import { SessionProgress } from "./SessionProgress.tsx";
import { Viewfinder } from "./Viewfinder.tsx";

type RunningSessionProps = { state: SessionState; areaName?: string };

export function RunningSession({ state, areaName }: RunningSessionProps): ReactNode {
  const { t } = useTranslation(["temping", "correction"]);
  const { log } = useServices();
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const words = useSessionWords(useNow());
  const thumbnails = useThumbnailKeys();
  const { step, shutter, goTo, showResult } = useSteps(state);
  const { id: sessionId, areaId, date } = state.session;

  const start = useEffectEvent(() => {
    if (state.startedAt) return;
    log.record({ kind: "start", sessionId, areaId, date }).catch(snackbar.error);
  });
  useEffect(() => start(), []);

  const aim = () => goTo(AIM);
  const enterByHand = () => goTo(manualEntryOf(state.items));
  const finish = () => {
    aim();
    navigation.navigate("Summary", { sessionId }, { pop: true });
  };
  const unresolved = state.corrections.find(isUnresolved);
  const toCorrection: IconButtonProps | undefined = unresolved && {
    icon: "thermometer-alert",
    tone: "danger",
    label: t("correction:title"),
    onPress: () => navigation.navigate("Correction", { readingId: unresolved.reading.id }),
  };
  const overCamera = step.kind === "pick" || step.kind === "result";

  return (
    <Screen
      title={areaName}
      subtitle={words.name(state)}
      right={toCorrection}
      body="fixed"
      toolbar={<SessionProgress state={state} />}
      footer={
        overCamera ? (
          <View style={{ height: TOUCH.thumb }} />
        ) : (
          <CaptureControl
            shutter={shutter}
            finish={{ leads: isAllTemped(state), onPress: finish }}
            onManual={enterByHand}
          />
        )
      }
    >
      <Viewfinder
        shutter={shutter}
        top={step.kind !== "pick" && <LiveReading small={overCamera} />}
      >
        {!overCamera && (
          <NextUp
            state={state}
            thumbnails={thumbnails}
            onMissing={(product) => goTo({ kind: "offLine", product })}
          />
        )}
      </Viewfinder>

      {/* One sheet for both, so that the result takes the list's place without sliding in. */}
      <Sheet
        open={overCamera}
        title={t(step.kind === "pick" ? "pick.title" : "result.title")}
        undimmed
        headless
        onClose={aim}
      >
        {step.kind === "pick" && (
          <Pick
            step={step}
            thumbnails={thumbnails}
            onPick={({ id }) => step.shot.logAs({ sessionId, productId: id }).then(showResult)}
            onDrop={aim}
          />
        )}
        {step.kind === "result" && (
          <Result reading={step.reading} state={state} onNext={aim} onFinish={finish}>
            <CaptureControl shutter={shutter} next={state.remaining[0]} onManual={enterByHand} />
          </Result>
        )}
      </Sheet>
      <Sheet open={step.kind === "manualPick"} title={t("manual.which")} onClose={aim}>
        {step.kind === "manualPick" && (
          <ProductGrid
            choices={step.choices}
            thumbnails={thumbnails}
            onPick={(product) => goTo({ kind: "manual", product })}
          />
        )}
      </Sheet>
      <ManualSheet
        of={
          step.kind === "manual"
            ? { name: step.product.name, subject: { sessionId, productId: step.product.id } }
            : null
        }
        onLogged={showResult}
        onClose={aim}
      />
      <OffLineSheet
        open={step.kind === "offLine"}
        state={state}
        ticked={step.kind === "offLine" ? [step.product.id] : []}
        onClose={aim}
      />
    </Screen>
  );
}
