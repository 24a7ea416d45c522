import { screen, within } from '@testing-library/react-native';
import { button, fill, launch, openTab, openTrip, stored, tap, valueOf } from '@/test/app';
import { phone } from '@/test/phone';
import { iPhoneTest, onIPhone } from '@/test/platform';
import { aTrip } from '@/test/trips';

const aboveKeyboard = () =>
  within(screen.root.findAll((node) => node.type === 'View' && node.props.behavior === 'padding').at(-1));

test('each sheet keeps its main button above the keyboard, and a search has the focus', async () => {
  await launch({ trips: [aTrip({ title: 'Rome' })] });
  await openTrip('Rome');
  await tap('Add note');
  expect(aboveKeyboard().getByText('Save')).toBeVisible();
  await tap('Cancel');
  await tap('Edit');
  expect([aboveKeyboard().getByText('Save'), screen.getByLabelText('Budget').props.enterKeyHint]).toEqual([
    expect.anything(),
    'done',
  ]);
  await tap('Address');
  expect(aboveKeyboard().getByLabelText('Search address').props.autoFocus).toBe(true);
});

test('typing narrows the currencies', async () => {
  await launch();
  await tap('Add trip');
  if (onIPhone) await tap('Currency');
  await fill({ Title: 'Bern', 'Find a currency': 'swiss' });
  expect(screen.getByTestId('currency-picker').props.items.map((item) => item.label)).toEqual([
    'None',
    'CHF · Swiss Franc',
  ]);
  await tap('Use CHF');
  await tap('Save');
  expect(stored('SELECT currency FROM trips')).toEqual([{ currency: 'CHF' }]);
});

iPhoneTest('the day that the picker opens on can be chosen', async () => {
  await launch();
  await tap('Add trip');
  await fill({ 'End date': '' });
  await tap('Pick the last day');
  await tap('Use this day');
  expect(valueOf('End date')).toBe('2027-01-06');
});

test("a switch has a spoken name, and a tap is felt as the system's own", async () => {
  await launch();
  await openTab('Settings');
  expect([button('Backup', 'switch').props.accessibilityLabel, phone.haptics]).toEqual([
    'Backup',
    [onIPhone ? 'light' : 'virtual-key'],
  ]);
});
