import type { Endpoints, ResponseOf } from "@holdline/core";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import type { Picture } from "#platform/photos.ts";

const LEARNING_POLL_MS = 700;

type KnownProduct = ResponseOf<Endpoints["listExamples"]>;

type Examples = {
  query: UseQueryResult<KnownProduct>;
  teach(picture: Picture): Promise<void>;
  remove(exampleId: string): Promise<void>;
};

function isLearning(known: KnownProduct | undefined): boolean {
  return !!known?.available && known.examples.some(({ standing }) => standing === "waiting");
}

export function useExamples(productId: string): Examples {
  const { api, photos } = useServices();
  const queries = useQueryClient();
  const params = { id: productId };
  const refresh = () => queries.invalidateQueries({ queryKey: ["knowledge"] });

  return {
    query: useQuery({
      queryKey: ["knowledge", "examples", productId],
      queryFn: () => api.listExamples({ params }),
      refetchInterval: ({ state }) => !state.error && isLearning(state.data) && LEARNING_POLL_MS,
    }),
    async teach(picture) {
      await api.teachProduct({ params, file: await photos.forRecognition(picture) });
      await refresh();
    },
    async remove(id) {
      await api.removeExample({ params: { id } });
      await refresh();
    },
  };
}
