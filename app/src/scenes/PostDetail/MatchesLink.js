import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import { RADIUS, themedStyles } from "~/theme";

/** Leads down to the matches, which a small phone would leave out of sight. */
export default function MatchesLink({ category, count, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="button" style={styles.link} onPress={onPress}>
      <Icon name="paw" size={20} color={styles.words.color} />
      <Text variant="titleSmall" style={styles.words}>
        {t(`post.matches.${category}.link`, { count })}
      </Text>
      <Icon name="chevron-down" color={styles.words.color} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  words: { flex: 1, color: colors.onPrimaryContainer },
}));
