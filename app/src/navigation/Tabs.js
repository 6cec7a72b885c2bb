import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "~/components/Icon";
import useInterruptedForm from "~/hooks/useInterruptedForm";
import { STRONG, useTheme } from "~/theme";
import Header from "./Header";
import { TABS } from "./screens";

const Tab = createBottomTabNavigator();
const Nothing = () => null;

export default function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useInterruptedForm();
  return (
    <Tab.Navigator
      screenOptions={{
        header: (props) => <Header {...props} />,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { ...STRONG, fontSize: 11, lineHeight: 15 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: 58 + insets.bottom },
      }}
    >
      {TABS.map(({ name, scene = Nothing, icon, opens }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={scene}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarButtonTestID: `tab-${name.toLowerCase()}`,
            tabBarIcon: ({ color }) => (
              <Icon
                name={icon}
                size={opens ? 30 : 24}
                color={opens ? colors.primary : color}
              />
            ),
          }}
          listeners={({ navigation }) => ({
            tabPress(event) {
              if (!opens) return;
              event.preventDefault();
              navigation.navigate(opens);
            },
          })}
        />
      ))}
    </Tab.Navigator>
  );
}
