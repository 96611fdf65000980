import {act, fireEvent, screen} from '@testing-library/react-native';

export function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
}

export function pressButton(name) {
  pressControl('button', name);
}

export function selectOption(name) {
  pressControl('radio', name);
}

export async function pullToRefresh(listTestId) {
  const {refreshControl} = screen.getByTestId(listTestId).props;
  await act(refreshControl.props.onRefresh);
}
