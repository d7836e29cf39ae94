import { zodResolver } from '@hookform/resolvers/zod';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { Button } from './Button';
import { FormChipField } from './FormChipField';
import { FormSelectField } from './FormSelectField';
import { FormTextField } from './FormTextField';

const schema = z.object({
  password: z.string().min(8, 'passwordTooShort'),
  dayCount: z.number(),
  roleId: z.string(),
  extraRoleIds: z.array(z.string()),
});

const ROLE_OPTIONS = [
  { value: 'nurse', label: 'Nurse' },
  { value: 'doctor', label: 'Doctor' },
];

function ExampleForm({ onSubmit }: { onSubmit: (values: z.infer<typeof schema>) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: 'long enough', dayCount: 30, roleId: 'nurse', extraRoleIds: [] },
  });
  return (
    <>
      <FormTextField control={control} name="password" label="Password" secureTextEntry />
      <FormTextField control={control} name="dayCount" label="Days" numeric />
      <FormSelectField control={control} name="roleId" label="Role" options={ROLE_OPTIONS} />
      <FormChipField
        control={control}
        name="extraRoleIds"
        label="More"
        options={ROLE_OPTIONS}
        multiple
      />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

const onSubmit = jest.fn();

async function expectSubmitted(values: object): Promise<void> {
  await pressButton('Save');
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining(values)));
}

beforeEach(() => {
  onSubmit.mockClear();
  renderWithProviders(<ExampleForm onSubmit={onSubmit} />);
});

it('translates a validation key and keeps the typed text', async () => {
  fireEvent.changeText(screen.getByLabelText('Password'), 'short');
  await pressButton('Save');
  expect(await screen.findByText('Use 8 characters or more')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('short');
});

it('shows a general message for an error without a key', async () => {
  fireEvent.changeText(screen.getByLabelText('Days'), '');
  await pressButton('Save');
  expect(await screen.findByText('Check this field.')).toBeOnTheScreen();
});

it('reveals a password on request', async () => {
  await pressButton('Show what I typed');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('submits a numeric field as a number', async () => {
  fireEvent.changeText(screen.getByLabelText('Days'), '45');
  await expectSubmitted({ dayCount: 45 });
});

it('submits the picked option', async () => {
  if (Platform.OS === 'ios') await pressButton('Role');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'doctor');
  await expectSubmitted({ roleId: 'doctor' });
});

it('submits the chips that remain selected', async () => {
  for (const name of ['Nurse', 'Doctor', 'Nurse']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  await expectSubmitted({ extraRoleIds: ['doctor'] });
});
