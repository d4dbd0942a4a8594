import type { Clock } from "@holdline/core";
import type { Logger } from "pino";
import { openDatabase, type Database } from "#db/database.ts";
import { createGroupCommit } from "#db/groupCommit.ts";
import { migrate } from "#db/migrate.ts";
import { openSignals } from "#db/signals.ts";
import { feedRoutes } from "#facts/feedRoutes.ts";
import { kitchenRoutes } from "#facts/kitchenRoutes.ts";
import { managerRoutes } from "#facts/managerRoutes.ts";
import { accountFeature } from "#features/accounts/index.ts";
import { createTokens } from "#features/accounts/tokens.ts";
import { alertFeature, type AlertOptions } from "#features/alerts/index.ts";
import { catalogFeature, type CatalogOptions } from "#features/catalog/index.ts";
import { deviceRoutes } from "#features/devices/routes.ts";
import type { Feature } from "#features/feature.ts";
import { databasePhotoStore } from "#features/media/photoStore.ts";
import { mediaRoutes } from "#features/media/routes.ts";
import { posFeature } from "#features/pos/index.ts";
import { readingFeature } from "#features/readings/index.ts";
import { recognitionFeature, type RecognitionOptions } from "#features/recognition/index.ts";
import { reportFeature } from "#features/reports/index.ts";
import { sessionRoutes } from "#features/sessions/routes.ts";
import { setupFeature } from "#features/setup/index.ts";
import { supportFeature } from "#features/support/index.ts";
import { teamFeature } from "#features/team/index.ts";
import type { ProxyOptions } from "#http/clientAddress.ts";
import type { Routes } from "#http/routes.ts";
import { planSessionsJob } from "#jobs/planSessions.ts";
import { createJobRunner, type JobRunner } from "#jobs/runner.ts";
import { createApp } from "./app.ts";

export type ServerOptions = AlertOptions &
  CatalogOptions &
  ProxyOptions &
  RecognitionOptions & {
    databaseUrl: string;
    migrationsFolder: string;
    jwtSecret: string;
    clock: Clock;
    log: Logger;
  };

export type Server = {
  app: Routes;
  db: Database;
  jobs: JobRunner;
  /** `drained` settles when the requests under way have been answered. */
  close(drained?: Promise<unknown>): Promise<void>;
};

/** Migrates the database and puts the features together. It neither listens nor starts the jobs. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, clock, log } = options;
  await migrate(databaseUrl, options.migrationsFolder, log);
  const db = openDatabase(databaseUrl, log);
  const parts = {
    ...options,
    db,
    signals: await openSignals(databaseUrl, db, log),
    tokens: await createTokens(options.jwtSecret, clock),
    photos: databasePhotoStore(db),
  };

  const alerts = alertFeature(parts);
  const features: Feature[] = [
    accountFeature(parts),
    { routes: [deviceRoutes(parts)] },
    teamFeature(parts),
    setupFeature(parts),
    { routes: [sessionRoutes(parts)], jobs: [planSessionsJob(parts)] },
    { routes: [mediaRoutes(parts)] },
    readingFeature(parts),
    reportFeature(parts),
    posFeature(parts),
    alerts,
    recognitionFeature(parts),
    catalogFeature(parts),
    supportFeature({ ...parts, alerts }),
  ];
  const factParts = {
    ...parts,
    groupCommit: createGroupCommit(db),
    entryListeners: features.flatMap(({ onEntry }) => onEntry ?? []),
  };
  const factRoutes = [kitchenRoutes(factParts), managerRoutes(factParts), feedRoutes(parts)];
  const jobs = createJobRunner(
    features.flatMap((feature) => feature.jobs ?? []),
    log,
  );

  return {
    app: createApp(parts, [...factRoutes, ...features.flatMap(({ routes }) => routes)]),
    db,
    jobs,
    async close(drained) {
      await Promise.all([drained, jobs.stop(), ...features.map((feature) => feature.close?.())]);
      await parts.signals.close();
      await db.close();
    },
  };
}
