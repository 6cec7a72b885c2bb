import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { AVATAR_COLORS, PET_COLORS, STRONG } from "~/theme";
import Icon from "./Icon";
import Photo from "./Photo";

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();

const colorOf = (id) =>
  AVATAR_COLORS[
    [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
      AVATAR_COLORS.length
  ];

export default function Avatar({ user, size = 40 }) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (user.avatarUrl)
    return <Photo url={`${user.avatarUrl}?size=thumb`} style={circle} />;
  return (
    <View
      aria-hidden
      style={[circle, styles.centred, { backgroundColor: colorOf(user.id) }]}
    >
      {user.displayName && !user.deleted ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.4 }]}
        >
          {initialsOf(user.displayName)}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.6} color={PET_COLORS.onColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  initials: { ...STRONG, color: PET_COLORS.onColor },
});
