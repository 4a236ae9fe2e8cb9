import { AppError } from '@shelfgrade/core/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

function submitCredentials(email, password, buttonName) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

it('sends a signed-out visitor from a deep link to sign-in', async () => {
  await renderApp({ route: '/settings', user: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens the tabs after sign-in', async () => {
  await renderApp({ user: null });

  submitCredentials(' a@example.com ', 'correct-password', 'Sign in');

  expect(await screen.findByRole('tab', { name: 'Check' })).toBeOnTheScreen();
});

it('shows a refused sign-in inline and keeps the e-mail address', async () => {
  const { authentication } = await renderApp({ user: null });
  authentication.signIn.mockRejectedValue(new AppError('wrongCredentials'));

  submitCredentials('a@example.com', 'wrong-password', 'Sign in');

  expect(await screen.findByText('The e-mail or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('a@example.com');
});

it('rejects a malformed e-mail address without a request', async () => {
  const { authentication } = await renderApp({ route: '/sign-up', user: null });

  submitCredentials('not-an-address', 'long-enough', 'Create account');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(authentication.signUp).not.toHaveBeenCalled();
});

it('rejects a new password of seven characters', async () => {
  await renderApp({ route: '/sign-up', user: null });

  submitCredentials('a@example.com', '1234567', 'Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

it('requests a password reset in the language of the app', async () => {
  const { authentication } = await renderApp({
    route: '/reset-password?email=a@example.com',
    user: null,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Send link' }));

  await screen.findByText(/the link is on its way/);
  expect(authentication.sendPasswordReset).toHaveBeenCalledWith('a@example.com', 'en');
});
