import { render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Sheet } from './Sheet';

describe('Sheet', () => {
  it('closes on the back button and keeps the press from the navigator', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(
      <Sheet title="Title" onClose={onClose}>
        {null}
      </Sheet>,
    );

    const isHandled = addListener.mock.lastCall[1]();

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
