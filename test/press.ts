import {fireEvent, screen} from '@testing-library/react-native';

export function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
}

export function pressButton(name) {
  pressControl('button', name);
}
