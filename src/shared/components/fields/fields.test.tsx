import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, PasswordField, SearchField } from '..';
import { renderWithKit } from '../../../../dev/testing/renderWithKit';

const schema = z.object({ password: z.string().min(10, 'Too short.') });

function PasswordForm({ onSave = jest.fn() }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  return (
    <>
      <PasswordField control={form.control} name="password" label="Password" hint="Ten or more." />
      <Button label="Save" onPress={() => void form.handleSubmit((values) => onSave(values))()} />
    </>
  );
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

const save = () => act(async () => press('Save'));

describe('a field in a form', () => {
  it('hands what was typed to the form', async () => {
    const onSave = jest.fn();
    renderWithKit(<PasswordForm onSave={onSave} />);
    fireEvent.changeText(screen.getByLabelText('Password'), 'lake on saturday');
    await save();
    expect(onSave).toHaveBeenCalledWith({ password: 'lake on saturday' });
  });

  it('shows its error in place of its hint', async () => {
    renderWithKit(<PasswordForm />);
    expect(screen.getByText('Ten or more.')).toBeOnTheScreen();
    await save();
    expect(screen.getByRole('alert')).toHaveTextContent('Too short.');
    expect(screen.queryByText('Ten or more.')).toBeNull();
  });

  it('hides a password until asked to show it', () => {
    renderWithKit(<PasswordForm />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    press('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('a search field', () => {
  it('clears what was typed', () => {
    const onChangeText = jest.fn();
    renderWithKit(<SearchField label="Search" value="pizza" onChangeText={onChangeText} />);
    press('Clear search');
    expect(onChangeText).toHaveBeenCalledWith('');
  });

  it('has nothing to clear while empty', () => {
    renderWithKit(<SearchField label="Search" value="" onChangeText={jest.fn()} />);
    expect(screen.queryByRole('button')).toBeNull();
  });
});
