import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { drawGoogleButton } from "~/auth/googleInBrowser";

export const buildSupportsGoogle = () => true;

export default function GoogleButton({ clientId, onToken, onError }) {
  const locale = useTranslation().i18n.language;
  const frame = useRef();

  useEffect(() => {
    drawGoogleButton(frame.current, { clientId, locale, onToken }).catch(
      onError,
    );
  }, [clientId, locale, onToken, onError]);

  return <View ref={frame} style={{ minHeight: 44, alignItems: "center" }} />;
}
