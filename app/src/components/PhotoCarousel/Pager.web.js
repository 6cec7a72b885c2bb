import { useImperativeHandle, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

export default function Pager({ ref, onPage, children }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => ({
    setPage: (index) =>
      scroller.current.scrollTo({ x: index * scroller.current.clientWidth }),
  }));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        onPage(Math.round(contentOffset.x / layoutMeasurement.width) || 0)
      }
      style={styles.pager}
      contentContainerStyle={styles.pages}
    >
      {children.map((page) => (
        <div key={page.key} style={PAGE}>
          {page}
        </div>
      ))}
    </ScrollView>
  );
}

const PAGE = {
  display: "flex",
  width: "100%",
  flexShrink: 0,
  scrollSnapAlign: "start",
};
const styles = StyleSheet.create({
  pager: { flex: 1, scrollSnapType: "x mandatory" },
  pages: { width: "100%" },
});
