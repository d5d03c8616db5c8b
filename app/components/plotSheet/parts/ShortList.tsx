import {Fragment, startTransition, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../ui/Chip';

const FIRST_ROWS = 3;
const ROWS_A_TAP = 25;

type Props<Item> = {items: Item[]; renderItem: (item: Item) => ReactNode};

/** The first few items, with the rest a tap away. */
const ShortList = <Item,>({items, renderItem}: Props<Item>) => {
  const {t} = useTranslation('sheet');
  const [limit, setLimit] = useState(FIRST_ROWS);
  // A button that hides a single row saves no room.
  const shown = items.length === limit + 1 ? items : items.slice(0, limit);
  const left = items.length - shown.length;
  const handleMore = () => startTransition(() => setLimit(limit + ROWS_A_TAP));

  return (
    <>
      {shown.map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {left > 0 && (
        <View style={styles.more}>
          <Chip
            label={
              left > ROWS_A_TAP + 1
                ? t('showMoreOf', {count: ROWS_A_TAP, left})
                : t('showMore', {count: left})
            }
            trailingIcon="chevron-down"
            onPress={handleMore}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({more: {alignItems: 'flex-start'}});

export default ShortList;
