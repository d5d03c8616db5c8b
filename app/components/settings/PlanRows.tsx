import {useTranslation} from 'react-i18next';
import {useRunningUntil} from '../../auth/useIsPro';
import {useOpenLink} from '../../common/useOpenLink';
import {useFormat} from '../../i18n/useLanguage';
import {useAppNavigation} from '../../navigation/routes';
import {useDevice} from '../../services/device/useDevice';
import Badge from '../../ui/Badge';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import {useMinutesLeft} from './useMinutesLeft';

/** A lapsed subscription may only need its payment method mended, in the store. */
type Props = {hasEverSubscribed: boolean};

const PlanRows = ({hasEverSubscribed}: Props) => {
  const {t} = useTranslation('settings', {keyPrefix: 'plan'});
  const {billing} = useDevice();
  const navigation = useAppNavigation();
  const format = useFormat();
  const openLink = useOpenLink();
  const proUntil = useRunningUntil('proUntil');
  const passUntil = useRunningUntil('passUntil');
  const minutesLeft = useMinutesLeft(passUntil);
  const left = {hours: Math.floor(minutesLeft / 60), minutes: minutesLeft % 60};
  const active = <Badge tone="success" label={t('active')} />;

  return (
    <>
      {!!proUntil && (
        <ListRow
          icon="star-four-points-outline"
          label={t('pro')}
          detail={t('paidUntil', {date: format.date(proUntil)})}
          trailing={active}
        />
      )}
      {!!passUntil && (
        <ListRow
          icon="timer-outline"
          label={t('pass')}
          detail={t('timeLeft', {
            time: [
              left.hours && format.quantity(left.hours, 'h'),
              left.minutes && format.quantity(left.minutes, 'min'),
            ]
              .filter(Boolean)
              .join(' '),
          })}
          trailing={active}
        />
      )}
      {!proUntil && (
        <ListRow
          icon="star-four-points-outline"
          label={t(passUntil ? 'extend' : 'free')}
          value={passUntil ? undefined : t('seePro')}
          onPress={() => navigation.navigate('Paywall', {})}
        />
      )}
      {hasEverSubscribed && (
        <ListRow
          icon="credit-card-outline"
          label={t('manage')}
          trailing={<Icon name="open-in-new" size={18} color="muted" />}
          onPress={() => openLink(billing.manageUrl)}
        />
      )}
    </>
  );
};

export default PlanRows;
