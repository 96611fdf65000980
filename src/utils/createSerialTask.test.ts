import {waitFor} from '@testing-library/react-native';
import {createSerialTask} from './createSerialTask';

it('serves all calls made during a run with one further run', async () => {
  let finishFirstRun;
  const task = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => (finishFirstRun = resolve)));
  const runTask = createSerialTask(task);
  runTask();
  await waitFor(() => expect(task).toHaveBeenCalled());

  const laterRuns = [runTask(), runTask(), runTask()];
  finishFirstRun();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a rejected run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('Task failed'));
  const runTask = createSerialTask(task);
  await expect(runTask()).rejects.toThrow('Task failed');

  await runTask();

  expect(task).toHaveBeenCalledTimes(2);
});
