import debounce from "lodash.debounce";
import { useEffect, useState } from "react";
import { api } from "~/network/api";
import { useConnection } from "~/network/connection";

const TYPING_PAUSE_MS = 250;

/** The places for a text, as it is typed. The last ones stay until the next arrive. */
export default function usePlaces(text, near) {
  const { lat, lng } = near ?? {};
  const q = text.trim();
  const online = useConnection((connection) => connection.online);
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState({ q: "" });

  useEffect(() => {
    if (!q) return;
    let wanted = true;
    const search = debounce(async () => {
      const answer = await api
        .get("/geo/search", { q, lat, lng })
        .catch((error) => ({ error }));
      if (wanted) setFound({ ...answer, q });
    }, TYPING_PAUSE_MS);
    search();
    return () => {
      wanted = false;
      search.cancel();
    };
  }, [q, lat, lng, online, attempt]);

  const { places = [], error } = q ? found : {};
  return {
    places,
    error,
    loading: Boolean(q) && found.q !== q,
    retry() {
      setFound({ q: "" });
      setAttempt(attempt + 1);
    },
  };
}
