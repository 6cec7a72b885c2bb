import { act, renderHook } from "@testing-library/react-native";
import useCamera from "./useCamera";

const HOME = { lat: 1, lng: 1, zoom: 12 };
const FLUNG = { lat: 5, lng: 5, zoom: 8 };

test("a fling that ends just after a move was asked for does not pass for the view", () => {
  const { result } = renderHook(() => useCamera(HOME));
  const { moveTo, onGestureEnd } = result.current;
  act(() => {
    moveTo(HOME);
    onGestureEnd(FLUNG);
  });
  expect(result.current).toMatchObject({ view: HOME, dragged: false });

  act(() => result.current.onGestureEnd(FLUNG));
  expect(result.current).toMatchObject({ view: FLUNG, dragged: true });
});
