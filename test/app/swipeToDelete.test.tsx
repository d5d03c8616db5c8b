import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import SwipeToDelete from '../../app/components/saved/SwipeToDelete';
import {createI18n} from '../../app/i18n/createI18n';
import PlotCard from '../../app/ui/PlotCard';

const renderRow = (disabled: boolean, onDelete = jest.fn()) => {
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n('fr')}>
        <SwipeToDelete onDelete={onDelete} disabled={disabled} error={null}>
          {({deleteAction}) => (
            <PlotCard
              {...deleteAction}
              outline={null}
              title="AO 18"
              lines={[]}
              onPress={() => {}}
            />
          )}
        </SwipeToDelete>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  return screen.getByRole('button');
};

test('a screen reader deletes a row through its action', () => {
  const onDelete = jest.fn();
  const row = renderRow(false, onDelete);
  const [{name, label}] = row.props.accessibilityActions;
  fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: name}});
  expect(label).toBe('Supprimer');
  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('a row that cannot be deleted offers no action', () => {
  expect(renderRow(true).props.accessibilityActions).toEqual([]);
});
