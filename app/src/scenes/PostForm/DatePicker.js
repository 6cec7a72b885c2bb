import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import Chip from "~/components/Chip";
import { formatDate, localMoment } from "~/i18n/format";
import { calendarDate } from "./steps";

/** The system's calendar. Its dates are calendar dates, which it takes as local instants. */
export default function DatePicker({ label, value, latest, onChange }) {
  const { i18n } = useTranslation();
  const picker = {
    mode: "date",
    value: localMoment(value).toDate(),
    maximumDate: localMoment(latest).endOf("day").toDate(),
    onValueChange: (_event, date) => onChange(calendarDate(date)),
  };
  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        testID="form-date"
        display="compact"
        locale={i18n.language}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Chip
      role="button"
      testID="form-date"
      icon="calendar"
      label={localMoment(value).format("L")}
      aria-label={`${label} ${formatDate(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
