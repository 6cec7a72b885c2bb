import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import DraftPhoto from "~/containers/DraftPhoto";
import { RADIUS, themedStyles } from "~/theme";

export default function PhotoTile({ photo, number, onMakeCover, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="form-photo" style={styles.tile}>
      {number === 1 ? (
        <View>
          <DraftPhoto
            photo={photo}
            label={t("form.photos.numbered", { number })}
            style={styles.photo}
          />
          <Text variant="labelSmall" style={[styles.mark, styles.cover]}>
            {t("form.photos.cover")}
          </Text>
        </View>
      ) : (
        <Touchable
          role="button"
          aria-label={t("form.photos.makeCover", { number })}
          onPress={onMakeCover}
        >
          <DraftPhoto photo={photo} style={styles.photo} />
        </Touchable>
      )}
      <Touchable
        role="button"
        aria-label={t("form.photos.remove", { number })}
        style={styles.remove}
        onPress={onRemove}
      >
        <View style={[styles.mark, styles.cross]}>
          <Icon name="close" size={18} color={styles.cover.color} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { width: "33.33%", maxWidth: 180, padding: 4 },
  photo: { width: "100%", aspectRatio: 1, borderRadius: RADIUS },
  mark: { borderRadius: 14, backgroundColor: colors.inverseSurface },
  cover: {
    position: "absolute",
    left: 6,
    bottom: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    color: colors.inverseOnSurface,
  },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  cross: { padding: 4 },
}));
