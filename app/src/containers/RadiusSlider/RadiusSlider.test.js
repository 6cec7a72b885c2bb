import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { PaperProvider } from "react-native-paper";
import { THEMES } from "~/theme";
import RadiusSlider from ".";

jest.mock("@react-native-community/slider", () => "Slider");

function Held({ onCommit }) {
  const [km, setKm] = useState(10);
  return (
    <PaperProvider theme={THEMES.light}>
      <RadiusSlider value={km} onChange={setKm} onCommit={onCommit} />
    </PaperProvider>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a drag, or a screen reader's run of steps, commits once", async () => {
  const onCommit = jest.fn();
  render(<Held onCommit={onCommit} />);
  const thumb = () => screen.UNSAFE_getByType("Slider").props;
  const slider = () => screen.getByRole("adjustable");

  act(() => thumb().onSlidingStart());
  for (const share of [0.6, 0.7, 0.72]) act(() => thumb().onValueChange(share));
  expect(slider()).toHaveAccessibilityValue({ text: "50\u00a0km" });
  expect(thumb().value).toBe(0.5);
  act(() => thumb().onSlidingComplete(0.72));

  for (const actionName of ["increment", "increment", "increment", "decrement"])
    fireEvent(slider(), "accessibilityAction", { nativeEvent: { actionName } });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(onCommit.mock.calls).toEqual([[50], [60]]);
});
