// A phone's screen reader follows what it sees, so any view will do.
export { View as default } from "react-native";
