import { useEffect, useState } from "react";
import { UNKNOWN_AREA } from "@lost-pet-map/core";
import { api } from "~/network/api";
import { useConnection } from "~/network/connection";

/** The server's name for the area at a point: undefined while it loads, UNKNOWN_AREA if that fails. */
export default function useAreaName(point) {
  const { lat, lng } = point ?? {};
  const online = useConnection((connection) => connection.online);
  const [found, setFound] = useState({});
  const isFound = found.lat === lat && found.lng === lng;
  const isNamed = isFound && !found.failed;

  useEffect(() => {
    if (lat === undefined || isNamed) return;
    let wanted = true;
    api
      .get("/geo/reverse", { lat, lng })
      .catch(() => ({ areaName: UNKNOWN_AREA, failed: true }))
      .then((answer) => wanted && setFound({ ...answer, lat, lng }));
    return () => void (wanted = false);
  }, [lat, lng, isNamed, online]);

  return isFound ? found.areaName : undefined;
}
