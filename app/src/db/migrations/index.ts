import { logAndQueue } from "./001_log_and_queue.ts";

/** In order, forward only. An upgrade must carry the queue's rows over. */
export const MIGRATIONS = [logAndQueue];
