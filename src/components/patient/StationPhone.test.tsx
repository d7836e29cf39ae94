import { Linking } from 'react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { StationPhoneButton } from './StationPhone';

test.each([
  ['+1 555 010 0142 x11', 'tel:+15550100142,11'],
  ['030/123456', 'tel:030123456'],
  ['x4455', 'tel:4455'],
  ['*11#', 'tel:*11%23'],
])('"%s" opens %s', async (phone, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithProviders(<StationPhoneButton phone={phone} />);
  await pressButton(/\d/);
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
