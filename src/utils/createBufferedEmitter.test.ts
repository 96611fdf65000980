import {createBufferedEmitter} from './createBufferedEmitter';

it('delivers the latest earlier event to the first handler', () => {
  const emitter = createBufferedEmitter();
  const handler = jest.fn();
  emitter.emit('first');
  emitter.emit('second');

  emitter.subscribe(handler);

  expect(handler.mock.calls).toEqual([['second']]);
});

it('delivers a buffered event only once', () => {
  const emitter = createBufferedEmitter();
  const laterHandler = jest.fn();
  emitter.emit('event');
  emitter.subscribe(jest.fn());

  emitter.subscribe(laterHandler);

  expect(laterHandler).not.toHaveBeenCalled();
});

it('does not call a removed handler', () => {
  const emitter = createBufferedEmitter();
  const handler = jest.fn();
  const unsubscribe = emitter.subscribe(handler);

  unsubscribe();
  emitter.emit('event');

  expect(handler).not.toHaveBeenCalled();
});
