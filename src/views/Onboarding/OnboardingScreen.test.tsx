import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';

describe('OnboardingScreen', () => {
  it('says that the app is unofficial and never needs the game password', async () => {
    await launchApp(await createTestDevice());

    expect(screen.getByText('Never asks for your game password')).toBeOnTheScreen();
    expect(screen.getByText('Unofficial, with no link to the publisher')).toBeOnTheScreen();
  });

  it('leads a guest to Villages', async () => {
    await launchApp(await createTestDevice());

    await pressButton('Continue as guest');

    expect(screen.getByRole('heading', { name: 'Villages' })).toBeOnTheScreen();
  });

  it('is not shown again after a restart', async () => {
    const device = await createTestDevice();
    await launchApp(device);
    await pressButton('Continue as guest');
    screen.unmount();

    await launchApp(device);

    expect(screen.getByRole('heading', { name: 'Villages' })).toBeOnTheScreen();
  });
});
