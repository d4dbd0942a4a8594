import { problems, type Problem, type ProblemStatus, type Reason } from "@holdline/core";

/** The one error that reaches a client. Its status and default message are in core's contract. */
export class ApiError extends Error {
  readonly status: ProblemStatus;
  readonly problem: Problem;

  constructor(reason: Reason, more: Partial<Omit<Problem, "reason">> = {}) {
    super(more.message ?? problems[reason].message);
    this.status = problems[reason].status;
    this.problem = { reason, message: this.message, details: more.details };
  }
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new ApiError("not_found");
  return value;
}
