import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Avatar from "~/components/Avatar";
import ConfirmSheet from "~/components/ConfirmSheet";
import IconButton from "~/components/IconButton";
import { describePerson } from "~/i18n/chatWords";
import { blockUser, useBlockedIds } from "~/stores/blocks";
import { useIsTyping } from "~/stores/typing";
import { IN_A_BAR, themedStyles, useTheme } from "~/theme";

function Person({ user, channelId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTyping = useIsTyping(channelId);
  return (
    <View style={styles.person}>
      <Avatar user={user} size={36} />
      <View style={styles.words}>
        <Text
          variant="titleMedium"
          role="heading"
          numberOfLines={1}
          {...IN_A_BAR}
          style={styles.text}
        >
          {describePerson(user)}
        </Text>
        {isTyping && (
          <Text
            variant="bodySmall"
            testID="typing"
            {...IN_A_BAR}
            style={styles.text}
          >
            {t("chat.typing")}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Puts the other person and the way to block them in the screen's header. */
export default function TopBar({ chat: { id, other } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const canBlock =
    !useBlockedIds().has(other.id) && !other.deleted && other.id !== "";
  const name = describePerson(other);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <Person user={other} channelId={id} />,
      headerRight: () =>
        canBlock && (
          <IconButton
            icon="account-cancel-outline"
            label={t("chat.block.action", { name })}
            color={colors.onHeader}
            testID="block"
            onPress={() => setAsking(true)}
          />
        ),
    });
    return () =>
      navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, id, other, name, canBlock, colors, t]);

  if (!isAsking) return null;
  return (
    <ConfirmSheet
      danger
      title={t("chat.block.title", { name })}
      text={t("chat.block.text")}
      confirmLabel={t("chat.block.confirm")}
      onConfirm={() => blockUser(other)}
      onDismiss={() => setAsking(false)}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  person: { flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
  text: { color: colors.onHeader },
}));
