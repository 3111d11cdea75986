import type { PermissionResponse } from 'expo';

import { createPermission } from './permission';

function createQuery(status: string, canAskAgain = true) {
  return jest.fn(
    async () => ({ status, canAskAgain, granted: status === 'granted' }) as PermissionResponse,
  );
}

test('an expired one-time grant can be requested again', async () => {
  const permission = createPermission(createQuery('denied'), jest.fn());

  expect(await permission.getStatus()).toBe('undetermined');
});

test('a permission that the system no longer asks for is denied', async () => {
  const permission = createPermission(createQuery('denied', false), jest.fn());

  expect(await permission.getStatus()).toBe('denied');
});

test('a first refusal resolves to denied', async () => {
  const permission = createPermission(createQuery('undetermined'), createQuery('denied'));

  expect(await permission.request()).toBe('denied');
});

test('a granted permission is not requested from the system again', async () => {
  const requestResponse = jest.fn();

  expect(await createPermission(createQuery('granted'), requestResponse).request()).toBe('granted');
  expect(requestResponse).not.toHaveBeenCalled();
});
