import { createContext, use, type ReactNode } from "react";
import type { Platform } from "#platform/index.ts";
import type { Services } from "#services/index.ts";

const PlatformContext = createContext<Platform | null>(null);
const ServicesContext = createContext<Services | null>(null);

type ServicesProviderProps = { platform: Platform; services: Services; children: ReactNode };

export function ServicesProvider({
  platform,
  services,
  children,
}: ServicesProviderProps): ReactNode {
  return (
    <PlatformContext value={platform}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </PlatformContext>
  );
}

export function useServices(): Services {
  return provided(use(ServicesContext));
}

export function usePlatform(): Platform {
  return provided(use(PlatformContext));
}

function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error("There is no ServicesProvider above this component.");
  return value;
}
