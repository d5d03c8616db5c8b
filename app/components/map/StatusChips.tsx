import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../redux/hooks';
import {colors, radius, shadows, space} from '../../styles/tokens';
import Chip from '../../ui/Chip';
import Icon from '../../ui/Icon';
import Spinner from '../../ui/Spinner';
import Text from '../../ui/Text';
import type {LocationStatus} from './useLocateMe';
import type {TileStatus} from './useTiles';

/** Null shows a spinner. */
const ICONS = {
  offline: 'cloud-off-outline',
  finding: null,
  loading: null,
  tooFar: 'magnify-plus-outline',
  unavailable: 'alert-circle-outline',
} as const;

type Props = {
  tiles: TileStatus;
  location: LocationStatus;
  isFinding: boolean;
  onLocate: () => void;
};

const StatusChips = ({tiles, location, isFinding, onLocate}: Props) => {
  const {t} = useTranslation('map');
  const activity = isFinding ? 'finding' : tiles;
  const status = useIsOnline() ? activity : 'offline';
  return (
    <View style={styles.chips}>
      {(location === 'denied' || location === 'unavailable') && (
        <Chip
          icon="crosshairs-off"
          label={t(
            location === 'denied'
              ? 'status.locationOff'
              : 'status.locationFailed',
          )}
          onPress={onLocate}
        />
      )}
      {status !== 'ready' && (
        <View role="status" style={styles.status}>
          {ICONS[status] ? (
            <Icon name={ICONS[status]} size={18} />
          ) : (
            <Spinner />
          )}
          <Text variant="label" style={styles.label}>
            {t(`status.${status}`)}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {alignItems: 'center', gap: space.sm, pointerEvents: 'box-none'},
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  label: {flexShrink: 1},
});

export default StatusChips;
