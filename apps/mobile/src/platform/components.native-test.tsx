import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { phone } from '../../testing/phone.ts';
import { KeepAwake } from './keep-awake';
import { KeyboardReader } from './keyboard-reader';
import { Scanner, useCameraAccess } from './scanner';

let codes;
const onCode = (code) => codes.push(code);

beforeEach(() => {
  jest.useFakeTimers();
  codes = [];
});

test('the scanner reports every sighting of a tag as it was printed, and only of tags', async () => {
  phone.permissions.set('camera', true);
  await render(<Scanner onCode={onCode} torch={false} />);
  phone.camera.show('TEL:007');
  phone.camera.show('a driving licence', 'pdf417');
  expect(codes).toEqual(['TEL:007', 'TEL:007', 'TEL:007']);
});

test('the camera, the torch and the screen stay on only while mounted', async () => {
  const running = () => [
    phone.camera.isRunning(),
    phone.camera.isTorchOn(),
    phone.system.isKeptAwake(),
  ];
  await render(
    <>
      <Scanner onCode={onCode} torch />
      <KeepAwake />
    </>,
  );
  expect(running()).toEqual([true, true, true]);
  await screen.unmount();
  expect(running()).toEqual([false, false, false]);
});

test('the camera is asked for once, and a grant in settings is noticed on return', async () => {
  phone.permissions.refuses.add('camera');
  const { result } = await renderHook(useCameraAccess);
  expect(result.current.state).toBe('denied');
  await act(() => phone.system.setAppState('background'));
  phone.permissions.set('camera', true);
  await act(() => phone.system.setAppState('active'));
  expect(result.current.state).toBe('granted');
  expect(phone.permissions.prompts).toEqual(['camera']);
});

async function renderReader() {
  await render(<KeyboardReader onCode={onCode} />);
  return screen.getByTestId('keyboard-reader', { includeHiddenElements: true });
}

test("a reader's code ends with Enter, a typed Tab or a Tab that moves the focus", async () => {
  const field = await renderReader();
  for (const [text, ending] of [
    ['007', 'onSubmitEditing'],
    ['A12\t', 'onSubmitEditing'],
    ['31', 'onBlur'],
  ]) {
    await fireEvent.changeText(field, text);
    field.props[ending]();
  }
  expect(codes).toEqual(['007', 'A12', '31']);
  expect(field.props.showSoftInputOnFocus).toBe(false);
});

test('a stray key is forgotten', async () => {
  const field = await renderReader();
  await fireEvent.changeText(field, '4');
  jest.advanceTimersByTime(2000);
  field.props.onSubmitEditing();
  expect(codes).toEqual([]);
});
