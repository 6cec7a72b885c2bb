import { CATEGORIES, SPECIES } from "@lost-pet-map/core";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import FieldNote from "~/components/FieldNote";
import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import {
  CATEGORY_ICONS,
  PET_COLORS,
  RADIUS,
  SPECIES_ICONS,
  themedStyles,
  useTheme,
} from "~/theme";
import StepTitle from "./StepTitle";
import useChoice from "./useChoice";

/** In full colour until another is chosen. */
function CategoryChoice({ category, chosen, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isChosen = category === chosen;
  const isFilled = isChosen || !chosen;
  const color = isFilled ? PET_COLORS.onColor : colors.onSurface;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      testID={`form-category-${category}`}
      style={[
        styles.category,
        isFilled && {
          backgroundColor: PET_COLORS[category],
          borderColor: PET_COLORS[category],
        },
      ]}
      {...props}
    >
      <View style={[styles.disc, { backgroundColor: PET_COLORS[category] }]}>
        <Icon
          name={CATEGORY_ICONS[category]}
          size={isFilled ? 34 : 24}
          color={PET_COLORS.onColor}
        />
      </View>
      <View style={styles.words}>
        <Text variant="titleLarge" style={{ color }}>
          {t(`category.${category}`)}
        </Text>
        <Text variant="bodyMedium" style={{ color }}>
          {t(`form.kind.${category}`)}
        </Text>
      </View>
      {isChosen && <Icon name="check-circle" size={26} color={color} />}
    </Touchable>
  );
}

function SpeciesChoice({ species, isChosen, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // Three to a row, and fewer under large text.
  const flexBasis = 90 * useWindowDimensions().fontScale;
  const color = isChosen ? colors.onPrimary : colors.onSurface;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      testID={`form-species-${species}`}
      style={[styles.species, { flexBasis }, isChosen && styles.chosenSpecies]}
      onPress={onPress}
    >
      <Icon name={SPECIES_ICONS[species]} size={32} color={color} />
      <Text variant="labelMedium" style={[styles.centred, { color }]}>
        {t(`species.${species}`)}
      </Text>
    </Touchable>
  );
}

export default function KindStep({ post }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const category = useChoice("category");
  const species = useChoice("species");
  const isLocked = Boolean(post) && post.status !== "open";
  return (
    <>
      <StepTitle>{t("form.kind.title")}</StepTitle>
      <View
        role="radiogroup"
        aria-label={t("form.kind.title")}
        style={styles.column}
      >
        {CATEGORIES.map((one) => (
          <CategoryChoice
            key={one}
            category={one}
            chosen={category.value}
            disabled={isLocked && one !== post.category}
            onPress={() => category.choose(one)}
          />
        ))}
      </View>
      <FieldNote
        error={category.error}
        hint={isLocked && t("errors.category_locked")}
      />
      <StepTitle>{t("form.kind.species")}</StepTitle>
      <FieldNote error={species.error} />
      <View
        role="radiogroup"
        aria-label={t("form.kind.species")}
        style={styles.row}
      >
        {SPECIES.map((one) => (
          <SpeciesChoice
            key={one}
            species={one}
            isChosen={one === species.value}
            onPress={() => species.choose(one)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const tile = {
    alignItems: "center",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  };
  return {
    column: { gap: 8 },
    row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
    category: {
      ...tile,
      flexDirection: "row",
      gap: 12,
      paddingVertical: 12,
      paddingHorizontal: 14,
    },
    disc: {
      width: 44,
      height: 44,
      borderRadius: 22,
      alignItems: "center",
      justifyContent: "center",
    },
    words: { flex: 1 },
    species: {
      ...tile,
      flexGrow: 1,
      gap: 4,
      padding: 4,
      paddingVertical: 12,
    },
    chosenSpecies: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    centred: { textAlign: "center" },
  };
});
