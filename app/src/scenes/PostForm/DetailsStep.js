import { needsEventDate, SEXES, SIZES } from "@lost-pet-map/core";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "~/components/Card";
import Chip from "~/components/Chip";
import TextField from "~/components/TextField";
import BreedField from "./BreedField";
import ChipGroup from "./ChipGroup";
import DateField from "./DateField";
import StepTitle from "./StepTitle";
import TraitsField from "./TraitsField";
import useChoice from "./useChoice";

function OneOf({ name, options }) {
  const { t } = useTranslation();
  const { value, error, choose } = useChoice(name);
  return (
    <ChipGroup
      role="radiogroup"
      label={t(`form.details.${name}`)}
      error={error}
    >
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          testID={`form-${name}-${option}`}
          label={t(`${name}.${option}`)}
          selected={option === value}
          onPress={() => choose(option)}
        />
      ))}
    </ChipGroup>
  );
}

export default function DetailsStep() {
  const { t } = useTranslation();
  const category = useWatch({ name: "category" });
  return (
    <>
      <StepTitle>{t("form.details.title")}</StepTitle>
      <Card>
        <OneOf name="size" options={SIZES} />
        <TextField
          name="description"
          testID="form-description"
          label={t("form.details.description")}
          placeholder={t(`form.details.${category}Example`)}
          hint={t("form.details.privacy")}
          multiline
          contentStyle={styles.description}
        />
        <OneOf name="sex" options={SEXES} />
        {needsEventDate(category) && (
          <DateField label={t(`form.details.${category}Date`)} />
        )}
      </Card>
      <Card title={t("form.details.optional")}>
        <BreedField />
        <TextField name="color" label={t("form.details.color")} />
        <TraitsField />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 96 } });
