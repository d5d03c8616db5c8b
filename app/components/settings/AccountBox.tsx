import type {User} from '@lopin/domain/account';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../i18n/useLanguage';
import {useAppNavigation} from '../../navigation/routes';
import {colors, radius, space} from '../../styles/tokens';
import Button from '../../ui/Button';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';

type Props = {user: User | null};

const AccountBox = ({user}: Props) => {
  const {t} = useTranslation(['settings', 'account']);
  const navigation = useAppNavigation();
  const format = useFormat();
  return (
    <View style={styles.box}>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <Icon name={user ? 'account' : 'account-outline'} color="accent" />
        </View>
        <View style={styles.texts}>
          <Text
            variant="strong"
            numberOfLines={user ? 1 : undefined}
            ellipsizeMode="middle">
            {user?.authSubject ?? t('guest')}
          </Text>
          <Text variant="small" color="muted">
            {user
              ? t('memberSince', {month: format.month(user.createdAt)})
              : t('whySignIn')}
          </Text>
        </View>
      </View>
      {!user && (
        <Button
          label={t('account:signIn')}
          onPress={() => navigation.navigate('SignIn', {})}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  identity: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  avatar: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  texts: {flex: 1},
});

export default AccountBox;
