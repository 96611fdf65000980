import {expect, test} from '@playwright/test';
import {API_URL} from './support/urls';

const COLLECTION_TIMEOUT_MS = 300_000;

test.setTimeout(COLLECTION_TIMEOUT_MS);

test('the worker has collected every source', async ({request}) => {
  await expect(async () => {
    const {sources} = await (await request.get(`${API_URL}/health`)).json();
    expect(new Set(sources.map(source => source.state))).toEqual(
      new Set(['ok']),
    );
  }).toPass();
});
