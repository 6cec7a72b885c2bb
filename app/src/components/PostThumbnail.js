import { View } from "react-native";
import { SPECIES_ICONS, themedStyles } from "~/theme";
import Icon from "./Icon";
import Photo from "./Photo";

/** A post's small photo, or a glyph where the post is hidden or gone. */
export default function PostThumbnail({ post, size }) {
  const styles = useStyles();
  const frame = [styles.frame, { width: size, height: size }];
  if (post?.thumbnailUrl)
    return <Photo url={post.thumbnailUrl} style={frame} />;
  return (
    <View style={frame}>
      <Icon name={SPECIES_ICONS[post?.species] ?? "paw-off"} size={size / 2} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    backgroundColor: colors.surfaceVariant,
  },
}));
