import { useEffect } from "react";
import { View } from "react-native";

const indexOf = (cell) => Number(cell.dataset.index);

/** The others move around one that stays put, since a moved element loses the focus. */
function sortCells(list) {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.matches(":focus-within"));
  const still = focused < 0 ? Math.floor(cells.length / 2) : focused;
  for (let at = still - 1; at >= 0; at -= 1)
    if (cells[at].nextSibling !== cells[at + 1])
      cells[at + 1].before(cells[at]);
  for (let at = still + 1; at < cells.length; at += 1)
    if (cells[at].previousSibling !== cells[at - 1])
      cells[at - 1].after(cells[at]);
}

/** Rows are recycled out of order, but a browser's screen reader and Tab key follow the page's order. */
export default function Cell({ ref, index, ...props }) {
  useEffect(() => sortCells(ref.current.parentElement), [ref, index]);
  return <View ref={ref} dataSet={{ index }} {...props} />;
}
