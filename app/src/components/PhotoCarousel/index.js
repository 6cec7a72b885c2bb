import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { PET_COLORS, RADIUS, themedStyles, TOUCH_TARGET } from "~/theme";
import Icon from "../Icon";
import IconButton from "../IconButton";
import PhotoViewer from "../PhotoViewer";
import Touchable from "../Touchable";
import Pager from "./Pager";
import Slide from "./Slide";

const SCRIM = "rgba(0, 0, 0, 0.65)";

/** A post's `photos`: paths on the server, or refs to files that wait to be uploaded. */
export default function PhotoCarousel({ photos, isPrivate, isCompact }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const pager = useRef(null);
  const [turnedTo, setTurnedTo] = useState(0);
  const [enlarged, setEnlarged] = useState(null);
  const total = photos.length;
  const page = Math.min(turnedTo, total - 1);

  const arrow = (side, step, label) => (
    <IconButton
      icon={`chevron-${side}`}
      label={label}
      color={PET_COLORS.onColor}
      style={[styles.arrow, { [side]: 8 }]}
      onPress={() => pager.current.setPage((page + step + total) % total)}
    />
  );

  return (
    <View
      testID="photo-carousel"
      style={[
        styles.frame,
        { height: Math.min(width * 0.72, height * (isCompact ? 0.24 : 0.34)) },
      ]}
    >
      <View style={styles.behind}>
        <Icon name="paw" size={48} />
      </View>
      <Pager ref={pager} onPage={setTurnedTo}>
        {photos.map((photo, index) => (
          <View key={photo} collapsable={false} style={styles.page}>
            <Touchable
              role="button"
              aria-label={t("post.photos.enlarge", { number: index + 1 })}
              style={styles.page}
              onPress={() => setEnlarged(photo)}
            >
              <Slide
                photo={photo}
                isPrivate={isPrivate}
                label={t("post.photos.one", { number: index + 1, total })}
              />
            </Touchable>
          </View>
        ))}
      </Pager>
      {total > 1 && (
        <>
          {arrow("left", -1, t("post.photos.previous"))}
          {arrow("right", 1, t("post.photos.next"))}
          <Text testID="photo-count" variant="labelMedium" style={styles.count}>
            {page + 1} / {total}
          </Text>
        </>
      )}
      {photos.includes(enlarged) && (
        <PhotoViewer onDismiss={() => setEnlarged(null)}>
          <Slide isEnlarged photo={enlarged} isPrivate={isPrivate} />
        </PhotoViewer>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  behind: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  page: { flex: 1, overflow: "hidden" },
  arrow: {
    position: "absolute",
    top: "50%",
    marginTop: -TOUCH_TARGET / 2,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: SCRIM,
  },
  count: {
    position: "absolute",
    right: 8,
    bottom: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS,
    color: PET_COLORS.onColor,
    backgroundColor: SCRIM,
  },
}));
