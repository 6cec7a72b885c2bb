import { RADIUS, REGULAR, TOUCH_TARGET, useTheme } from "~/theme";

export default function DatePicker({ label, value, latest, onChange }) {
  const { colors, dark } = useTheme();
  return (
    <input
      type="date"
      data-testid="form-date"
      aria-label={label}
      value={value ?? ""}
      max={latest}
      onChange={({ target }) => onChange(target.value || null)}
      style={{
        ...REGULAR,
        boxSizing: "border-box",
        minHeight: TOUCH_TARGET,
        padding: "0 8px",
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS,
        fontSize: 14,
        color: colors.onSurface,
        background: colors.surface,
        colorScheme: dark ? "dark" : "light",
      }}
    />
  );
}
