import { useState } from "react";

/** Numbers `keys` upwards. One keeps its `earlier` number unless that would put it out of order. */
function numbered(keys, earlier) {
  let highest = Math.max(0, ...earlier.values());
  let below = 0;
  return new Map(
    keys.map((key) => {
      below = earlier.get(key) > below ? earlier.get(key) : ++highest;
      return [key, below];
    }),
  );
}

/** A rising number for each key, such that whatever is new or has moved lies above all the rest. */
export default function useStackOrder(keys) {
  const [earlier, setEarlier] = useState(() => numbered(keys, new Map()));
  const order = numbered(keys, earlier);
  const isSame =
    order.size === earlier.size &&
    keys.every((key) => order.get(key) === earlier.get(key));
  if (!isSame) setEarlier(order);
  return order;
}
