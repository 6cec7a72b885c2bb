import { StyleSheet } from "react-native";
import PagerView from "react-native-pager-view";

/** Pages side by side. Its `ref` has `setPage(index)`. */
export default function Pager({ onPage, ...props }) {
  return (
    <PagerView
      style={styles.pager}
      onPageSelected={({ nativeEvent }) => onPage(nativeEvent.position)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
