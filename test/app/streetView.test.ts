import {findStreetView} from '../../app/components/plotSheet/actions/findStreetView';
import type {ImageryCoverage} from '../../app/services/device/Device';
import {aPlot} from '../support/sheets';

const door = {lat: 44, lon: 2};
const plot = aPlot({
  addresses: [{street: '1 Rue Haute', label: '', point: door}],
});

const find = (
  atCentre: ImageryCoverage,
  atDoor: ImageryCoverage,
  ownViewer = 'google',
) =>
  findStreetView(plot, {
    coverageAt: async point => (point === door ? atDoor : atCentre),
    linkTo: (point, coverage) =>
      `${coverage === 'available' ? ownViewer : 'google'}/${point === door ? 'door' : 'centre'}`,
  });

it('opens at the centre, also when the phone cannot tell', async () => {
  expect(await find('available', 'available')).toEqual({url: 'google/centre'});
  expect(await find('unknown', 'none')).toEqual({url: 'google/centre'});
});

it('tries the address when the centre has no imagery', async () => {
  expect(await find('none', 'available')).toEqual({url: 'google/door'});
});

it('offers another viewer only where it is not the one that found nothing', async () => {
  expect(await find('none', 'none')).toEqual({url: null});
  expect(await find('none', 'none', 'apple')).toEqual({
    url: null,
    otherViewerUrl: 'google/door',
  });
});
