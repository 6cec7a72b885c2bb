import { picked, picker } from "~/testing/photoDevice";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import Providers from "~/app/Providers";
import useInterruptedPick from "~/hooks/useInterruptedPick";
import { api } from "~/network/api";
import { closeAccount } from "~/storage/account";
import { findDraft, hasUnsentDrafts } from "~/stores/drafts";
import { beginSession, restoreSession } from "~/stores/session";
import { storeDraft } from "~/testing/drafts";
import { createMember } from "~/testing/members";
import PostForm from ".";

// Without a Maps key, nothing of it is drawn.
jest.mock("react-native-maps", () => ({}));

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();
const Nothing = () => null;

function Home() {
  useInterruptedPick();
  return null;
}

const launch = () =>
  render(
    <Providers>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ animation: "none" }}>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="PostForm" component={PostForm} />
          <Stack.Screen name="PostDetail" component={Nothing} />
          <Stack.Screen name="Chat" component={Nothing} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );

async function openForm(params) {
  launch();
  await act(async () => navigation.navigate("PostForm", params));
}

const press = (testID) =>
  act(async () => void fireEvent.press(screen.getByTestId(testID)));
const routeNames = () => navigation.getState().routes.map(({ name }) => name);

async function reachPhotos() {
  await openForm();
  await press("form-category-found");
  await press("form-species-cat");
  await press("form-next");
}

beforeEach(async () => beginSession(await createMember()));

test("killed behind the camera, the form comes back with the photo (expo#43913)", async () => {
  await reachPhotos();
  picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await press("photo-camera");
  act(closeAccount);
  screen.unmount();

  picker.getPendingResultAsync.mockReturnValueOnce(picked(1));
  await restoreSession();
  launch();
  expect(await screen.findByTestId("form-photo")).toBeTruthy();
  await act(async () => navigation.goBack());
  expect(screen.getByTestId("form-category-found")).toBeChecked();
});

test("the form also comes back when Android rebuilds only the screens", async () => {
  await reachPhotos();
  picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await press("photo-camera");
  screen.unmount();

  picker.getPendingResultAsync.mockReturnValueOnce(picked(1));
  launch();
  expect(await screen.findByTestId("form-photo")).toBeTruthy();
});

test("a blocked camera leads to the system's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings");
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({
    status: "denied",
    canAskAgain: false,
  });
  await reachPhotos();
  await press("photo-camera");
  expect(screen.getByText(/The gallery still works/)).toBeTruthy();
  fireEvent.press(screen.getByRole("button", { name: "Open settings" }));
  expect(openSettings).toHaveBeenCalled();
});

// Android's back button reaches the navigator as goBack().
test("back goes a step back, then leaves with no empty draft", async () => {
  await reachPhotos();
  await act(async () => navigation.goBack());
  expect(screen.getByText("Step 1 of 4")).toBeTruthy();
  await act(async () => navigation.goBack());
  expect(routeNames()).toEqual(["Home"]);
  await waitFor(() => expect(hasUnsentDrafts()).toBe(false));
});

test("the system's calendar gives the day that was tapped, at any hour", async () => {
  const draftId = await storeDraft({ step: 2 });
  await openForm({ draftId });
  const lateEvening = new Date(2024, 1, 29, 23, 30);

  if (Platform.OS === "android") {
    const open = jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue();
    await press("form-date");
    const [{ value, onValueChange }] = open.mock.lastCall;
    expect(value).toEqual(new Date(2024, 0, 5));
    await act(async () => onValueChange({}, lateEvening));
  } else {
    const nativeEvent = { timestamp: lateEvening.getTime() };
    await act(async () =>
      fireEvent(screen.getByTestId("form-date"), "change", { nativeEvent }),
    );
  }
  expect(findDraft(draftId).values.eventDate).toBe("2024-02-29");
});

test("publishing turns the form into the post, and leaves a chat that opened over it", async () => {
  await openForm({ draftId: await storeDraft() });
  const { post } = api;
  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  jest
    .spyOn(api, "post")
    .mockImplementationOnce((...call) => held.then(() => post(...call)));

  await press("form-submit");
  expect(await screen.findByText("Publishing…")).toBeTruthy();
  await act(async () => navigation.navigate("Chat"));
  resume();
  await waitFor(() => expect(hasUnsentDrafts()).toBe(false));
  expect(routeNames()).toEqual(["Home", "PostDetail", "Chat"]);
});
