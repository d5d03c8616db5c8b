import {useTranslation} from 'react-i18next';
import {useOpenTab} from '../../common/BottomBar';
import {useAppNavigation} from '../../navigation/routes';
import {MAX_RECENT_PLOTS} from '../../redux/recentSlice';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';

export const LISTS = ['plots', 'searches', 'recent'] as const;
export type ListName = (typeof LISTS)[number];

const WAYS_TO_FILL = {
  plots: {icon: 'bookmark-outline', tab: 'Map', label: 'common:openMap'},
  searches: {icon: 'home-search-outline', tab: 'Search', label: 'startSearch'},
  recent: {icon: 'history', tab: 'Map', label: 'common:openMap'},
} as const;

type Props = {list: ListName; offersSignIn: boolean};

const EmptyList = ({list, offersSignIn}: Props) => {
  const {t} = useTranslation(['saved', 'common']);
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const {icon, tab, label} = WAYS_TO_FILL[list];
  return (
    <>
      <EmptyState
        icon={icon}
        title={t(`${list}.emptyTitle`)}
        message={t(`${list}.emptyMessage`, {max: MAX_RECENT_PLOTS})}
        action={{label: t(label), onPress: () => openTab(tab)}}
      />
      {offersSignIn && (
        <Button
          variant="plain"
          label={t('signInToSync')}
          onPress={() => navigation.navigate('SignIn', {})}
        />
      )}
    </>
  );
};

export default EmptyList;
