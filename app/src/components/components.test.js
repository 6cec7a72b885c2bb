import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import Providers from "~/app/Providers";
import FieldNote from "./FieldNote";
import Sheet from "./Sheet";

test("a sheet does not cover a screen that opens over its own", async () => {
  const Stack = createStackNavigator();
  const navigation = createNavigationContainerRef();
  render(
    <Providers>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ animation: "none" }}>
          <Stack.Screen name="Post">
            {() => <Sheet testID="sheet" />}
          </Stack.Screen>
          <Stack.Screen name="Chat">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  const sheets = () =>
    screen.queryAllByTestId("sheet", { includeHiddenElements: true }).length;
  expect(sheets()).toBe(1);
  await act(async () => navigation.navigate("Chat"));
  expect(sheets()).toBe(0);
  await act(async () => navigation.goBack());
  expect(sheets()).toBe(1);
});

test("VoiceOver hears a field's error, which TalkBack reads as a live region", () => {
  render(<FieldNote error="Fill this in." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === "ios" ? [["Fill this in."]] : [],
  );
});
