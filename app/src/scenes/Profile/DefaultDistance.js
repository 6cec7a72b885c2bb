import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "~/components/Card";
import FieldNote from "~/components/FieldNote";
import { showFailure } from "~/components/Toasts";
import RadiusSlider from "~/containers/RadiusSlider";
import { formatDistance } from "~/i18n/format";
import { changeProfile } from "~/stores/profile";

export default function DefaultDistance({ radiusKm }) {
  const { t } = useTranslation();
  const [dragged, setDragged] = useState(null);
  const shownKm = dragged ?? radiusKm;

  async function commit(defaultRadiusKm) {
    await changeProfile({ defaultRadiusKm }).catch(showFailure);
    setDragged((latest) => (latest === defaultRadiusKm ? null : latest));
  }

  return (
    <Card
      title={t("profile.distance.title", { distance: formatDistance(shownKm) })}
      testID="default-distance"
    >
      <RadiusSlider value={shownKm} onChange={setDragged} onCommit={commit} />
      <FieldNote hint={t("profile.distance.hint")} />
    </Card>
  );
}
