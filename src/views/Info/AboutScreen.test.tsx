import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

async function openAbout() {
  await renderApp();
  await openTab('More');
  await pressButton('About');
}

describe('AboutScreen', () => {
  it('says that the app is unofficial', async () => {
    await openAbout();

    expect(screen.getByText(/not affiliated with or endorsed by Supercell/)).toBeOnTheScreen();
  });

  it('credits the glyphs under their licence', async () => {
    await openAbout();

    expect(screen.getByText(/game-icons\.net, CC BY 3\.0/)).toBeOnTheScreen();
  });

  it("shows a credit's address when no browser opens it", async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
    await openAbout();

    await pressButton('Fonts');

    expect(screen.getByText('No browser could open https://openfontlicense.org')).toBeOnTheScreen();
  });
});
