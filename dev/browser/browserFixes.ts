import "./preview.css";
import { TextInput } from "react-native";

// Without an icon link, the browser requests /favicon.ico and logs the 404.
document.head.append(
  Object.assign(document.createElement("link"), { rel: "icon", href: "data:," }),
);

// BottomSheetTextInput calls currentlyFocusedInput on blur, and react-native-web lacks it.

Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
