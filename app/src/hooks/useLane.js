import { useShallow } from "zustand/react/shallow";
import { useOutbox } from "~/outbox";

/** The outbox entries of one lane, oldest first. */
export default function useLane(lane) {
  return useOutbox(
    useShallow(({ entries }) => entries.filter((entry) => entry.lane === lane)),
  );
}
