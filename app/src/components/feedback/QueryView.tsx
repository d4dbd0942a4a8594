import type { ReactNode } from "react";
import { Stack } from "../layout/Stack.tsx";
import { ErrorCard } from "./ErrorCard.tsx";
import { SkeletonRows } from "./Skeleton.tsx";

type QueryViewProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  skeleton?: ReactNode;
  /** Gives the skeleton and the error gutters, in a `Screen` whose body is `list`. */
  inset?: boolean;
  children(data: Data): ReactNode;
};

/** A query's skeleton, its error with a way to retry, or its content. */
export function QueryView<Data>({
  query,
  skeleton,
  inset,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Stack padding={inset ? 16 : 0}>
      {query.error ? (
        <ErrorCard error={query.error} onRetry={query.refetch} />
      ) : (
        (skeleton ?? <SkeletonRows />)
      )}
    </Stack>
  );
}
