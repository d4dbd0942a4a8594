import { MINUTE_MS } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyCard,
  ErrorBanner,
  Inline,
  List,
  Screen,
  SearchField,
  useSnackbar,
} from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { useOpenRestaurant } from "#hooks/useOpenRestaurant.ts";
import { matchesSearch } from "#i18n/search.ts";
import { SignOut } from "#screens/Settings/index.ts";
import { RestaurantRow } from "./components/RestaurantRow.tsx";

const FIT_WITHOUT_SEARCH = 7;

export function RestaurantPickerScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { api, auth } = useServices();
  const { memberships, restaurantId } = useAuth();
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const open = useOpenRestaurant();
  const [search, setSearch] = useState("");
  const today = useQuery({
    queryKey: ["restaurants"],
    queryFn: () => api.listRestaurants(),
    refetchInterval: MINUTE_MS,
  });
  const figures = new Map(today.data?.restaurants.map((restaurant) => [restaurant.id, restaurant]));

  const footer = (
    <Inline align="stretch">
      <Button
        grow
        variant="tinted"
        label={t("picker.add")}
        onPress={() => navigation.navigate("NewRestaurant")}
      />
      <Button
        grow
        variant="tinted"
        label={t("picker.join")}
        onPress={() => navigation.navigate("JoinRestaurant")}
      />
    </Inline>
  );
  const toolbar = memberships.length > FIT_WITHOUT_SEARCH && (
    <SearchField label={t("picker.search")} value={search} onChange={setSearch} />
  );

  // The list is the phone's own, so a restaurant opens offline too. Only the figures need the server.
  return (
    <SignOut>
      {(signOut) => (
        <Screen
          title={t("picker.title")}
          subtitle={t("picker.subtitle")}
          right={restaurantId === null ? signOut : null}
          body="list"
          toolbar={toolbar}
          footer={footer}
        >
          <List
            items={memberships.filter((one) => matchesSearch(one.restaurantName, search))}
            keyOf={(membership) => membership.restaurantId}
            header={today.error && <ErrorBanner error={today.error} onRetry={today.refetch} />}
            empty={<EmptyCard icon="magnify" title={t("picker.noMatch")} />}
            onRefresh={() => Promise.all([auth.refresh(), today.refetch()])}
            renderItem={(membership) => (
              <RestaurantRow
                membership={membership}
                today={figures.get(membership.restaurantId)}
                onPress={() => open(membership.restaurantId).catch(snackbar.error)}
              />
            )}
          />
        </Screen>
      )}
    </SignOut>
  );
}
