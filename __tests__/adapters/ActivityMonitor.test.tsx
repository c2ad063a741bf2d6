import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, TextInput} from 'react-native';
import {ActivityMonitor} from '../../src/platform/native/ActivityMonitor';

it.each(['touchStart', 'change'])(
  'reports a %s event inside a dialog',
  eventName => {
    const onActivity = jest.fn();
    render(
      <ActivityMonitor onActivity={onActivity}>
        <Modal>
          <TextInput aria-label="Message" />
        </Modal>
      </ActivityMonitor>,
    );

    fireEvent(screen.getByLabelText('Message'), eventName);

    expect(onActivity).toHaveBeenCalledTimes(1);
  },
);
