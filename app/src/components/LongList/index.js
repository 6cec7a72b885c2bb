import { FlashList } from "@shopify/flash-list";
import Cell from "./Cell";

/** A list that draws only the rows in view. It takes FlashList's props and `ref`. */
export default function LongList(props) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
