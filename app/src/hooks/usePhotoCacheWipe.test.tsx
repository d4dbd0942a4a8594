import { renderHook } from "@testing-library/react-native";
import { Image } from "expo-image";
import { createStore } from "zustand/vanilla";
import { ServicesProvider } from "#contexts/ServicesProvider.tsx";
import { usePhotoCacheWipe } from "./usePhotoCacheWipe.ts";

const [here, elsewhere] = [{ restaurantId: "here" }, { restaurantId: "elsewhere" }];

test.each([
  ["stay on a shared device when its crew sign out", here, [here], 0],
  ["leave a shared device with someone who sees other restaurants", here, [here, elsewhere], 1],
  ["leave a personal phone with its owner", null, [here], 1],
])("downloaded photos %s", (_, link, memberships, wipes) => {
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  const wipe = jest.spyOn(Image, "clearDiskCache").mockClear().mockResolvedValue(true);
  const store = createStore(() => ({ link, memberships }));
  renderHook(usePhotoCacheWipe, {
    wrapper: (props) => <ServicesProvider services={{ auth: { store } }} {...props} />,
  });

  store.setState({ memberships: [] });
  expect(wipe).toHaveBeenCalledTimes(wipes);
});
