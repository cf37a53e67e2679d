import { act, screen } from '@testing-library/react-native';
import { EMAIL } from '../../../test/accounts';
import { launchApp, openTab, pressButton, renderApp, typeText } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';
import { HOUR_MS, NOW, SECOND_MS } from '../../../test/villages';

async function openSignIn() {
  const device = await createTestDevice();
  await launchApp(device);
  await pressButton('Sign in');
  return device;
}

async function submitEmail(text = EMAIL) {
  await typeText('Email', text);
  await pressButton('Send code');
}

function advanceTime(device, elapsedMs: number) {
  device.clock.setValue(NOW + elapsedMs);
  act(() => jest.advanceTimersByTime(SECOND_MS));
}

describe('SignInScreen', () => {
  it('leads from Onboarding to Villages', async () => {
    const device = await openSignIn();
    await submitEmail(' Chief@Example.com ');

    await typeText('Sign-in code', device.backend.readCode(EMAIL));

    expect(screen.getByRole('heading', { name: 'Villages' })).toBeOnTheScreen();
  });

  it('returns to More with the free plan', async () => {
    const device = await renderApp();
    await openTab('More');
    await pressButton('Sign in for free');
    await submitEmail();

    await typeText('Sign-in code', `Your code is ${device.backend.readCode(EMAIL)}.`);

    expect(screen.getByText('Free account · 0 of 5 villages')).toBeOnTheScreen();
  });

  it.each([
    [{ drop: 'request' }, /^Needs connection/],
    [{ status: 429, code: 'rateLimited', retryAfterSeconds: 300 }, /Try again in 5m/],
    [{ status: 422, code: 'emailRejected' }, /does not accept mail/],
    [{ status: 503, code: 'mailUnavailable' }, /could not be sent/],
    [{ status: 500 }, /server has a problem/],
  ])('explains %j and keeps the address', async (fault, expectedMessage) => {
    const device = await openSignIn();
    device.backend.injectFault('POST /auth/request-code', fault);

    await submitEmail();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('counts the tries left after a wrong code', async () => {
    await openSignIn();
    await submitEmail();

    await typeText('Sign-in code', '000000');

    expect(screen.getByText('That code is not right. 4 tries left.')).toBeOnTheScreen();
  });

  it('says when the code has expired', async () => {
    const device = await openSignIn();
    await submitEmail();
    advanceTime(device, HOUR_MS);

    await typeText('Sign-in code', device.backend.readCode(EMAIL));

    expect(screen.getByText(/code has expired/)).toBeOnTheScreen();
  });

  it('counts down to the next resend', async () => {
    const device = await openSignIn();
    await submitEmail();

    advanceTime(device, 10 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Send a new code in 20s' })).toBeDisabled();
  });

  it('sends a new code after the countdown', async () => {
    const device = await openSignIn();
    await submitEmail();
    const firstCode = device.backend.readCode(EMAIL);
    advanceTime(device, 30 * SECOND_MS);

    await pressButton('Send a new code');

    expect(device.backend.readCode(EMAIL)).not.toBe(firstCode);
  });
});
