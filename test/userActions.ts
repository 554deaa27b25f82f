import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { TAB_ROLE } from '../src/components/tabRole';
import { advanceTime } from './renderApp';

type Name = string | RegExp;

async function pressByRole(role: string, name: Name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name: Name) => pressByRole('button', name);
export const pressTab = (name: Name) => pressByRole(TAB_ROLE, name);
export const pressRadio = (name: Name) => pressByRole('radio', name);
export const pressCheckbox = (name: Name) => pressByRole('checkbox', name);

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function openSetting(name: Name) {
  await pressButton('Settings');
  await pressButton(name);
}

/** `dayAndMonth` is a day of the month that the Calendar shows, such as "20 January". */
export async function openCalendarDay(dayAndMonth: string) {
  await pressTab('Calendar');
  await pressButton(new RegExp(`day,? ${dayAndMonth}`));
}

export async function pressSwitch(name: Name) {
  const element = screen.getByLabelText(name);
  fireEvent(element, 'valueChange', !(element.props.value ?? element.props.on));
  await advanceTime(0);
}
