import * as Location from "expo-location";
import { findPosition } from ".";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const GRANTED = { status: "granted", canAskAgain: true };
const fix = (latitude, longitude) => ({ coords: { latitude, longitude } });
const never = new Promise(() => {});

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockResolvedValue(fix(0, 0));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

test.each([
  ["unasked", { status: "undetermined", canAskAgain: true }, 1],
  ["denied", { status: "denied", canAskAgain: true }, 1],
  ["blocked", { status: "denied", canAskAgain: false }, 0],
])(
  "a permission that is %s is asked for only on request, and if it can be",
  async (permission, response, questions) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await findPosition()).toEqual({ permission, position: null });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    const { position } = await findPosition({ ask: true });
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(
      questions,
    );
    expect(position).toEqual(questions ? { lat: 0, lng: 0 } : null);
  },
);

test.each([
  ["the last known position", Promise.resolve(fix(1, 2)), { lat: 1, lng: 2 }],
  ["no position", never, null],
])(
  "a GPS that never answers gives %s within 8 s (expo#39851)",
  async (_, lastKnown, position) => {
    Location.getCurrentPositionAsync.mockReturnValue(never);
    Location.getLastKnownPositionAsync.mockReturnValue(lastKnown);
    const found = jest.fn();
    findPosition().then(found);
    await jest.advanceTimersByTimeAsync(8000);
    expect(found).toHaveBeenCalledWith({ permission: "granted", position });
  },
);

test("location services that are off give no position, and no error", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error("Location services are disabled"),
  );
  expect(await findPosition()).toEqual({
    permission: "granted",
    position: null,
  });
});

test("Android offers to turn location on only when the user asked for it", async () => {
  await findPosition();
  await findPosition({ ask: true });
  expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([
    [{ mayShowUserSettingsDialog: false }],
    [{ mayShowUserSettingsDialog: true }],
  ]);
});
