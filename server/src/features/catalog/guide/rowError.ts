import { problems, type Reason } from "@holdline/core";
import { ApiError } from "#http/ApiError.ts";

/** Names the row as a spreadsheet numbers it. */
export function rowError(reason: Reason, index: number): ApiError {
  const row = index + 1;
  return new ApiError(reason, {
    message: `Row ${row}: ${problems[reason].message}`,
    details: { row },
  });
}
