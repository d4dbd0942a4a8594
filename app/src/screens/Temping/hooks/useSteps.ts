import { opensCorrection, type Entry, type SessionState } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { AIM, choicesOf, withRecognition, type Step } from "../steps.ts";
import { useShutter, type Shutter } from "./useShutter.ts";
import { useThermometerButton } from "./useThermometerButton.ts";

type Steps = {
  step: Step;
  shutter: Shutter;
  goTo(step: Step): void;
  showResult(reading: Entry<"reading">): void;
};

export function useSteps({ session, items }: SessionState): Steps {
  const { capture } = useServices();
  const { ui } = usePlatform();
  const navigation = useNavigation();
  const [step, setStep] = useState(AIM);

  const shutter = useShutter(async (picture) => {
    const products = items.map(({ product }) => product);
    // Asked first, so that it waits neither for the thermometer nor for the log's photo.
    const answer = capture.recognize(picture, session.areaId, products);
    const shot = await capture.take(picture);
    setStep({ kind: "pick", shot, choices: choicesOf(items), recognition: null });
    void answer.then((found) => setStep((current) => withRecognition(current, shot, found)));
  });
  useThermometerButton(() => (step.kind === "aim" || step.kind === "result") && shutter.press());

  const unnamed = step.kind === "pick" ? step.shot : null;
  useEffect(() => () => void unnamed?.abandon(), [unnamed]);

  function showResult(reading: Entry<"reading">): void {
    ui.haptic(reading.inRange ? "success" : "error");
    if (!opensCorrection(reading)) return setStep({ kind: "result", reading });
    // The corrective workflow leads with the red card.
    setStep(AIM);
    navigation.navigate("Correction", { readingId: reading.id });
  }

  return { step, shutter, goTo: setStep, showResult };
}
