import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '../navigation/routes';
import {colors, space, TIGHT_TEXT_SCALE} from '../styles/tokens';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

type Props = {title: string; leave?: 'back' | 'close'; actions?: ReactNode};

const ScreenHeader = ({title, leave, actions}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {marginTop: top}]}>
      {leave && (
        <IconButton
          icon={leave === 'back' ? 'arrow-left' : 'close'}
          label={t(leave)}
          onPress={navigation.goBack}
        />
      )}
      <Text
        variant={leave ? 'heading' : 'title'}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={[styles.title, !leave && styles.inset]}>
        {title}
      </Text>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  title: {flex: 1, margin: space.xs},
  inset: {marginLeft: space.md},
});

export default ScreenHeader;
