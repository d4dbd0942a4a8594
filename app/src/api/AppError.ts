import type { Problem } from "@holdline/core";

type More = Partial<Omit<Problem, "reason">> & { status?: number; cause?: unknown };

/** Anything that the app can put into words: a refusal by the server or the phone, or `unreachable`. */
export class AppError extends Error {
  readonly reason: string;
  readonly details: Problem["details"];
  /** Null unless our server itself answered. */
  readonly status: number | null;

  constructor(reason: string, { message = reason, details, status, cause }: More = {}) {
    super(message, { cause });
    this.reason = reason;
    this.details = details;
    this.status = status ?? null;
  }
}

export function hasReason(error: unknown, ...reasons: string[]): error is AppError {
  return error instanceof AppError && reasons.includes(error.reason);
}

export function hasStatus(error: unknown, ...statuses: number[]): error is AppError {
  return error instanceof AppError && statuses.some((status) => status === error.status);
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError("unexpected", { message: String(error), cause: error });
}
