import { useEffect, useState } from "react";
import { localPhotoUri } from "~/photos";
import Photo from "./Photo";

/** A photo that is kept on the device, by the ref that `pickPhotos` gave. */
export default function LocalPhoto({ photoRef, ...props }) {
  const [uri, setUri] = useState();
  useEffect(() => {
    let isCurrent = true;
    localPhotoUri(photoRef).then((found) => isCurrent && setUri(found));
    return () => {
      isCurrent = false;
    };
  }, [photoRef]);
  return <Photo url={uri} cachePolicy="memory" {...props} />;
}
