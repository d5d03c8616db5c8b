import {CommonActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../navigation/routes';
import {colors, TIGHT_TEXT_SCALE} from '../styles/tokens';
import Icon from '../ui/Icon';
import Tap from '../ui/Tap';
import Text from '../ui/Text';

const TABS = [
  {name: 'Map', icon: 'map'},
  {name: 'Search', icon: 'home-search'},
  {name: 'Saved', icon: 'bookmark'},
  {name: 'Settings', icon: 'cog'},
] as const;

export type TabName = (typeof TABS)[number]['name'];

/** The map stays mounted under every other tab, so it keeps its place. */
export const useOpenTab = () => {
  const navigation = useAppNavigation();
  return (name: TabName) =>
    navigation.dispatch(({routes: [map]}) =>
      CommonActions.reset({
        routes: [
          {key: map?.key, name: 'Map'},
          ...(name === 'Map' ? [] : [{name}]),
        ],
      }),
    );
};

type Props = {active: TabName};

const BottomBar = ({active}: Props) => {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({name, icon}) => {
        const isActive = name === active;
        const color = isActive ? 'accent' : 'muted';
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => isActive || openTab(name)}
            style={styles.tab}>
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant={isActive ? 'badge' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {t(`tabs.${name}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

export default BottomBar;
