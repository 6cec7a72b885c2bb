import { HeaderHeightContext } from "@react-navigation/elements";
import { use } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

/** Fills a screen and keeps its content clear of the keyboard. */
export default function AboveKeyboard({ style, children }) {
  const headerHeight = use(HeaderHeightContext) ?? 0;
  return (
    // Android too: drawn edge to edge, its window no longer shrinks for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
