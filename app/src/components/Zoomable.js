import { useMemo, useState } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Fills the screen with its children, which a pinch or a double tap enlarges and a drag moves. */
export default function Zoomable({ children }) {
  const { width, height } = useWindowDimensions();
  const [{ shift, zoom }] = useState(() => ({
    shift: new Animated.ValueXY(),
    zoom: new Animated.Value(1),
  }));

  const gesture = useMemo(() => {
    let view = { scale: 1, x: 0, y: 0 };
    function move(changes) {
      const { scale, x, y } = { ...view, ...changes };
      const inside = (offset, edge) =>
        clamp(offset, (edge * (1 - scale)) / 2, (edge * (scale - 1)) / 2);
      view = { scale, x: inside(x, width), y: inside(y, height) };
      shift.setValue(view);
      zoom.setValue(scale);
    }
    return Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          move({ scale: clamp(view.scale * scaleChange, 1, MAX_SCALE) }),
        ),
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) =>
          move({ x: view.x + changeX, y: view.y + changeY }),
        ),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .onStart(() => move({ scale: view.scale > 1 ? 1 : DOUBLE_TAP_SCALE })),
    );
  }, [width, height, shift, zoom]);

  const transform = [...shift.getTranslateTransform(), { scale: zoom }];
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, { transform }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
