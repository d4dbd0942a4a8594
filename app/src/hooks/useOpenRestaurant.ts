import { StackActions, useNavigation } from "@react-navigation/native";
import { useServices } from "#contexts/ServicesProvider.tsx";

/** Leads to a restaurant's Home. Opening another one starts the navigation afresh by itself. */
export function useOpenRestaurant(): (restaurantId: string) => Promise<void> {
  const { auth, log } = useServices();
  const navigation = useNavigation();

  return async (restaurantId) => {
    const { memberships, restaurantId: openId } = auth.store.getState();
    if (restaurantId === openId) {
      const toHome = StackActions.popTo("Tabs", { screen: "Home" });
      return navigation.dispatch(log.store.getState().setup ? toHome : StackActions.popToTop());
    }
    if (!memberships.some((one) => one.restaurantId === restaurantId)) await auth.refresh();
    await auth.chooseRestaurant(restaurantId);
  };
}
