import { TextInput } from "react-native";

// Bottom sheets call this when an input blurs, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
