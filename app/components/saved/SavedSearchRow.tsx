import {requestOf, type SavedSearch} from '@lopin/domain/saved';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {savedApi} from '../../services/api/savedApi';
import {colors, radius, space} from '../../styles/tokens';
import Badge from '../../ui/Badge';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import Tap from '../../ui/Tap';
import Text from '../../ui/Text';
import {useSavedSearch} from '../search/useSavedSearch';
import EditSearchSheet from './EditSearchSheet';
import SwipeToDelete from './SwipeToDelete';
import {useSavedChange} from './useSavedChange';

type Props = {item: SavedSearch};

const SavedSearchRow = ({item}: Props) => {
  const {t} = useTranslation(['saved', 'common']);
  const {describe, isLocked, run} = useSavedSearch();
  const {attempt, offerUndo, error, blockedReason} = useSavedChange();
  const [saveSearch] = savedApi.useSaveSearchMutation();
  const [deleteSearch] = savedApi.useDeleteSearchMutation();
  const [isEditing, setIsEditing] = useState(false);
  const {icon, area, filters} = describe(item);
  const isOffline = !!blockedReason;

  const handleRun = () => run(requestOf(item), item.name);
  const handleDelete = async () => {
    setIsEditing(false);
    if (await attempt(deleteSearch(item.id))) {
      offerUndo(t('searches.deleted'), () => saveSearch(item));
    }
  };

  return (
    <View>
      <SwipeToDelete onDelete={handleDelete} disabled={isOffline} error={error}>
        {({deleteAction, unlessSwiping}) => (
          <Card style={styles.card}>
            <Tap
              {...deleteAction}
              disabled={isOffline}
              onPress={unlessSwiping(handleRun)}
              style={styles.search}>
              <View style={styles.tile}>
                <Icon name={icon} color="accentText" />
              </View>
              <View style={styles.texts}>
                <Text variant="strong">{item.name}</Text>
                <Text variant="small" color="muted">
                  {[area, filters].filter(Boolean).join('\n')}
                </Text>
                {isLocked(item) && (
                  <View style={styles.badges}>
                    <Badge
                      tone="accent"
                      icon="lock"
                      label={t('common:locked')}
                    />
                  </View>
                )}
              </View>
            </Tap>
            <IconButton
              icon="dots-vertical"
              color="muted"
              label={t('searches.edit', {name: item.name})}
              disabled={isOffline}
              onPress={unlessSwiping(() => setIsEditing(true))}
            />
          </Card>
        )}
      </SwipeToDelete>
      <EditSearchSheet
        search={item}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        onDelete={handleDelete}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0},
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  tile: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentSoft,
  },
  texts: {flex: 1},
  badges: {flexDirection: 'row', marginTop: space.sm},
});

export default SavedSearchRow;
